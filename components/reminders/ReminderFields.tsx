import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormRabbitChips } from '@/components/reminders/FormRabbitChips';
import { ScheduleFields } from '@/components/reminders/ScheduleFields';
import { SchedulePreview } from '@/components/reminders/SchedulePreview';
import { FormChipGroup, FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { REMINDER_CATEGORIES, REMINDER_CATEGORY_IDS } from '@/constants/reminder-categories';
import { useRecords } from '@/hooks/useRecords';
import { canCreateRecord } from '@/lib/permissions/permissions';
import type { ReminderFormValues } from '@/lib/reminders/reminder-form';

interface ReminderFieldsProps {
  control: Control<ReminderFormValues>;
  /** Undefined for a new reminder. */
  reminderId: string | undefined;
}

const CATEGORY_OPTIONS = REMINDER_CATEGORY_IDS.map((value) => ({
  value,
  ...REMINDER_CATEGORIES[value],
}));

export function ReminderFields({ control, reminderId }: ReminderFieldsProps): ReactElement {
  const members = useRecords('members').data ?? [];
  const assigneeOptions = members
    .filter((member) => canCreateRecord(member.role, 'reminderEvents'))
    .map((member) => ({ value: member.userId, label: member.displayName }));

  return (
    <>
      <Section isPadded color="rabbits">
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
        />
        <FormChipGroup
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
        <FormRabbitChips />
      </Section>
      <ScheduleFields control={control} />
      <SchedulePreview control={control} reminderId={reminderId} />
      <Section isPadded title="Details" icon="document-text" color="household">
        <FormChipGroup
          control={control}
          name="assigneeId"
          label="Assigned to"
          options={[{ value: '', label: 'Anyone' }, ...assigneeOptions]}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Optional"
          multiline
        />
      </Section>
    </>
  );
}
