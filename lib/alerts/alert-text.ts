import { compact, groupBy } from 'es-toolkit';

import { isUrgentTag } from '@/lib/alerts/urgent-signs';
import type { AlertResolution, LogEntry } from '@/lib/api/types';
import { describeAppetite, describeFecalOutput, describeTag } from '@/lib/logs/describe-log';

export interface AttributionContext {
  describeInstant(instant: number): string;
  getMemberName(userId: string | null): string;
}

export interface SignSummary {
  sign: string;
  attribution: string;
  notes: string | null;
}

function describeUrgentSign(log: LogEntry): string {
  if (log.type === 'feeding' && log.data.appetite) return describeAppetite(log.data.appetite);
  if (log.type === 'litter' && log.data.fecalOutput)
    return describeFecalOutput(log.data.fecalOutput);
  if (log.type === 'behavior') return log.data.tags.filter(isUrgentTag).map(describeTag).join(', ');
  if (log.type !== 'health') throw new RangeError(`Log ${log.id} has no urgent sign`);
  const symptoms = log.data.tags.map(describeTag).join(', ') || 'Health problem';
  return log.data.severity === 'severe' ? `${symptoms} (severe)` : symptoms;
}

/** Returns "by Sam, today at 8:00". */
export function describeAuthorship(
  { at, authorId }: LogEntry | AlertResolution,
  { describeInstant, getMemberName }: AttributionContext,
): string {
  return `by ${getMemberName(authorId)}, ${describeInstant(Date.parse(at))}`;
}

/** Merges the `urgentLogs` (newest first) that report the same sign. */
export function summarizeSigns(
  urgentLogs: readonly LogEntry[],
  context: AttributionContext,
): SignSummary[] {
  return Object.entries(groupBy(urgentLogs, describeUrgentSign)).flatMap(([sign, logs]) => {
    const [latestLog, ...earlierLogs] = logs;
    if (!latestLog) return [];
    const firstLog = earlierLogs.at(-1);
    const attribution = compact([
      `Logged ${describeAuthorship(latestLog, context)}`,
      firstLog && `${logs.length} times since ${context.describeInstant(Date.parse(firstLog.at))}`,
    ]).join('\n');
    return { sign, attribution, notes: latestLog.notes };
  });
}
