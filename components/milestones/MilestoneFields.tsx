import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { PhotoField } from '@/components/media/PhotoField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormDateField, FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { MILESTONE_CATEGORIES, MILESTONE_CATEGORY_DETAILS } from '@/constants/milestone-categories';
import { useToday } from '@/hooks/useToday';
import type { MilestoneCategory } from '@/lib/api/types';
import { type MilestoneFormValues, suggestTitle } from '@/lib/milestones/milestone-form';

const CATEGORY_OPTIONS = MILESTONE_CATEGORIES.map((value) => {
  const { label, icon } = MILESTONE_CATEGORY_DETAILS[value];
  return { value, label, icon };
});

interface MilestoneFieldsProps {
  form: UseFormReturn<MilestoneFormValues>;
  rabbitId: string;
}

export function MilestoneFields({ form, rabbitId }: MilestoneFieldsProps): ReactElement {
  const { control } = form;
  const today = useToday();
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { value: photoKey, onChange: setPhotoKey } = useController({
    control,
    name: 'photoKey',
  }).field;

  function changeCategory(newCategory: MilestoneCategory): void {
    const title = suggestTitle(form.getValues(), newCategory);
    form.setValue('title', title, { shouldValidate: title !== '' });
    setCategory(newCategory);
  }

  return (
    <>
      <Section isPadded color="behavior">
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={changeCategory}
        />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={category === 'first' ? 'First binky, first flop…' : undefined}
        />
        <FormDateField control={control} name="date" label="Date" maxDate={today} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      </Section>
      <Section isPadded color="water" icon="image" title="Photo" accessory="Optional">
        <PhotoField
          isLabelHidden
          label="Photo"
          requestId={`milestone:${rabbitId}`}
          value={photoKey}
          onChange={setPhotoKey}
        />
      </Section>
    </>
  );
}
