import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToast } from '@/hooks/ui/useToast';
import { useServices } from '@/hooks/useServices';
import { formatList } from '@/lib/format/text';

/** Explains a household's disappearance, after the remount that it causes. */
export function RemovedHouseholdToast(): null {
  const { store } = useServices().session;
  const names = useStore(store, (state) => state.removedHouseholdNames);
  const showToast = useToast();
  useEffect(() => {
    if (names.length === 0) return;
    showToast({ message: `Your access to ${formatList(names)} has ended` });
    store.setState({ removedHouseholdNames: [] });
  }, [names, showToast, store]);
  return null;
}
