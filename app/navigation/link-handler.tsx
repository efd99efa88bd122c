import { useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '@/hooks/useAccount';
import { useHasHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';

/** Follows the pending link. An invite link waits for sign-in. */
export function LinkHandler(): null {
  const { links } = useServices();
  const navigation = useNavigation();
  const link = useStore(links.store, (state) => state.pendingLink);
  const isSignedIn = use(AccountContext) !== null;
  const hasHousehold = useHasHousehold();

  useEffect(() => {
    if (!link || (link.screen === 'join' && !isSignedIn)) return;
    links.clearLink();
    if (link.screen === 'urgent') {
      navigation.navigate('Urgent');
    } else if (link.screen === 'join') {
      navigation.navigate(hasHousehold ? 'AddHousehold' : 'Onboarding', { inviteCode: link.code });
    } else if (hasHousehold) {
      navigation.navigate(
        'Tabs',
        { screen: 'Today', params: { householdId: link.householdId, logType: link.logType } },
        { pop: true },
      );
    }
  }, [link, links, navigation, isSignedIn, hasHousehold]);
  return null;
}
