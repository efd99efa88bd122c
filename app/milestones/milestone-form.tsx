import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MilestoneFields } from '@/components/milestones/MilestoneFields';
import { RecordLoader } from '@/components/navigation/RecordLoader';
import { DeleteRecordButton } from '@/components/records/DeleteRecordButton';
import { FormScreen } from '@/components/ui/FormScreen';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToday } from '@/hooks/useToday';
import type { Milestone } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import {
  milestoneFormSchema,
  type MilestoneFormValues,
  toMilestoneFormValues,
} from '@/lib/milestones/milestone-form';
import { convertEmptyToNull } from '@/lib/validation/text-schemas';

export function MilestoneFormScreen({ route }: ScreenProps<'MilestoneForm'>): ReactElement {
  const { rabbitId, milestoneId } = route.params;
  return (
    <RecordLoader collection="milestones" recordId={milestoneId} title="Edit milestone">
      {(milestone) => <MilestoneForm rabbitId={rabbitId} milestone={milestone} />}
    </RecordLoader>
  );
}

function MilestoneForm({
  rabbitId,
  milestone,
}: {
  rabbitId: string;
  milestone?: Milestone;
}): ReactElement {
  const showToast = useToast();
  const today = useToday();
  const { createRecord, updateRecord } = useRecordWriter();
  const form = useForm<MilestoneFormValues>({
    resolver: yupResolver(milestoneFormSchema),
    defaultValues: toMilestoneFormValues(milestone, today),
  });

  async function saveMilestone(values: MilestoneFormValues): Promise<void> {
    const fields = { ...values, note: convertEmptyToNull(values.note) };
    if (milestone) await updateRecord('milestones', milestone, fields);
    else await createRecord('milestones', { ...fields, id: generateId(), rabbitId });
    showToast({ message: milestone ? 'Milestone updated' : 'Milestone added' });
  }

  return (
    <FormScreen
      form={form}
      title={milestone ? 'Edit milestone' : 'New milestone'}
      onSubmit={saveMilestone}
    >
      <MilestoneFields form={form} rabbitId={rabbitId} />
      {milestone && (
        <DeleteRecordButton
          collection="milestones"
          record={milestone}
          recordLabel="milestone"
          onDeleted={() => form.reset()}
        />
      )}
    </FormScreen>
  );
}
