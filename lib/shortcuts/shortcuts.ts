import { noop } from 'es-toolkit';

import { canCreateRecord } from '@/lib/permissions/permissions';
import type { Services } from '@/lib/services/services';
import type { Shortcut } from '@/lib/services/shortcut-service';

const LOG_SHORTCUTS: Shortcut[] = [
  {
    id: 'feeding',
    title: 'Log feeding',
    url: 'hayloft://today?logType=feeding',
    iosSymbol: 'carrot',
    androidIcon: 'shortcut_feeding',
  },
  {
    id: 'litter',
    title: 'Log litter',
    url: 'hayloft://today?logType=litter',
    iosSymbol: 'circle.hexagongrid',
    androidIcon: 'shortcut_litter',
  },
  {
    id: 'weight',
    title: 'Log weight',
    url: 'hayloft://today?logType=weight',
    iosSymbol: 'scalemass',
    androidIcon: 'shortcut_weight',
  },
];

const URGENT_SHORTCUT: Shortcut = {
  id: 'urgent',
  title: 'Urgent signs',
  url: 'hayloft://urgent',
  iosSymbol: 'cross.case',
  androidIcon: 'shortcut_urgent',
};

/** Offers the shortcuts that the user's role allows, and follows them. Returns a function that stops it. */
export function startShortcuts({
  links,
  session,
  shortcuts,
}: Pick<Services, 'links' | 'session' | 'shortcuts'>): () => void {
  function updateShortcuts(): void {
    const { isRestored, household } = session.store.getState();
    if (!isRestored) return;
    const canLog = household !== null && canCreateRecord(household.role, 'logs');
    // After a failure the previous shortcuts remain until the next launch.
    shortcuts.setShortcuts([...(canLog ? LOG_SHORTCUTS : []), URGENT_SHORTCUT]).catch(noop);
  }

  const cleanups = [
    session.store.subscribe(updateShortcuts),
    shortcuts.subscribeToUrls(links.openUrl),
  ];
  updateShortcuts();
  return () => cleanups.forEach((cleanup) => cleanup());
}
