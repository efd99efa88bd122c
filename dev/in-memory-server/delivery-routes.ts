import {
  ACCEPTED,
  NO_CONTENT,
  requireMember,
  requirePermission,
  type Routes,
} from '@/dev/in-memory-server/server-state';
import type { PushPayload } from '@/lib/api/types';

/** Media and push. Only the keys and the requests are recorded. */
export const DELIVERY_ROUTES: Routes = {
  'POST /media': (context) => {
    const { household, member } = requireMember(context, String(context.body.householdId));
    requirePermission(member.role !== 'viewer');
    const key = String(context.body.key);
    context.state.householdIdsByMediaKey.set(key, household.id);
    return { status: 201, body: { key } };
  },
  'POST /push/register': ({ state, user, body }) => {
    state.pushRegistrations.push({ ...body, userId: user.account.id });
    return NO_CONTENT;
  },
  'POST /push/notify': (context) => {
    const { userIds, payload } = context.body as { userIds: string[]; payload: PushPayload };
    const { household, member } = requireMember(context, payload.householdId);
    requirePermission(member.role !== 'viewer');
    context.state.pushNotifications.push({
      userIds: userIds.filter((id) => household.findRecord('members', id)),
      payload,
    });
    return ACCEPTED;
  },
};
