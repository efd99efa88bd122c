import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/lib/format/text';
import { type ReminderFormValues, toReminderFields } from '@/lib/reminders/reminder-form';
import { isValidSchedule } from '@/lib/reminders/schedule-form';
import { previewSchedule } from '@/lib/reminders/schedule-preview';

interface SchedulePreviewProps {
  control: Control<ReminderFormValues>;
  reminderId: string | undefined;
}

/** Renders nothing while the schedule fields are invalid. */
export function SchedulePreview({ control, reminderId }: SchedulePreviewProps): ReactNode {
  const values = useWatch({ control }) as ReminderFormValues;
  const state = useReminderStates().data?.find(({ reminder }) => reminder.id === reminderId);
  const { timeZone } = useFormatter();
  const now = useNow();
  if (!isValidSchedule(values)) return null;

  const fields = toReminderFields(values, timeZone, state?.reminder);
  const { dueTimes, occurrenceCount } = previewSchedule(fields, state, now, timeZone);
  const unit = values.category === 'medication' ? 'dose' : 'time';
  return (
    <Section
      isPadded
      title="Next due"
      icon="alarm"
      aria-label="Next due"
      accessory={occurrenceCount !== null && `${formatCount(occurrenceCount, unit)} in all`}
    >
      <View style={styles.list}>
        {dueTimes.map((dueAt) => (
          <DueTime key={dueAt} dueAt={dueAt} now={now} />
        ))}
        {dueTimes.length === 0 && (
          <Text color="onSurfaceVariant">
            {values.paused
              ? 'Nothing is due while this reminder is paused.'
              : 'Nothing more is due with these dates.'}
          </Text>
        )}
      </View>
    </Section>
  );
}

function DueTime({ dueAt, now }: { dueAt: number; now: number }): ReactElement {
  const { formatRelativeDateTime } = useFormatter();
  return (
    <View style={styles.dueTime}>
      <Text>{formatRelativeDateTime(dueAt, now)}</Text>
      {dueAt <= now && <Badge tone="warning" label="Already due" />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  dueTime: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
