import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { CategoryField } from '@/components/reminders/CategoryField';
import { FormRabbitChips } from '@/components/reminders/FormRabbitChips';
import { ScheduleFields } from '@/components/reminders/ScheduleFields';
import { SchedulePreview } from '@/components/reminders/SchedulePreview';
import { FormSelectField, FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { useRecords } from '@/hooks/useRecords';
import { canCreateRecord } from '@/lib/permissions/permissions';
import type { ReminderFormValues } from '@/lib/reminders/reminder-form';

interface ReminderFieldsProps {
  control: Control<ReminderFormValues>;
  /** Undefined for a new reminder. */
  reminderId: string | undefined;
}

export function ReminderFields({ control, reminderId }: ReminderFieldsProps): ReactElement {
  const isMedication = useWatch({ control, name: 'category' }) === 'medication';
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
        <CategoryField />
        <FormRabbitChips />
      </Section>
      <ScheduleFields control={control} />
      <SchedulePreview control={control} reminderId={reminderId} />
      <Section isPadded title="Details" icon="document-text" color="household">
        <FormSelectField
          control={control}
          name="assigneeId"
          label="Assigned to"
          options={[{ value: '', label: 'Anyone' }, ...assigneeOptions]}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder={isMedication ? 'The dose, exactly as the vet wrote it' : 'Optional'}
          multiline
        />
      </Section>
    </>
  );
}
