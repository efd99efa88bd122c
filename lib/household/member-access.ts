import { sortBy } from 'es-toolkit';
import { mixed, object, type ObjectSchema, string } from 'yup';

import { ROLE_DETAILS, ROLES } from '@/constants/roles';
import type { Member, Role } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import {
  addDays,
  type CalendarDate,
  getDayStart,
  toCalendarDate,
  toIsoString,
} from '@/lib/time/calendar';

export type MemberAccess = Pick<Member, 'role' | 'accessExpiresAt'>;

export interface AccessFormValues {
  role: Role;
  /** The last day with access, inclusive. */
  lastDate: CalendarDate | null;
}

export function buildAccessSchema(today: CalendarDate): ObjectSchema<AccessFormValues> {
  return object({
    role: mixed<Role>().required(),
    lastDate: string()
      .defined()
      .nullable()
      .test('notPast', 'Choose today or a later day.', (date) => date === null || date >= today),
  });
}

export function toAccessFormValues(
  { role, accessExpiresAt }: MemberAccess,
  timeZone: string,
): AccessFormValues {
  return {
    role,
    lastDate: accessExpiresAt && toCalendarDate(Date.parse(accessExpiresAt) - 1, timeZone),
  };
}

/** Access ends at the midnight that follows `lastDate`. An owner's access never ends. */
export function toMemberAccess(
  { role, lastDate }: AccessFormValues,
  timeZone: string,
): MemberAccess {
  if (role === 'owner' || lastDate === null) return { role, accessExpiresAt: null };
  return { role, accessExpiresAt: toIsoString(getDayStart(addDays(lastDate, 1), timeZone)) };
}

/** Returns "Caregiver" or "Caregiver through Sat, Jan 16". */
export function describeAccess(access: MemberAccess, formatter: Formatter): string {
  const { label } = ROLE_DETAILS[access.role];
  const { lastDate } = toAccessFormValues(access, formatter.timeZone);
  return lastDate ? `${label} through ${formatter.formatDate(lastDate, 'weekdayDayMonth')}` : label;
}

export function sortMembers(members: readonly Member[]): Member[] {
  return sortBy(members, [({ role }) => ROLES.indexOf(role), 'displayName']);
}

export function isLastOwner(members: readonly Member[], userId: string): boolean {
  const owners = members.filter(({ role }) => role === 'owner');
  return owners.length === 1 && owners[0]?.userId === userId;
}
