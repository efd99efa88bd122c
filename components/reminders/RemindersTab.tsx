import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { NoRemindersState } from '@/components/reminders/NoRemindersState';
import { ReminderLinks } from '@/components/reminders/ReminderLinks';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useReminderTextContext } from '@/hooks/reminders/useReminderTextContext';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import type { Rabbit } from '@/lib/api/types';
import { computeNextDueAt } from '@/lib/reminders/open-occurrences';
import { filterByRabbit, getActivity, type ReminderState } from '@/lib/reminders/reminder-state';

const SECTIONS = [
  { activity: 'active', title: 'Scheduled', icon: 'alarm', color: 'today' },
  { activity: 'paused', title: 'Paused', icon: 'pause-circle', color: 'onSurfaceVariant' },
  { activity: 'finished', title: 'Finished', icon: 'checkmark-done', color: 'primary' },
] as const;

export function RemindersTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const query = useReminderStates();
  return (
    <QueryState query={query}>
      {(states) => <RabbitReminders rabbit={rabbit} states={filterByRabbit(states, rabbit.id)} />}
    </QueryState>
  );
}

interface RabbitRemindersProps {
  rabbit: Rabbit;
  states: ReminderState[];
}

function RabbitReminders({ rabbit, states }: RabbitRemindersProps): ReactElement {
  const { id: rabbitId, name, archived } = rabbit;
  const { navigate } = useNavigation();
  const { syncEngine } = useServices();
  const canAdd = usePermissions().canCreate('reminders') && !archived;
  const textContext = useReminderTextContext();
  if (states.length === 0) {
    return (
      <ScreenScrollView>
        {archived ? (
          <EmptyState illustration="reminders" message={`${name} has no reminders.`} />
        ) : (
          <NoRemindersState rabbitId={rabbitId} />
        )}
      </ScreenScrollView>
    );
  }

  const sortedStates = sortBy(states, [(state) => computeNextDueAt(state) ?? Infinity]);
  return (
    <>
      <ScreenScrollView hasFloatingButton={canAdd} onRefresh={syncEngine.syncAll}>
        {SECTIONS.map(({ activity, ...sectionProps }) => {
          const sectionStates = sortedStates.filter((state) => getActivity(state) === activity);
          return (
            sectionStates.length > 0 && (
              <Section key={activity} {...sectionProps} aria-label={sectionProps.title}>
                {sectionStates.map((state) => (
                  <ReminderRow key={state.reminder.id} state={state} textContext={textContext} />
                ))}
              </Section>
            )
          );
        })}
        {!archived && <ReminderLinks rabbitId={rabbitId} />}
      </ScreenScrollView>
      {canAdd && (
        <FloatingButton
          label="Add reminder"
          onPress={() => navigate('ReminderForm', { defaults: { rabbitIds: [rabbitId] } })}
        />
      )}
    </>
  );
}
