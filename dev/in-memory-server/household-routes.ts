import { HouseholdState } from '@/dev/in-memory-server/household-state';
import { addMember } from '@/dev/in-memory-server/member-routes';
import { deriveReminderFields, moveReminders } from '@/dev/in-memory-server/reminders';
import {
  NO_CONTENT,
  requireMember,
  requireOwner,
  type Routes,
  type ServerState,
  summarizeMembership,
  type User,
} from '@/dev/in-memory-server/server-state';
import type { Household } from '@/lib/api/types';

export type HouseholdFields = Pick<Household, 'id' | 'name' | 'timeZone'>;

export function addHousehold(
  state: ServerState,
  owner: User,
  fields: HouseholdFields,
  now: string,
): Household {
  const household = new HouseholdState(fields.id);
  state.households.set(fields.id, household);
  household.saveRecord('households', {
    ...fields,
    householdId: fields.id,
    createdBy: owner.account.id,
    createdAt: now,
    updatedAt: now,
  });
  addMember(household, owner, { role: 'owner' }, now);
  return household.getHousehold();
}

export const HOUSEHOLD_ROUTES: Routes = {
  'POST /households': (context) => {
    const { state, user, now } = context;
    const fields = context.body as HouseholdFields;
    const isReplay = state.households.has(fields.id);
    if (!isReplay) addHousehold(state, user, fields, now);
    return {
      status: isReplay ? 200 : 201,
      body: summarizeMembership(requireMember(context, fields.id)),
    };
  },
  'PATCH /households/:id': (context) => {
    const { household } = requireOwner(context);
    const updated = { ...household.getHousehold(), ...context.body, updatedAt: context.now };
    if (updated.timeZone !== household.getHousehold().timeZone)
      moveReminders(household, updated.timeZone, context.now);
    household.saveRecord('households', updated);
    deriveReminderFields(household);
    return { status: 200, body: updated };
  },
  'DELETE /households/:id': (context) => {
    context.state.households.delete(requireOwner(context).household.id);
    return NO_CONTENT;
  },
  'GET /households/:id/sync': (context) => {
    const { household, member } = requireMember(context);
    const page = household.getSyncPage(
      context.query.since as string | null,
      context.state.syncPageSize,
    );
    if (member.role !== 'owner') page.changes.invites = [];
    return { status: 200, body: { ...page, serverTime: context.now } };
  },
};
