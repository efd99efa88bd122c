import { useRecords } from '@/hooks/useRecords';
import { getMemberName } from '@/lib/household/member-names';

/** Returns a function from a user id to the name to show for it. */
export function useMemberNames(): (userId: string | null) => string {
  const { data: members } = useRecords('members');
  return (userId) => (members?.length ? getMemberName(members, userId) : '…');
}
