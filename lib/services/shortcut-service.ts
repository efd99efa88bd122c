export interface Shortcut {
  id: string;
  title: string;
  url: string;
  /** An SF Symbols name. */
  iosSymbol: string;
  /** A key of `androidIcons` in app.json. */
  androidIcon: string;
}

/** The menu that a long press on the app's icon opens. */
export interface ShortcutService {
  setShortcuts(shortcuts: readonly Shortcut[]): Promise<void>;
  /**
   * Also reports the shortcut that launched the app. Android's shortcuts arrive through
   * `LifecycleService.subscribeToUrls` instead. Returns a function that removes `listener`.
   */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
