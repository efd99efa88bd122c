import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHousehold } from '@/hooks/useHousehold';

export function useDeleteHousehold(): () => void {
  const { id, name } = useHousehold();
  const confirm = useConfirm();
  const sendChange = useOnlineChange();
  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'All its rabbits, logs, vet records and photos are deleted for every member. This can’t be undone.',
      confirmLabel: 'Delete',
      confirmationText: name,
      isDestructive: true,
    });
    if (isConfirmed) await sendChange((apiClient) => apiClient.deleteHousehold(id));
  }).runAction;
}
