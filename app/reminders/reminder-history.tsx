import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HistoryList } from '@/components/reminders/HistoryList';
import { OccurrenceActionsProvider } from '@/components/reminders/OccurrenceActionsProvider';
import { ReminderSummary } from '@/components/reminders/ReminderSummary';
import { IconButton } from '@/components/ui/IconButton';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import type { Reminder } from '@/lib/api/types';

export function ReminderHistoryScreen({ route }: ScreenProps<'ReminderHistory'>): ReactElement {
  const reminderId = route.params?.reminderId;
  const remindersQuery = useRecords('reminders');
  return (
    <OccurrenceActionsProvider>
      {reminderId ? (
        <RecordLoader query={remindersQuery} recordId={reminderId} title="Reminder">
          {(reminder) => <ReminderDetail reminder={reminder} />}
        </RecordLoader>
      ) : (
        <Screen isScrollable={false} header={<StackHeader title="Reminder history" />}>
          <HistoryList />
        </Screen>
      )}
    </OccurrenceActionsProvider>
  );
}

function ReminderDetail({ reminder }: { reminder: Reminder }): ReactElement {
  const { navigate } = useNavigation();
  const { canModify } = usePermissions();
  const state = useReminderStates().data?.find(
    (candidate) => candidate.reminder.id === reminder.id,
  );
  const editButton = canModify('reminders', reminder) && (
    <IconButton
      icon="create-outline"
      color="onSurface"
      label="Edit reminder"
      onPress={() => navigate('ReminderForm', { reminderId: reminder.id })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={reminder.title} accessory={editButton} />}
    >
      <HistoryList reminderId={reminder.id} header={state && <ReminderSummary state={state} />} />
    </Screen>
  );
}
