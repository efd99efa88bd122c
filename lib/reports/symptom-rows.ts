import { partition } from 'es-toolkit';

import { hasUrgentSign } from '@/lib/alerts/urgent-signs';
import type { LogEntry } from '@/lib/api/types';
import { formatCount, joinDetails } from '@/lib/format/text';
import { describeAppetite, describeFecalOutput, describeLogData } from '@/lib/logs/describe-log';
import { toWallClock } from '@/lib/reminders/wall-clock';
import type { ReportRow } from '@/lib/reports/types';
import { formatDay, type TrendTextContext } from '@/lib/trends/trend-text';

/** The logs that report the same symptom. */
interface SymptomGroup {
  description: string;
  latestLog: LogEntry;
  earliestLog: LogEntry;
  logCount: number;
  latestNote: string | null;
}

const MAX_LOW_MOOD = 2;
const MAX_NON_URGENT_ROW_COUNT = 10;
const MAX_NOTE_LENGTH = 200;

/** Returns null for a log that reports nothing unusual. */
function describeSymptom(log: LogEntry, { units }: TrendTextContext): string | null {
  switch (log.type) {
    case 'health':
      return describeLogData(log, units);
    case 'feeding': {
      const { appetite = 'all' } = log.data;
      return appetite === 'all' ? null : describeAppetite(appetite);
    }
    case 'litter': {
      const { state, fecalOutput = 'normal' } = log.data;
      if (fecalOutput !== 'normal') return describeFecalOutput(fecalOutput);
      return state === 'abnormal' ? 'Abnormal litter' : null;
    }
    case 'behavior': {
      const isUnusual = log.data.mood <= MAX_LOW_MOOD || hasUrgentSign(log);
      return isUnusual ? `Mood: ${describeLogData(log, units)}` : null;
    }
    default:
      return null;
  }
}

function groupSymptoms(logs: readonly LogEntry[], context: TrendTextContext): SymptomGroup[] {
  const groups = new Map<string, SymptomGroup>();
  for (const log of logs) {
    const description = describeSymptom(log, context);
    if (description === null) continue;
    // A health log without tags names its symptom only in its notes.
    const key = log.type === 'health' && log.data.tags.length === 0 ? log.id : description;
    const group = groups.get(key);
    groups.set(key, {
      description,
      latestLog: group?.latestLog ?? log,
      earliestLog: log,
      logCount: (group?.logCount ?? 0) + 1,
      latestNote: group?.latestNote ?? log.notes,
    });
  }
  return [...groups.values()];
}

function truncateNote(note: string): string {
  const codePoints = [...note];
  if (codePoints.length <= MAX_NOTE_LENGTH) return note;
  return `${codePoints.slice(0, MAX_NOTE_LENGTH).join('')}…`;
}

function buildSymptomRow(group: SymptomGroup, context: TrendTextContext): ReportRow {
  const { description, latestLog, earliestLog, logCount, latestNote } = group;
  const { formatter } = context;
  const onsetDay = toWallClock(Date.parse(earliestLog.at), formatter.timeZone).day;
  const frequency = logCount > 1 && `${logCount} times since ${formatDay(onsetDay, context)}`;
  return {
    label: formatter.formatDateTime(Date.parse(latestLog.at), 'dayMonth'),
    text: joinDetails([description, frequency]),
    detail: latestNote && truncateNote(latestNote),
    emphasis: hasUrgentSign(latestLog) ? 'error' : undefined,
  };
}

/** Lists one row per distinct symptom, urgent signs first. `logs` are newest first. */
export function listSymptomRows(logs: readonly LogEntry[], context: TrendTextContext): ReportRow[] {
  const rows = groupSymptoms(logs, context).map((group) => buildSymptomRow(group, context));
  const [urgentRows, otherRows] = partition(rows, (row) => row.emphasis === 'error');
  const shownRows = [...urgentRows, ...otherRows.slice(0, MAX_NON_URGENT_ROW_COUNT)];
  const omittedCount = rows.length - shownRows.length;
  if (omittedCount === 0) return shownRows;
  return [...shownRows, { text: `${formatCount(omittedCount, 'earlier symptom')} not shown` }];
}
