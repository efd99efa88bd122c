import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import { HttpError, type ServerRequest, type ServerResponse } from '@/dev/in-memory-server/http';
import type { Account, ArticleNote, HouseholdSummary, Member } from '@/lib/api/types';
import type { Fields } from '@/lib/sync/record-fields';

export interface User {
  account: Omit<Account, 'households'>;
  articleNotes: Map<string, ArticleNote>;
}

export interface ServerState {
  users: Map<string, User>;
  userIdsByToken: Map<string, string>;
  households: Map<string, HouseholdState>;
  householdIdsByMediaKey: Map<string, string>;
  /** The bodies of `POST /push/register`. */
  pushRegistrations: Fields[];
  /** The bodies of `POST /push/notify`, reduced to recipients in the household. */
  pushNotifications: Fields[];
  syncPageSize: number;
}

export interface RouteContext extends ServerRequest {
  state: ServerState;
  user: User;
  /** The values of the route's `:name` segments, in order. */
  parameters: string[];
  /** ISO 8601. */
  now: string;
}

/** Keyed by method and path pattern, such as `GET /households/:id/sync`. */
export type Routes = Record<string, (context: RouteContext) => ServerResponse>;

export interface Membership {
  household: HouseholdState;
  member: Member;
}

export const ACCEPTED: ServerResponse = { status: 202, body: null };
export const NO_CONTENT: ServerResponse = { status: 204 };

export function hasAccess({ accessExpiresAt }: Member, instant: string): boolean {
  return !accessExpiresAt || Date.parse(accessExpiresAt) > Date.parse(instant);
}

/** Includes memberships whose access has expired. */
export function listMemberships({ state, user }: RouteContext): Membership[] {
  return [...state.households.values()].flatMap((household) => {
    const member = household.findRecord('members', user.account.id);
    return member ? { household, member } : [];
  });
}

export function findMembership(
  context: RouteContext,
  householdId = context.parameters[0],
): Membership | undefined {
  return listMemberships(context).find(({ household }) => household.id === householdId);
}

export function requireMember(context: RouteContext, householdId?: string): Membership {
  const membership = findMembership(context, householdId);
  if (!membership || !hasAccess(membership.member, context.now))
    throw new HttpError(403, 'not_a_member');
  return membership;
}

export function requirePermission(isAllowed: boolean): void {
  if (!isAllowed) throw new HttpError(403, 'forbidden');
}

export function requireOwner(context: RouteContext): Membership {
  const membership = requireMember(context);
  requirePermission(membership.member.role === 'owner');
  return membership;
}

export function summarizeMembership({ household, member }: Membership): HouseholdSummary {
  const { id, name, timeZone } = household.getHousehold();
  return { id, name, timeZone, role: member.role, accessExpiresAt: member.accessExpiresAt };
}

/** Returns a client's timestamp, or `now` when it is absent or lies in the future. */
export function capTimestamp(timestamp: unknown, now: string): string {
  return typeof timestamp === 'string' && Date.parse(timestamp) < Date.parse(now) ? timestamp : now;
}

export function isSuperseded(updatedAt: string, stored: { updatedAt: string }): boolean {
  return Date.parse(updatedAt) < Date.parse(stored.updatedAt);
}
