import { differenceBy } from 'es-toolkit';
import { useEffect } from 'react';

import { useToast } from '@/hooks/ui/useToast';
import { useServices } from '@/hooks/useServices';
import { REJECTION_MESSAGES } from '@/lib/format/describe-write';

/** Announces a rejected write on whichever screen is open, since its row disappears. */
export function RejectionToasts(): null {
  const { syncEngine } = useServices();
  const showToast = useToast();
  useEffect(
    () =>
      syncEngine.store.subscribe((state, previousState) => {
        const [rejected] = differenceBy(
          state.rejectedWrites,
          previousState.rejectedWrites,
          ({ id }) => id,
        );
        if (rejected)
          showToast({
            message: `Not saved. ${REJECTION_MESSAGES[rejected.reason]}.`,
            isError: true,
          });
      }),
    [syncEngine, showToast],
  );
  return null;
}
