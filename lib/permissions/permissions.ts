import type { WritableCollection } from '@/lib/api/collections';
import type { Role } from '@/lib/api/types';

export interface Actor {
  userId: string;
  role: Role;
}

export type AuthoredRecord = { authorId: string | null } | { byUserId: string | null };

export function getAuthorId(record: AuthoredRecord): string | null {
  return 'byUserId' in record ? record.byUserId : record.authorId;
}

export function canCreateRecord(role: Role, collection: WritableCollection): boolean {
  return role === 'owner' || (role === 'caregiver' && collection !== 'rabbits');
}

/** Reports whether `actor` may edit or delete `record`. */
export function canModifyRecord(
  actor: Actor,
  collection: WritableCollection,
  record: AuthoredRecord,
): boolean {
  if (actor.role === 'owner') return true;
  return canCreateRecord(actor.role, collection) && getAuthorId(record) === actor.userId;
}
