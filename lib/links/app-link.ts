import { createStore, type StoreApi } from 'zustand/vanilla';

export type AppLink =
  | { screen: 'today'; householdId?: string; logType?: string }
  | { screen: 'urgent' }
  | { screen: 'join'; code: string };

const LINK_PATTERN = /\/(today|urgent|join)\/?(?:\?(.*))?$/;

/** Returns null for a URL that opens no screen, such as the sign-in redirect. */
export function parseAppLink(url: string): AppLink | null {
  const [, screen, query] = LINK_PATTERN.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  switch (screen) {
    case 'today':
      return {
        screen,
        householdId: parameters.get('householdId') ?? undefined,
        logType: parameters.get('logType') ?? undefined,
      };
    case 'urgent':
      return { screen };
    case 'join':
      return { screen, code: parameters.get('code') ?? '' };
    default:
      return null;
  }
}

/** Holds a link until the navigator can follow it, which can be after launch or after sign-in. */
export interface LinkQueue {
  store: StoreApi<{ pendingLink: AppLink | null }>;
  openUrl(url: string): void;
  clearLink(): void;
}

export function createLinkQueue(): LinkQueue {
  const store = createStore<{ pendingLink: AppLink | null }>(() => ({ pendingLink: null }));
  return {
    store,
    openUrl(url) {
      const pendingLink = parseAppLink(url);
      if (pendingLink) store.setState({ pendingLink });
    },
    clearLink: () => store.setState({ pendingLink: null }),
  };
}
