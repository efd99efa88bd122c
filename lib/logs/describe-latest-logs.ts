import { LOG_TYPE_DETAILS } from '@/constants/log-types';
import type { LogEntry } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/format/duration';
import { joinDetails } from '@/lib/format/text';
import { describeAppetite } from '@/lib/logs/describe-log';

/** Returns "Fed 2 h ago · Litter 3 h ago" for one rabbit's `logs`, which are newest first. */
export function describeLatestLogs(logs: readonly LogEntry[], now: number): string {
  const feeding = logs.find((log) => log.type === 'feeding');
  const other = logs.find((log) => log.type !== 'feeding');
  const feedingLabel = feeding?.data.appetite === 'none' ? describeAppetite('none') : 'Fed';
  const description = joinDetails([
    feeding && `${feedingLabel} ${formatTimeAgo(Date.parse(feeding.at), now)}`,
    other && `${LOG_TYPE_DETAILS[other.type].label} ${formatTimeAgo(Date.parse(other.at), now)}`,
  ]);
  return description || 'Nothing logged yet';
}
