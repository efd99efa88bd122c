import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DueCaption } from '@/components/reminders/DueCaption';
import { DUE_STATUS_COLORS } from '@/components/reminders/status-styles';
import { ListRow } from '@/components/ui/ListRow';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { REMINDER_CATEGORIES } from '@/constants/reminder-categories';
import { useNextDueItem } from '@/hooks/reminders/useNextDueItem';
import { joinDetails } from '@/lib/format/text';
import { describeCourseProgress } from '@/lib/reminders/course';
import { describeDueStatus, type ReminderTextContext } from '@/lib/reminders/due-text';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';

interface ReminderRowProps {
  state: ReminderState;
  textContext: ReminderTextContext;
}

export function ReminderRow({ state, textContext }: ReminderRowProps): ReactElement {
  const { reminder, rabbits, schedule } = state;
  const { navigate } = useNavigation();
  const item = useNextDueItem(state, textContext.now);
  const summary = joinDetails([
    describeRepeat(schedule, textContext.formatter),
    rabbits.length > 1 && `${rabbits.length} rabbits`,
    reminder.assigneeId && textContext.getMemberName(reminder.assigneeId),
  ]);

  return (
    <ListRow
      icon={REMINDER_CATEGORIES[reminder.category].icon}
      iconColor={item && DUE_STATUS_COLORS[item.status]}
      title={reminder.title}
      subtitle={
        <>
          <DueCaption>{summary}</DueCaption>
          {item && (
            <DueCaption status={item.status}>
              {joinDetails([
                describeDueStatus(item, textContext),
                describeCourseProgress(state, item.dueAt),
              ])}
            </DueCaption>
          )}
        </>
      }
      trailing={reminder.isPending ? <PendingMarker /> : undefined}
      onPress={() => navigate('ReminderHistory', { reminderId: reminder.id })}
    />
  );
}
