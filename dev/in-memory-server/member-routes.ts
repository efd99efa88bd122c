import { randomUUID } from 'node:crypto';

import { sampleSize } from 'es-toolkit';

import { WEEK_MS } from '@/constants/durations';
import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import { HttpError, type ServerResponse } from '@/dev/in-memory-server/http';
import { deriveReminderFields } from '@/dev/in-memory-server/reminders';
import {
  hasAccess,
  type Membership,
  NO_CONTENT,
  requireMember,
  requireOwner,
  requirePermission,
  type RouteContext,
  type Routes,
  summarizeMembership,
  type User,
} from '@/dev/in-memory-server/server-state';
import type { Member, Schemas } from '@/lib/api/types';
import { toIsoString } from '@/lib/time/calendar';

const CODE_CHARACTERS = [...'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'];
const CODE_LENGTH = 8;

export type MemberAccess = Pick<Member, 'role'> & Partial<Pick<Member, 'accessExpiresAt'>>;

export function addMember(
  household: HouseholdState,
  { account }: User,
  { role, accessExpiresAt = null }: MemberAccess,
  now: string,
): Member {
  const { id, displayName } = account;
  const member = { id, userId: id, householdId: household.id, displayName, role, accessExpiresAt };
  return household.saveRecord('members', {
    ...member,
    joinedAt: now,
    createdAt: now,
    updatedAt: now,
  });
}

export function refuseLastOwner({ household, member }: Membership): void {
  const hasOtherOwner = household
    .listRecords('members')
    .some(({ id, role }) => role === 'owner' && id !== member.id);
  if (member.role === 'owner' && !hasOtherOwner) throw new HttpError(409, 'last_owner');
}

function applyMemberChange(household: HouseholdState): void {
  for (const invite of household.listRecords('invites')) {
    const isIssuerOwner = household.findRecord('members', invite.createdBy ?? '')?.role === 'owner';
    if (invite.status === 'open' && !isIssuerOwner)
      household.saveRecord('invites', { ...invite, status: 'revoked' });
  }
  deriveReminderFields(household);
}

export function removeMember({ household, member }: Membership): void {
  refuseLastOwner({ household, member });
  household.deleteRecord('members', member);
  applyMemberChange(household);
}

function updateMember(context: RouteContext): ServerResponse {
  const { household } = requireOwner(context);
  const member = household.requireRecord('members', context.parameters[1] ?? '');
  const updatedMember = { ...member, ...context.body, updatedAt: context.now };
  if (updatedMember.role === 'owner') {
    updatedMember.accessExpiresAt = null;
    // The new owner's cursor is already past the invites.
    for (const invite of household.listRecords('invites')) household.saveRecord('invites', invite);
  } else {
    refuseLastOwner({ household, member });
  }
  household.saveRecord('members', updatedMember);
  applyMemberChange(household);
  return { status: 200, body: updatedMember };
}

function createInvite(context: RouteContext): ServerResponse {
  const { household, member } = requireOwner(context);
  const { role, accessExpiresAt = null } = context.body as Schemas['InviteCreate'];
  const { now } = context;
  const invite = household.saveRecord('invites', {
    id: randomUUID(),
    householdId: household.id,
    code: sampleSize(CODE_CHARACTERS, CODE_LENGTH).join(''),
    role,
    accessExpiresAt,
    status: 'open',
    createdBy: member.id,
    usedBy: null,
    expiresAt: toIsoString(Date.parse(now) + WEEK_MS),
    createdAt: now,
    updatedAt: now,
  });
  return { status: 201, body: invite };
}

function joinHousehold({ state, user, body, now }: RouteContext): ServerResponse {
  const code = String(body.code).toUpperCase().replace(/[\s-]/g, '');
  const invite = [...state.households.values()]
    .flatMap((household) => household.listRecords('invites'))
    .find((candidate) => candidate.code === code && candidate.status === 'open');
  const household = state.households.get(invite?.householdId ?? '');
  if (!invite || !household || Date.parse(invite.expiresAt) <= Date.parse(now))
    throw new HttpError(404, 'invite_not_valid');

  let member = household.findRecord('members', user.account.id);
  if (!member || !hasAccess(member, now)) {
    member = addMember(household, user, invite, now);
    household.saveRecord('invites', { ...invite, status: 'used', usedBy: member.id });
  }
  return { status: 200, body: summarizeMembership({ household, member }) };
}

export const MEMBER_ROUTES: Routes = {
  'POST /households/join': joinHousehold,
  'POST /households/:id/invites': createInvite,
  'DELETE /households/:id/invites/:inviteId': (context) => {
    const { household } = requireOwner(context);
    const invite = household.findRecord('invites', context.parameters[1] ?? '');
    if (invite?.status === 'open')
      household.saveRecord('invites', { ...invite, status: 'revoked' });
    return NO_CONTENT;
  },
  'PATCH /households/:id/members/:userId': updateMember,
  'DELETE /households/:id/members/:userId': (context) => {
    const { household, member: actor } = requireMember(context);
    const [, userId = ''] = context.parameters;
    requirePermission(actor.role === 'owner' || actor.id === userId);
    const member = household.findRecord('members', userId);
    if (member) removeMember({ household, member });
    return NO_CONTENT;
  },
};
