import { useConfirm } from '@/hooks/ui/useConfirm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/lib/api/api-error';

export function useDeleteAccount(): () => void {
  const { apiClient, media, session, syncEngine } = useServices();
  const confirm = useConfirm();

  async function explainLastOwnerError(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'last_owner')) throw error;
    await confirm({
      title: 'Make another member an owner first',
      message: 'You are the only owner of a household that has other members.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message:
        'Households with no other member are deleted too. In shared ones, your entries stay as “Former member”. This can’t be undone.',
      confirmLabel: 'Delete',
      confirmationText: 'delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Queued writes and uploads belong to the households that remain.
    await syncEngine.syncAll();
    await media.syncMedia();
    await apiClient.deleteAccount().then(session.signOut, explainLastOwnerError);
  }).runAction;
}
