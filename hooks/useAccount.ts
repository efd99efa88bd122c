import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Account } from '@/lib/api/types';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user. Throws on a signed-out screen. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
