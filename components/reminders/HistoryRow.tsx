import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompleteButton } from '@/components/reminders/CompleteButton';
import { DueCaption } from '@/components/reminders/DueCaption';
import { OUTCOME_ICONS } from '@/components/reminders/status-styles';
import { UndoButton } from '@/components/reminders/UndoButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SECTION_EDGE_WIDTH } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { usePermissions } from '@/hooks/usePermissions';
import { joinDetails } from '@/lib/format/text';
import { describeCourseProgress } from '@/lib/reminders/course';
import {
  describeOccurrence,
  formatRabbitNames,
  type ReminderTextContext,
} from '@/lib/reminders/due-text';
import { describeHistoryEvent } from '@/lib/reminders/event-text';
import type { HistoryEntry } from '@/lib/reminders/history';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** False in the history of one reminder, whose screen already names it. */
  showsReminder: boolean;
  textContext: ReminderTextContext;
}

export function HistoryRow({ entry, showsReminder, textContext }: HistoryRowProps): ReactElement {
  const { state, dueAt, event } = entry;
  const { colors } = useAppTheme();
  const canComplete = usePermissions().canCreate('reminderEvents');
  const { icon, color } = OUTCOME_ICONS[event?.action ?? 'missed'];
  const dueText = joinDetails([
    textContext.formatter.formatTime(dueAt),
    describeCourseProgress(state, dueAt),
  ]);
  const occurrenceLabel = describeOccurrence(entry, textContext);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors[color] }]}>
      <ListRow
        leading={<IconCircle icon={icon} color={color} size={36} />}
        title={showsReminder ? state.reminder.title : dueText}
        subtitle={
          <>
            {showsReminder && (
              <DueCaption numberOfLines={2}>
                {joinDetails([dueText, formatRabbitNames(state.rabbits)])}
              </DueCaption>
            )}
            {event ? (
              <DueCaption>
                {joinDetails([
                  describeHistoryEvent(event, textContext),
                  event.isPending && 'Pending',
                ])}
              </DueCaption>
            ) : (
              <DueCaption status="late">Missed</DueCaption>
            )}
          </>
        }
        actions={
          event ? (
            <UndoButton events={[event]} occurrenceLabel={occurrenceLabel} />
          ) : (
            canComplete && (
              <CompleteButton
                key={entry.key}
                state={state}
                dueAt={dueAt}
                occurrenceLabel={occurrenceLabel}
              />
            )
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderLeftWidth: SECTION_EDGE_WIDTH } });
