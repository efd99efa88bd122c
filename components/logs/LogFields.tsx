import { uniqBy } from 'es-toolkit';
import type { ComponentType, ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DroppingsIllustration } from '@/components/illustrations/DroppingsIllustration';
import { MoodIllustration } from '@/components/illustrations/MoodIllustration';
import { FeedingFields } from '@/components/logs/FeedingFields';
import { HealthFields } from '@/components/logs/HealthFields';
import { IllustratedChoice } from '@/components/logs/IllustratedChoice';
import type { LogFieldsProps } from '@/components/logs/log-fields-props';
import { FormChipGroup, FormMultiChipGroup, FormTextField } from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { WeightField } from '@/components/units/WeightField';
import {
  BEHAVIOR_TAGS,
  FECAL_OUTPUT_LABELS,
  LEVEL_LABELS,
  LITTER_STATE_LABELS,
  MOOD_LABELS,
} from '@/constants/log-types';
import { useUnits } from '@/hooks/units/useUnits';
import { useNow } from '@/hooks/useNow';
import type { LogType } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/format/duration';
import { describeTag } from '@/lib/logs/describe-log';
import { filterLogsByType, listRecentTags } from '@/lib/logs/log-history';
import { formatWeight } from '@/lib/units/weight';

const DROPPINGS_OPTIONS = listOptions(FECAL_OUTPUT_LABELS).map((option) => ({
  ...option,
  illustration: <DroppingsIllustration fecalOutput={option.value} />,
}));

const MOOD_OPTIONS = [...MOOD_LABELS].map(([value, label]) => ({
  value,
  label,
  illustration: <MoodIllustration mood={value} />,
}));

function LevelFields({ control }: LogFieldsProps): ReactElement {
  return (
    <FormChipGroup
      control={control}
      name="level"
      label="Level"
      options={listOptions(LEVEL_LABELS)}
    />
  );
}

function LitterFields({ control }: LogFieldsProps): ReactElement {
  return (
    <>
      <FormChipGroup
        control={control}
        name="litterState"
        label="Litter box"
        options={listOptions(LITTER_STATE_LABELS)}
      />
      <IllustratedChoice
        control={control}
        name="fecalOutput"
        label="Droppings"
        columnCount={4}
        options={DROPPINGS_OPTIONS}
      />
    </>
  );
}

function BehaviorFields({ control, history }: LogFieldsProps): ReactElement {
  const tags = uniqBy([...listRecentTags(history, 'behavior'), ...BEHAVIOR_TAGS], describeTag);
  return (
    <>
      <IllustratedChoice
        control={control}
        name="mood"
        label="Mood"
        columnCount={5}
        options={MOOD_OPTIONS}
      />
      <FormMultiChipGroup
        control={control}
        name="behaviorTags"
        label="What were they doing?"
        options={tags.map((tag) => ({ value: tag, label: describeTag(tag) }))}
      />
      <FormTextField
        control={control}
        name="behaviorText"
        label="Other behavior"
        placeholder="Separate with commas"
      />
    </>
  );
}

function WeightFields({ control, history }: LogFieldsProps): ReactElement {
  const now = useNow();
  const units = useUnits();
  const { field, fieldState } = useController({ control, name: 'weight' });
  const [[rabbitId], at] = useWatch({ control, name: ['rabbitIds', 'at'] });
  const previousLog = filterLogsByType(history, 'weight').find(
    (log) => log.rabbitId === rabbitId && (at === null || Date.parse(log.at) < at),
  );
  const hint =
    previousLog &&
    `Previous: ${formatWeight(previousLog.data.weightGrams, units)}, ${formatTimeAgo(Date.parse(previousLog.at), now)}`;
  return (
    <WeightField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      hint={hint}
    />
  );
}

export const LOG_FIELD_COMPONENTS: Record<LogType, ComponentType<LogFieldsProps>> = {
  feeding: FeedingFields,
  water: LevelFields,
  hay: LevelFields,
  litter: LitterFields,
  behavior: BehaviorFields,
  weight: WeightFields,
  health: HealthFields,
};
