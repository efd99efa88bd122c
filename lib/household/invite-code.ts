import type { Invite } from '@/lib/api/types';

const CODE_PATTERN = /^[A-Z2-9]{8}$/;
const LINK_CODE_PATTERN = /\/join(?:\/|\?code=)([\w-]+)/i;

/** Accepts a code in any case, with spaces or dashes, or a pasted invite link or message. */
export function parseInviteCode(input: string): string | null {
  const text = input.normalize('NFKC');
  const code = (LINK_CODE_PATTERN.exec(text)?.[1] ?? text).toUpperCase().replace(/[^A-Z0-9]/g, '');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function isInviteOpen(invite: Invite, now: number): boolean {
  return invite.status === 'open' && Date.parse(invite.expiresAt) > now;
}

export function buildInviteMessage(code: string, householdName: string, apiUrl: string): string {
  return `Join ${householdName} on Hayloft with the code ${formatInviteCode(code)}, or open ${apiUrl}/join/${code}`;
}
