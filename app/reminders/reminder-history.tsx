import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { HistoryList } from '@/components/reminders/HistoryList';
import { OccurrenceActionsProvider } from '@/components/reminders/OccurrenceActionsProvider';
import { ReminderSummary } from '@/components/reminders/ReminderSummary';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { usePermissions } from '@/hooks/usePermissions';

export function ReminderHistoryScreen({ route }: ScreenProps<'ReminderHistory'>): ReactElement {
  const reminderId = route.params?.reminderId;
  return (
    <OccurrenceActionsProvider>
      {reminderId ? (
        <ReminderDetail reminderId={reminderId} />
      ) : (
        <Screen isScrollable={false} header={<StackHeader title="Reminder history" />}>
          <HistoryList />
        </Screen>
      )}
    </OccurrenceActionsProvider>
  );
}

function ReminderDetail({ reminderId }: { reminderId: string }): ReactElement {
  const { navigate } = useNavigation();
  const { canModify } = usePermissions();
  const query = useReminderStates();
  const state = query.data?.find(({ reminder }) => reminder.id === reminderId);
  if (!state) return <MissingRecordScreen title="Reminder" query={query} />;

  const editButton = canModify('reminders', state.reminder) && (
    <IconButton
      icon="create-outline"
      color="onSurface"
      label="Edit reminder"
      onPress={() => navigate('ReminderForm', { reminderId })}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={state.reminder.title} accessory={editButton} />}
    >
      <HistoryList reminderId={reminderId} header={<ReminderSummary state={state} />} />
    </Screen>
  );
}
