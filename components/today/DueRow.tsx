import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DueActions } from '@/components/reminders/DueActions';
import { DueCaption } from '@/components/reminders/DueCaption';
import { DUE_STATUS_COLORS } from '@/components/reminders/status-styles';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_CATEGORIES } from '@/constants/reminder-categories';
import { usePermissions } from '@/hooks/usePermissions';
import { joinDetails } from '@/lib/format/text';
import { describeCourseProgress } from '@/lib/reminders/course';
import { describeLastDose } from '@/lib/reminders/dose-text';
import { type DueItem, followsOpenOccurrence } from '@/lib/reminders/due-items';
import {
  describeDueStatus,
  formatRabbitNames,
  type ReminderTextContext,
} from '@/lib/reminders/due-text';

interface DueRowProps {
  item: DueItem;
  textContext: ReminderTextContext;
}

export function DueRow({ item, textContext }: DueRowProps): ReactElement {
  const { reminder } = item.state;
  const { navigate } = useNavigation();
  const canAct = usePermissions().canCreate('reminderEvents');
  return (
    <ListRow
      icon={REMINDER_CATEGORIES[reminder.category].icon}
      iconColor={DUE_STATUS_COLORS[item.status]}
      title={reminder.title}
      subtitle={<DueDetails item={item} textContext={textContext} />}
      actions={canAct && <DueActions item={item} textContext={textContext} />}
      onPress={() => navigate('ReminderHistory', { reminderId: reminder.id })}
    />
  );
}

function DueDetails({ item, textContext }: DueRowProps): ReactElement {
  const { state, dueAt, status } = item;
  const { reminder } = state;
  const isPending =
    reminder.isPending ||
    state.events.some((event) => event.isPending && Date.parse(event.dueAt) === dueAt);
  const statusText = joinDetails([
    describeDueStatus(item, textContext),
    // A snoozed row is not listed under its rabbits.
    status === 'snoozed' && formatRabbitNames(state.rabbits),
    reminder.assigneeId && textContext.getMemberName(reminder.assigneeId),
    isPending && 'Pending',
  ]);
  const lastDoseText = describeLastDose(state, textContext);

  return (
    <>
      <DueCaption status={status}>{statusText}</DueCaption>
      <DueCaption numberOfLines={2}>
        {joinDetails([describeCourseProgress(state, dueAt), reminder.notes])}
      </DueCaption>
      {lastDoseText !== null && !followsOpenOccurrence(item, textContext.now) && (
        <DueCaption>{lastDoseText}</DueCaption>
      )}
    </>
  );
}
