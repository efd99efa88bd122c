import { ApiError } from '@/lib/api/api-error';

const MESSAGES_BY_CODE: Record<string, string> = {
  forbidden: 'Not allowed',
  not_a_member: 'You are no longer a member of this household.',
  last_owner: 'Make another member an owner first.',
};

/** Returns the user-facing explanation of a failed action. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  if (error.status === 429) return 'Too many attempts. Wait a few minutes, then try again.';
  switch (error.kind) {
    case 'unreachable':
      return 'This needs a connection. Check yours and try again.';
    case 'unavailable':
      return 'The server is having trouble. Try again in a moment.';
    case 'unauthenticated':
      return 'You have been signed out. Sign in again to continue.';
    case 'rejected':
      return (
        MESSAGES_BY_CODE[error.code ?? ''] ??
        'The server did not accept this. Check it and try again.'
      );
  }
}
