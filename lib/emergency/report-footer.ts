import { formatTimeZone } from '@/lib/household/time-zones';
import type { TimeTextContext } from '@/lib/reminders/due-text';

export function buildFooter({ formatter, now }: TimeTextContext): string {
  return `From the household’s own records in Hayloft, as of ${formatter.formatDateTime(now)} (${formatTimeZone(formatter.timeZone)} time). Not a substitute for a vet.`;
}
