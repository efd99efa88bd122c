import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DueCaption } from '@/components/reminders/DueCaption';
import { OUTCOME_ICONS } from '@/components/reminders/status-styles';
import { UndoButton } from '@/components/reminders/UndoButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_CATEGORIES } from '@/constants/reminder-categories';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { joinDetails } from '@/lib/format/text';
import type { ResolvedItem } from '@/lib/reminders/agenda';
import {
  describeOccurrence,
  describeTime,
  type ReminderTextContext,
} from '@/lib/reminders/due-text';
import { describeEvent } from '@/lib/reminders/event-text';
import { getLocalDay } from '@/lib/reminders/schedule';

interface ResolvedRowProps {
  item: ResolvedItem;
  textContext: ReminderTextContext;
}

/** The inert status icon takes the position of Complete, so that a double tap cannot press Undo. */
export function ResolvedRow({ item, textContext }: ResolvedRowProps): ReactElement {
  const { reminder, schedule } = item.state;
  const { navigate } = useNavigation();
  const isDueToday = getLocalDay(schedule, item.dueAt) === getLocalDay(schedule, textContext.now);
  return (
    <ListRow
      icon={REMINDER_CATEGORIES[reminder.category].icon}
      title={reminder.title}
      titleColor="onSurfaceVariant"
      subtitle={
        <>
          {item.events.map((event) => (
            <DueCaption key={event.id}>
              {joinDetails([describeEvent(event, textContext), event.isPending && 'Pending'])}
            </DueCaption>
          ))}
          {!isDueToday && (
            <DueCaption>{`Scheduled for ${describeTime(item.dueAt, textContext)}`}</DueCaption>
          )}
        </>
      }
      actions={
        <>
          <UndoButton
            events={item.events}
            occurrenceLabel={describeOccurrence(item, textContext)}
          />
          <IconCircle {...OUTCOME_ICONS[item.status]} size={MIN_TOUCH_TARGET} />
        </>
      }
      onPress={() => navigate('ReminderHistory', { reminderId: reminder.id })}
    />
  );
}
