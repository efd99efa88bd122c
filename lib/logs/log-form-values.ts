import { pickBy } from 'es-toolkit';

import { BEHAVIOR_TAGS } from '@/constants/log-types';
import { SYMPTOM_LABELS, URGENT_SYMPTOM_LABELS } from '@/constants/symptom-tags';
import type { LogContent, LogEntry, LogEntryOf, LogType } from '@/lib/api/types';
import type { Appetite, FecalOutput } from '@/lib/logs/describe-log';
import { mergeTags } from '@/lib/logs/tags';
import { toIsoString } from '@/lib/time/calendar';
import type { WeightSettings } from '@/lib/units/types';
import { createWeightInput, parseWeightInput, type WeightInput } from '@/lib/units/weight-input';
import { convertEmptyToNull } from '@/lib/validation/text-schemas';

type Level = LogEntryOf<'hay'>['data']['level'];

/** Holds the fields of every type, so that switching the type in the sheet loses no input. */
export interface LogFormValues {
  type: LogType;
  rabbitIds: string[];
  /** Null means the moment of saving. */
  at: number | null;
  notes: string;
  food: string;
  amount: string;
  appetite: Appetite | null;
  level: Level;
  litterState: LogEntryOf<'litter'>['data']['state'];
  fecalOutput: FecalOutput | null;
  mood: number | null;
  behaviorTags: string[];
  behaviorText: string;
  weight: WeightInput;
  symptomTags: string[];
  symptomText: string;
  severity: LogEntryOf<'health'>['data']['severity'] | null;
}

export function createBlankLogValues(type: LogType, settings: WeightSettings): LogFormValues {
  return {
    type,
    rabbitIds: [],
    at: null,
    notes: '',
    food: '',
    amount: '',
    appetite: null,
    level: 'refilled',
    litterState: 'changed',
    fecalOutput: null,
    mood: null,
    behaviorTags: [],
    behaviorText: '',
    weight: createWeightInput(null, settings),
    symptomTags: [],
    symptomText: '',
    severity: null,
  };
}

function toDataFormValues(
  { type, data }: LogContent,
  settings: WeightSettings,
): Partial<LogFormValues> {
  switch (type) {
    case 'feeding':
    case 'water':
    case 'hay':
      return data;
    case 'litter':
      return { litterState: data.state, fecalOutput: data.fecalOutput ?? null };
    case 'behavior':
      return { mood: data.mood, behaviorTags: data.tags };
    case 'weight':
      return { weight: createWeightInput(data.weightGrams, settings) };
    case 'health':
      return { symptomTags: data.tags, severity: data.severity };
  }
}

export function toLogFormValues(log: LogEntry, settings: WeightSettings): LogFormValues {
  return {
    ...createBlankLogValues(log.type, settings),
    ...toDataFormValues(log, settings),
    rabbitIds: [log.rabbitId],
    at: Date.parse(log.at),
    notes: log.notes ?? '',
  };
}

function requireValue<Value>(value: Value | null, fieldName: string): Value {
  if (value === null) throw new TypeError(`${fieldName} must be set in validated values, got null`);
  return value;
}

function toLogContent(values: LogFormValues): LogContent {
  const { type, food, amount, appetite, fecalOutput } = values;
  switch (type) {
    case 'feeding':
      return { type, data: pickBy({ food, amount, appetite: appetite ?? undefined }, Boolean) };
    case 'water':
    case 'hay':
      return { type, data: { level: values.level } };
    case 'litter':
      return { type, data: { state: values.litterState, ...(fecalOutput && { fecalOutput }) } };
    case 'behavior': {
      const knownTags = [...BEHAVIOR_TAGS, ...URGENT_SYMPTOM_LABELS.keys()];
      const tags = mergeTags(values.behaviorTags, values.behaviorText, knownTags);
      return { type, data: { mood: requireValue(values.mood, 'mood'), tags } };
    }
    case 'weight':
      return {
        type,
        data: { weightGrams: requireValue(parseWeightInput(values.weight).value, 'weight') },
      };
    case 'health': {
      const tags = mergeTags(values.symptomTags, values.symptomText, [...SYMPTOM_LABELS.keys()]);
      return { type, data: { tags, severity: requireValue(values.severity, 'severity') } };
    }
  }
}

/** `values` must have passed the log form's schema. */
export function toLogFields(
  values: LogFormValues,
  defaultAt: number,
): LogContent & Pick<LogEntry, 'at' | 'notes'> {
  return {
    ...toLogContent(values),
    at: toIsoString(values.at ?? defaultAt),
    notes: convertEmptyToNull(values.notes),
  };
}
