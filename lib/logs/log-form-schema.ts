import { array, mixed, number, object, type ObjectSchema, type Schema, string } from 'yup';

import { DAY_MS } from '@/constants/durations';
import { LIMITS } from '@/lib/api/generated/limits';
import type { LogType } from '@/lib/api/types';
import { countCodePoints } from '@/lib/format/text';
import type { LogFormValues } from '@/lib/logs/log-form-values';
import { splitTags } from '@/lib/logs/tags';
import { requiredWeightSchema } from '@/lib/units/schemas';
import { buildOptionalTextSchema } from '@/lib/validation/text-schemas';

const MAX_NOTES_LENGTH = LIMITS.LogEntryUpdate.notes.maxLength;
const MAX_TAG_COUNT = LIMITS.HealthData.tags.maxItems;
const MAX_TAG_LENGTH = LIMITS.HealthData.tags.items.maxLength;

function buildTagTextSchema(selectedTagsName: 'behaviorTags' | 'symptomTags'): Schema {
  return buildOptionalTextSchema(MAX_NOTES_LENGTH)
    .test(
      'tagLength',
      `Keep each to ${MAX_TAG_LENGTH} characters or fewer. Details fit in Notes.`,
      (text) => splitTags(text).every((tag) => countCodePoints(tag) <= MAX_TAG_LENGTH),
    )
    .test('tagCount', `Choose or type ${MAX_TAG_COUNT} at most.`, (text, { parent }) => {
      const selectedTags = (parent as LogFormValues)[selectedTagsName];
      return selectedTags.length + splitTags(text).length <= MAX_TAG_COUNT;
    });
}

function hasObservation({ symptomTags, symptomText, notes }: LogFormValues): boolean {
  return symptomTags.length > 0 || symptomText !== '' || notes !== '';
}

const FIELD_SCHEMAS_BY_TYPE: Record<LogType, Partial<Record<keyof LogFormValues, Schema>>> = {
  feeding: {
    food: buildOptionalTextSchema(LIMITS.FeedingData.food.maxLength),
    amount: buildOptionalTextSchema(LIMITS.FeedingData.amount.maxLength),
  },
  water: {},
  hay: {},
  litter: {},
  behavior: {
    mood: number().required('Choose a mood.'),
    behaviorText: buildTagTextSchema('behaviorTags'),
  },
  weight: { weight: requiredWeightSchema },
  health: {
    symptomTags: array().test(
      'observation',
      'Choose a sign or describe what you saw.',
      (_tags, { parent }) => hasObservation(parent),
    ),
    symptomText: buildTagTextSchema('symptomTags'),
    severity: mixed().required('Choose a severity.'),
  },
};

/** Validates the fields of `type`. The fields of the other types pass through unchanged. */
export function buildLogFormSchema(type: LogType, now: number): ObjectSchema<LogFormValues> {
  const fieldSchemas: Record<string, Schema> = {
    rabbitIds: array(string()).min(1, 'Choose a rabbit.'),
    at: number()
      .nullable()
      .max(now + DAY_MS, 'That’s more than a day ahead. Choose an earlier time.'),
    notes: buildOptionalTextSchema(MAX_NOTES_LENGTH),
    ...FIELD_SCHEMAS_BY_TYPE[type],
  };
  return object(fieldSchemas) as ObjectSchema<LogFormValues>;
}
