import { countBy, orderBy } from 'es-toolkit';

import { hasUrgentSign } from '@/lib/alerts/urgent-signs';
import type { LogEntry } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { describeAppetite, describeFecalOutput } from '@/lib/logs/describe-log';
import { filterLogsByType } from '@/lib/logs/log-history';

/** The most serious first. */
const OBSERVATION_LEVELS = ['urgent', 'unusual', 'usual'] as const;

export type ObservationLevel = (typeof OBSERVATION_LEVELS)[number];

/** An appetite or droppings value from one log. */
export interface Observation {
  label: string;
  level: ObservationLevel;
}

function classifyLog(log: LogEntry, isUsual: boolean): ObservationLevel {
  if (hasUrgentSign(log)) return 'urgent';
  return isUsual ? 'usual' : 'unusual';
}

export function listAppetiteObservations(logs: readonly LogEntry[]): Observation[] {
  return filterLogsByType(logs, 'feeding').flatMap((log) => {
    const { appetite } = log.data;
    if (!appetite) return [];
    return { label: describeAppetite(appetite), level: classifyLog(log, appetite === 'all') };
  });
}

export function listFecalObservations(logs: readonly LogEntry[]): Observation[] {
  return filterLogsByType(logs, 'litter').flatMap((log) => {
    const { fecalOutput } = log.data;
    if (!fecalOutput) return [];
    const level = classifyLog(log, fecalOutput === 'normal');
    return { label: describeFecalOutput(fecalOutput), level };
  });
}

export function findMostSeriousLevel(
  observations: readonly Observation[],
): ObservationLevel | undefined {
  return OBSERVATION_LEVELS.find((level) => observations.some((item) => item.level === level));
}

/** Returns "Ate all ×40 · Ate some", the most frequent first. */
export function describeObservations(observations: readonly Observation[]): string {
  const counts = Object.entries(countBy(observations, ({ label }) => label));
  const parts = orderBy(counts, [([, count]) => count], ['desc']).map(([label, count]) =>
    count > 1 ? `${label} ×${count}` : label,
  );
  return joinDetails(parts) || 'Not logged';
}
