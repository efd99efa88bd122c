import { noop } from 'es-toolkit';

import type { Services } from '@/lib/services/services';

type SenderServices = Pick<Services, 'push' | 'syncEngine'>;

async function notifyOtherMembers(
  { push, syncEngine }: SenderServices,
  householdId: string,
  reminderId: string,
): Promise<void> {
  const senderId = syncEngine.store.getState().account?.id;
  const members = await syncEngine.listRecords(householdId, 'members');
  const userIds = members.map(({ userId }) => userId).filter((userId) => userId !== senderId);
  if (userIds.length === 0) return;
  await push.send(userIds, { type: 'reminderChanged', householdId, recordId: reminderId });
}

/** Sends a push to the other members whenever the server accepts a reminder event or its undo. */
export function startPushSender(services: SenderServices): void {
  services.syncEngine.subscribeToAcknowledgements((write) => {
    if (!('collection' in write) || write.collection !== 'reminderEvents') return;
    // A failed push only delays the other members until their next sync.
    notifyOtherMembers(services, write.householdId, write.record.reminderId).catch(noop);
  });
}
