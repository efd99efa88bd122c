import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from '@/hooks/navigation/routes';
import { useServices } from '@/hooks/useServices';

/**
 * Switches to the household in Today's route. Switching remounts the navigator, so a link reaches
 * Today first, which lets a changed form ask before it is discarded.
 */
export function useLinkedHousehold(): void {
  const { session } = useServices();
  const householdId = useRoute<RouteProp<TabParamList, 'Today'>>().params?.householdId;
  useEffect(() => {
    if (householdId) session.selectHousehold(householdId);
  }, [session, householdId]);
}
