import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { FormChipGroup } from '@/components/ui/FormFields';
import { REMINDER_CATEGORIES, REMINDER_CATEGORY_IDS } from '@/constants/reminder-categories';
import type { ReminderFormValues } from '@/lib/reminders/reminder-form';
import { mentionsMedicine } from '@/lib/vet-records/medicine-text';

const CATEGORY_OPTIONS = REMINDER_CATEGORY_IDS.map((value) => ({
  value,
  ...REMINDER_CATEGORIES[value],
}));

/** Warns when a medicine is put in a category that has no double-dose guard. */
export function CategoryField(): ReactElement {
  const { control, setValue } = useFormContext<ReminderFormValues>();
  const { defaultValues } = useFormState({ control });
  const [title, category] = useWatch({ control, name: ['title', 'category'] });
  const isMedicine = defaultValues?.category === 'medication' || mentionsMedicine(title);
  const lacksDoseGuard = category !== undefined && category !== 'medication';
  return (
    <>
      <FormChipGroup
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        hint={category ? undefined : 'Choose Medication to be warned before a double dose.'}
      />
      {isMedicine && lacksDoseGuard && (
        <Banner
          isInset
          tone="warning"
          title="Is this a medicine?"
          message="Only a Medication reminder warns before a double dose."
          action={{
            label: 'Change to Medication',
            onPress: () => setValue('category', 'medication', { shouldDirty: true }),
          }}
        />
      )}
    </>
  );
}
