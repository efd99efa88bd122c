import { upperFirst } from 'es-toolkit';

import {
  FECAL_OUTPUT_LABELS,
  LEVEL_LABELS,
  LITTER_STATE_LABELS,
  LOG_TYPE_DETAILS,
  MOOD_LABELS,
  SEVERITY_LABELS,
} from '@/constants/log-types';
import { SYMPTOM_LABELS } from '@/constants/symptom-tags';
import type { LogEntry, LogEntryOf } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import type { WeightSettings } from '@/lib/units/types';
import { formatWeight } from '@/lib/units/weight';

export type Appetite = NonNullable<LogEntryOf<'feeding'>['data']['appetite']>;
export type FecalOutput = NonNullable<LogEntryOf<'litter'>['data']['fecalOutput']>;

/** Returns "Romaine, 1 cup", or '' when neither part is set. */
export function describeMeal({ food, amount }: LogEntryOf<'feeding'>['data']): string {
  return [food, amount].filter(Boolean).join(', ');
}

export function describeAppetite(appetite: Appetite): string {
  return `Ate ${appetite}`;
}

export function describeFecalOutput(fecalOutput: FecalOutput): string {
  return fecalOutput === 'none' ? 'No droppings' : `${FECAL_OUTPUT_LABELS[fecalOutput]} droppings`;
}

export function describeTag(tag: string): string {
  return SYMPTOM_LABELS.get(tag) ?? upperFirst(tag);
}

/** Returns "Romaine, 1 cup · Ate all". Excludes the type, time and notes. */
export function describeLogData(log: LogEntry, settings: WeightSettings): string {
  switch (log.type) {
    case 'feeding': {
      const { appetite } = log.data;
      return joinDetails([describeMeal(log.data), appetite && describeAppetite(appetite)]) || 'Fed';
    }
    case 'water':
    case 'hay':
      return log.data.level === 'none' ? 'None left' : LEVEL_LABELS[log.data.level];
    case 'litter': {
      const { state, fecalOutput } = log.data;
      return joinDetails([
        LITTER_STATE_LABELS[state],
        fecalOutput && describeFecalOutput(fecalOutput),
      ]);
    }
    case 'behavior': {
      const { mood, tags } = log.data;
      return joinDetails([
        `${MOOD_LABELS.get(mood)} (${mood} of ${MOOD_LABELS.size})`,
        tags.map(describeTag).join(', '),
      ]);
    }
    case 'weight':
      return formatWeight(log.data.weightGrams, settings);
    case 'health':
      return joinDetails([
        log.data.tags.map(describeTag).join(', '),
        SEVERITY_LABELS[log.data.severity],
      ]);
  }
}

/** Returns "Feeding: Romaine, 1 cup · Ate all". */
export function describeLog(log: LogEntry, settings: WeightSettings): string {
  return `${LOG_TYPE_DETAILS[log.type].label}: ${describeLogData(log, settings)}`;
}
