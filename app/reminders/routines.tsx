import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { FormRabbitChips } from '@/components/reminders/FormRabbitChips';
import { RoutineList } from '@/components/reminders/RoutineList';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useReminderContext } from '@/hooks/reminders/useReminderContext';
import { useToast } from '@/hooks/ui/useToast';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/lib/format/text';
import { generateId } from '@/lib/ids';
import {
  buildRoutineReminders,
  listDefaultRoutines,
  routinesFormSchema,
  type RoutinesFormValues,
} from '@/lib/reminders/routines';

const TITLE = 'Set up a routine';

export function RoutinesScreen({ route }: ScreenProps<'Routines'>): ReactElement {
  const rabbitId = route.params?.rabbitId;
  const { query, activeRabbits } = useRabbits();
  const rabbitIds = rabbitId ? [rabbitId] : activeRabbits.map((rabbit) => rabbit.id);
  if (!query.data) return <MissingRecordScreen title={TITLE} query={query} />;

  return <RoutinesForm rabbitIds={rabbitIds} />;
}

function RoutinesForm({ rabbitIds }: { rabbitIds: string[] }): ReactElement {
  const { syncEngine, clock, household } = useReminderContext();
  const showToast = useToast();
  const today = useToday();
  const form = useForm<RoutinesFormValues>({
    resolver: yupResolver(routinesFormSchema),
    defaultValues: { rabbitIds, routines: listDefaultRoutines(today) },
  });

  async function addReminders(values: RoutinesFormValues): Promise<void> {
    const existingReminders = await syncEngine.listRecords(household.id, 'reminders');
    const reminders = buildRoutineReminders(
      values,
      existingReminders,
      clock.now(),
      household.timeZone,
    );
    for (const reminder of reminders) {
      await syncEngine.createRecord(household.id, 'reminders', { ...reminder, id: generateId() });
    }
    showToast({
      message:
        reminders.length > 0
          ? `${formatCount(reminders.length, 'reminder')} added`
          : 'Those reminders are already set up',
    });
  }

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Add" onSubmit={addReminders}>
      <Section isPadded color="rabbits">
        <Text>Keep what fits your day. You can change any of these later.</Text>
        <FormRabbitChips />
      </Section>
      <RoutineList control={form.control} />
    </FormScreen>
  );
}
