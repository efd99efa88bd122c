import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import { DueRow } from '@/components/today/DueRow';
import { RabbitGroupHeader, SharedGroupHeader } from '@/components/today/RabbitGroupHeader';
import { ResolvedRow } from '@/components/today/ResolvedRow';
import { Section } from '@/components/ui/Section';
import { getRabbitAccentColor } from '@/lib/rabbits/rabbit-appearance';
import {
  type AgendaGroup,
  type AgendaItem,
  getItemKey,
  isResolvedItem,
} from '@/lib/reminders/agenda';
import { formatRabbitNames, type ReminderTextContext } from '@/lib/reminders/due-text';

interface AgendaSectionProps {
  group: AgendaGroup;
  textContext: ReminderTextContext;
}

export function AgendaSection({ group, textContext }: AgendaSectionProps): ReactElement {
  const { rabbits, items } = group;
  const rabbit = rabbits.length === 1 ? rabbits[0] : undefined;
  return (
    <Section
      color={rabbit ? getRabbitAccentColor(rabbit.id) : 'primary'}
      aria-label={formatRabbitNames(rabbits)}
    >
      {rabbit ? (
        <RabbitGroupHeader rabbit={rabbit} now={textContext.now} />
      ) : (
        <SharedGroupHeader rabbits={rabbits} />
      )}
      {items.map((item) => (
        <AgendaRow key={getItemKey(item)} item={item} textContext={textContext} />
      ))}
    </Section>
  );
}

interface AgendaRowProps {
  item: AgendaItem;
  textContext: ReminderTextContext;
}

// Every event rebuilds all items, so only a deep comparison limits rendering to the changed one.
const AgendaRow = memo(function AgendaRow({ item, textContext }: AgendaRowProps): ReactElement {
  return isResolvedItem(item) ? (
    <ResolvedRow item={item} textContext={textContext} />
  ) : (
    <DueRow item={item} textContext={textContext} />
  );
}, isEqual);
