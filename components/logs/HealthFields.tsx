import { union } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { LogFieldsProps } from '@/components/logs/log-fields-props';
import { Button } from '@/components/ui/Button';
import type { ChipOption } from '@/components/ui/ChipGroup';
import { FormChipGroup, FormMultiChipGroup, FormTextField } from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { SEVERITY_LABELS } from '@/constants/log-types';
import { SYMPTOM_LABELS, URGENT_SYMPTOM_LABELS } from '@/constants/symptom-tags';
import { describeTag } from '@/lib/logs/describe-log';
import { listRecentTags } from '@/lib/logs/log-history';

const COMMON_TAGS = [
  'notEating',
  'noDroppings',
  'lethargic',
  'eatingLess',
  'softStool',
  'sneezing',
  'eyeDischarge',
];

function toOption(tag: string): ChipOption<string> {
  return {
    value: tag,
    label: describeTag(tag),
    icon: URGENT_SYMPTOM_LABELS.has(tag) ? 'alert-circle-outline' : undefined,
  };
}

export function HealthFields({ control, history }: LogFieldsProps): ReactElement {
  const [showsAllTags, setShowsAllTags] = useState(false);
  const initialTags = union(COMMON_TAGS, listRecentTags(history, 'health'));
  const tags = showsAllTags ? union(initialTags, [...SYMPTOM_LABELS.keys()]) : initialTags;

  return (
    <>
      <FormMultiChipGroup
        control={control}
        name="symptomTags"
        label="What did you notice?"
        options={tags.map(toOption)}
        trailing={
          !showsAllTags && (
            <Button variant="text" label="More signs" onPress={() => setShowsAllTags(true)} />
          )
        }
      />
      <FormTextField
        control={control}
        name="symptomText"
        label="Other signs"
        placeholder="Separate with commas"
      />
      <FormChipGroup
        control={control}
        name="severity"
        label="Severity"
        options={listOptions(SEVERITY_LABELS)}
      />
    </>
  );
}
