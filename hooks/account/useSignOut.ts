import { type ConfirmOptions, useConfirm } from '@/hooks/ui/useConfirm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useUnsavedCounts } from '@/hooks/useUnsavedCounts';
import { formatCount } from '@/lib/format/text';

function buildConfirmOptions(unsavedCount: number): ConfirmOptions {
  if (unsavedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Reminders stop on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsavedCount, 'change')} not synced`,
    message:
      'Signing out deletes anything that is only on this phone. Connect and sync first to keep it.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function useSignOut(): () => void {
  const { session } = useServices();
  const confirm = useConfirm();
  const { pendingCount, failedCount } = useUnsavedCounts();
  return useAsyncAction(async () => {
    if (await confirm(buildConfirmOptions(pendingCount + failedCount))) await session.signOut();
  }).runAction;
}
