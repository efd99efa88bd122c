import type { ReactElement } from 'react';

import { NextDueSection } from '@/components/reminders/NextDueSection';
import { PauseButton } from '@/components/reminders/PauseButton';
import { Badge } from '@/components/ui/Badge';
import { FieldRow } from '@/components/ui/FieldRow';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Section } from '@/components/ui/Section';
import { VetRecordLink } from '@/components/vet-records/VetRecordLink';
import { REMINDER_CATEGORIES } from '@/constants/reminder-categories';
import { useNextDueItem } from '@/hooks/reminders/useNextDueItem';
import { useReminderTextContext } from '@/hooks/reminders/useReminderTextContext';
import { usePermissions } from '@/hooks/usePermissions';
import { formatRabbitNames } from '@/lib/reminders/due-text';
import { getActivity, type ReminderState } from '@/lib/reminders/reminder-state';
import { describeRepeat } from '@/lib/reminders/repeat-text';

const ACTIVITY_BADGES = {
  active: null,
  paused: <Badge tone="warning" icon="pause" label="Paused" />,
  finished: <Badge tone="primary" icon="checkmark-done" label="Finished" />,
};

export function ReminderSummary({ state }: { state: ReminderState }): ReactElement {
  const { reminder } = state;
  const { canModify } = usePermissions();
  const textContext = useReminderTextContext();
  const { label, icon } = REMINDER_CATEGORIES[reminder.category];
  const item = useNextDueItem(state, textContext.now);
  const activity = getActivity(state);

  return (
    <>
      <Section
        isPadded
        title={label}
        icon={icon}
        color="today"
        accessory={ACTIVITY_BADGES[activity]}
      >
        <LabeledValue
          label="Schedule"
          value={describeRepeat(state.schedule, textContext.formatter)}
        />
        <FieldRow>
          <LabeledValue
            label="For"
            value={formatRabbitNames(state.rabbits) || 'An archived rabbit'}
          />
          <LabeledValue
            label="Assigned to"
            value={reminder.assigneeId ? textContext.getMemberName(reminder.assigneeId) : 'Anyone'}
          />
        </FieldRow>
        {reminder.notes !== null && <LabeledValue label="Notes" value={reminder.notes} />}
        {activity !== 'finished' && canModify('reminders', reminder) && (
          <PauseButton reminder={reminder} />
        )}
        {reminder.isPending && <PendingMarker />}
      </Section>
      {item && <NextDueSection item={item} textContext={textContext} />}
      <VetRecordLink vetRecordId={reminder.vetRecordId} />
    </>
  );
}
