import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MilestoneFields } from '@/components/milestones/MilestoneFields';
import { RecordLoader } from '@/components/navigation/RecordLoader';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { SPACING } from '@/constants/spacing';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToday } from '@/hooks/useToday';
import type { Milestone } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import {
  getMilestoneFormValues,
  milestoneFormSchema,
  type MilestoneFormValues,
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
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const { createRecord, updateRecord } = useRecordWriter();
  const deleteMilestone = useConfirmedDelete('milestones', 'milestone');
  const form = useForm<MilestoneFormValues>({
    resolver: yupResolver(milestoneFormSchema),
    defaultValues: getMilestoneFormValues(milestone, today),
  });

  async function saveMilestone(values: MilestoneFormValues): Promise<void> {
    const fields = { ...values, note: convertEmptyToNull(values.note) };
    if (milestone) await updateRecord('milestones', milestone, fields);
    else await createRecord('milestones', { ...fields, id: generateId(), rabbitId });
    showToast({ message: milestone ? 'Milestone updated' : 'Milestone added' });
  }

  async function deleteAndClose(savedMilestone: Milestone): Promise<void> {
    if (!(await deleteMilestone(savedMilestone))) return;
    form.reset();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={milestone ? 'Edit milestone' : 'New milestone'}
      onSubmit={saveMilestone}
    >
      <MilestoneFields form={form} rabbitId={rabbitId} />
      {milestone && (
        <Button
          isDestructive
          variant="text"
          icon="trash-outline"
          label="Delete milestone"
          onPress={() => void deleteAndClose(milestone)}
          style={styles.deleteButton}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ deleteButton: { alignSelf: 'center', marginTop: SPACING.md } });
