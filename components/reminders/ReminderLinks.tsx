import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/usePermissions';

/** With `rabbitId`, omits "Add reminder", which that rabbit's tab shows as a floating button. */
export function ReminderLinks({ rabbitId }: { rabbitId?: string }): ReactElement {
  const { navigate } = useNavigation();
  const canAdd = usePermissions().canCreate('reminders');
  return (
    <Section color="outline">
      {canAdd && !rabbitId && (
        <ListRow
          icon="add-circle-outline"
          iconColor="primary"
          title="Add reminder"
          onPress={() => navigate('ReminderForm')}
        />
      )}
      {canAdd && (
        <ListRow
          icon="list-outline"
          iconColor="primary"
          title="Set up a routine"
          onPress={() => navigate('Routines', { rabbitId })}
        />
      )}
      <ListRow
        icon="time-outline"
        iconColor="primary"
        title="Reminder history"
        onPress={() => navigate('ReminderHistory')}
      />
    </Section>
  );
}
