import { useDeleteHousehold } from '@/hooks/household/useDeleteHousehold';
import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { isLastOwner } from '@/lib/household/member-access';

const LAST_OWNER_TITLE = 'Make another member an owner first';

export function useLeaveHousehold(): () => void {
  const { media, syncEngine } = useServices();
  const { id: householdId, name } = useHousehold();
  const { id: userId } = useAccount();
  const confirm = useConfirm();
  const sendChange = useOnlineChange();
  const deleteHousehold = useDeleteHousehold();

  async function showLastOwnerNotice(): Promise<void> {
    await confirm({
      title: LAST_OWNER_TITLE,
      message: `${name} always needs an owner. Tap a member to change their role.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  async function offerDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: LAST_OWNER_TITLE,
      message: `You are the only member of ${name}. Invite someone as an owner, or delete the household.`,
      confirmLabel: 'Delete household',
      isDestructive: true,
    });
    if (isConfirmed) deleteHousehold();
  }

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${name}?`,
      message: 'Everything you logged stays. You need a new invite to come back.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The server refuses queued writes and uploads once the membership has ended.
    await syncEngine.syncAll();
    await media.syncMedia();
    await sendChange((apiClient) => apiClient.removeMember(householdId, userId));
  }

  return useAsyncAction(async () => {
    const members = await syncEngine.listRecords(householdId, 'members');
    if (!isLastOwner(members, userId)) return confirmAndLeave();
    return members.length === 1 ? offerDeletion() : showLastOwnerNotice();
  }).runAction;
}
