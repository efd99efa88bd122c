import { createContext, use } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { HouseholdSummary } from '@/lib/api/types';

export const HouseholdContext = createContext<HouseholdSummary | null>(null);

/** Returns the current household. Its id is constant while a screen is mounted. */
export function useHousehold(): HouseholdSummary {
  return useRequiredContext(HouseholdContext, 'HouseholdContext');
}

/** For the screens that also open signed out or without a household. */
export function useHasHousehold(): boolean {
  return use(HouseholdContext) !== null;
}
