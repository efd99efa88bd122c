import { DAY_MS } from '@/constants/durations';
import { URGENT_SYMPTOM_LABELS } from '@/constants/symptom-tags';
import type { LogContent, LogEntry } from '@/lib/api/types';

const MAX_BACKDATING_MS = DAY_MS;

export function isUrgentTag(tag: string): boolean {
  return URGENT_SYMPTOM_LABELS.has(tag);
}

export function hasUrgentSign(log: LogContent): boolean {
  switch (log.type) {
    case 'feeding':
      return log.data.appetite === 'none';
    case 'litter':
      return log.data.fecalOutput === 'none' || log.data.fecalOutput === 'watery';
    case 'behavior':
      return log.data.tags.some(isUrgentTag);
    case 'health':
      return log.data.severity === 'severe' || log.data.tags.some(isUrgentTag);
    default:
      return false;
  }
}

/** Reports whether `log` raises an alert. A log backdated by more than 24 hours does not. */
export function isUrgentLog(log: LogEntry): boolean {
  return hasUrgentSign(log) && Date.parse(log.createdAt) - Date.parse(log.at) <= MAX_BACKDATING_MS;
}
