import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/lib/api/api-error';

/** Returns a function that switches to a household that the user has just created or joined. */
export function useOpenHousehold(): (householdId: string) => Promise<void> {
  const { session, syncEngine } = useServices();
  return async (householdId) => {
    const { isSynced } = await syncEngine.refreshAccount();
    if (!isSynced) throw new ApiError({ kind: 'unreachable', message: 'Account refresh failed' });
    session.selectHousehold(householdId);
    void syncEngine.syncHousehold(householdId);
  };
}
