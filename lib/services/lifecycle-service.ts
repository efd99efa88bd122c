/** Operating system events. Each `subscribe…` method returns a function that removes `listener`. */
export interface LifecycleService {
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  subscribeToReconnect(listener: () => void): () => void;
  /** Also reports the URL that launched the app. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
