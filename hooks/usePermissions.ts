import { useAccount } from '@/hooks/useAccount';
import { useHousehold } from '@/hooks/useHousehold';
import type { WritableCollection } from '@/lib/api/collections';
import {
  type AuthoredRecord,
  canCreateRecord,
  canModifyRecord,
} from '@/lib/permissions/permissions';

export interface Permissions {
  isOwner: boolean;
  canCreate(collection: WritableCollection): boolean;
  /** Reports whether the user may edit or delete `record`. */
  canModify(collection: WritableCollection, record: AuthoredRecord): boolean;
}

export function usePermissions(): Permissions {
  const { id: userId } = useAccount();
  const { role } = useHousehold();
  return {
    isOwner: role === 'owner',
    canCreate: (collection) => canCreateRecord(role, collection),
    canModify: (collection, record) => canModifyRecord({ userId, role }, collection, record),
  };
}
