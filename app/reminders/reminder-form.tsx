import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { RecordLoader } from '@/components/navigation/RecordLoader';
import { DeleteReminderRow } from '@/components/reminders/DeleteReminderRow';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { FormSwitchRow } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import type { ReminderDefaults, ScreenProps } from '@/hooks/navigation/routes';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useSaveReminder } from '@/hooks/reminders/useSaveReminder';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { Reminder } from '@/lib/api/types';
import {
  reminderFormSchema,
  type ReminderFormValues,
  toReminderFormValues,
} from '@/lib/reminders/reminder-form';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactElement {
  const { reminderId, defaults } = route.params ?? {};
  const { query, activeRabbits } = useRabbits();
  const rabbitIds = activeRabbits.length === 1 ? activeRabbits.map((rabbit) => rabbit.id) : [];
  if (!query.data) return <MissingRecordScreen title="Reminder" query={query} />;

  return (
    <RecordLoader collection="reminders" recordId={reminderId} title="Reminder">
      {(reminder) => <ReminderForm reminder={reminder} defaults={{ rabbitIds, ...defaults }} />}
    </RecordLoader>
  );
}

interface ReminderFormProps {
  reminder?: Reminder;
  defaults?: ReminderDefaults;
}

function ReminderForm({ reminder, defaults }: ReminderFormProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { timeZone } = useHousehold();
  const saveReminder = useSaveReminder(reminder, defaults);
  const form = useForm<ReminderFormValues>({
    resolver: yupResolver(reminderFormSchema),
    defaultValues: toReminderFormValues({ ...defaults, ...reminder }, clock.now(), timeZone),
  });

  function closeReminderScreens(): void {
    const isAboveHistory = navigation.getState()?.routes.at(-2)?.name === 'ReminderHistory';
    form.reset();
    navigation.dispatch(StackActions.pop(isAboveHistory ? 2 : 1));
  }

  return (
    <FormScreen
      form={form}
      title={reminder ? 'Edit reminder' : 'New reminder'}
      onSubmit={saveReminder}
    >
      <ReminderFields control={form.control} reminderId={reminder?.id} />
      {reminder && (
        <Section color="outline">
          <FormSwitchRow
            control={form.control}
            name="paused"
            icon="pause-circle-outline"
            title="Paused"
            subtitle="Nothing is due until you resume it."
          />
          <DeleteReminderRow reminder={reminder} onDeleted={closeReminderScreens} />
        </Section>
      )}
    </FormScreen>
  );
}
