import type { Member } from '@/lib/api/types';

export function getMemberName(members: readonly Member[], userId: string | null): string {
  return members.find((member) => member.userId === userId)?.displayName ?? 'Former member';
}
