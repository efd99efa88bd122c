import type { ReactElement } from 'react';

import { NoRabbitsState } from '@/components/rabbits/NoRabbitsState';
import { NoRemindersState } from '@/components/reminders/NoRemindersState';
import { ReminderLinks } from '@/components/reminders/ReminderLinks';
import { DueRow } from '@/components/today/DueRow';
import { Section } from '@/components/ui/Section';
import { type Agenda, getItemKey } from '@/lib/reminders/agenda';
import type { ReminderTextContext } from '@/lib/reminders/due-text';

interface AgendaFooterProps {
  agenda: Agenda;
  textContext: ReminderTextContext;
}

/** Everything below the rabbits' groups: an empty state, or the snoozed rows and the links. */
export function AgendaFooter({ agenda, textContext }: AgendaFooterProps): ReactElement {
  if (agenda.groups.length === 0) return <NoRabbitsState />;
  if (!agenda.hasReminders) return <NoRemindersState isCompact />;
  return (
    <>
      {agenda.snoozed.length > 0 && (
        <Section title="Snoozed" icon="alarm" color="today" aria-label="Snoozed">
          {agenda.snoozed.map((item) => (
            <DueRow key={getItemKey(item)} item={item} textContext={textContext} />
          ))}
        </Section>
      )}
      <ReminderLinks />
    </>
  );
}
