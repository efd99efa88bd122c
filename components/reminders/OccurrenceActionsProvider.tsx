import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import {
  type CompletionChoice,
  CompletionChoiceSheet,
} from '@/components/reminders/CompletionChoiceSheet';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import { useEventWriter } from '@/hooks/reminders/useEventWriter';
import { OccurrenceActionsContext } from '@/hooks/reminders/useOccurrenceActions';
import { useServices } from '@/hooks/useServices';
import { type DueItem, listCompletionChoices } from '@/lib/reminders/due-items';
import type { ReminderState } from '@/lib/reminders/reminder-state';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Provides the actions of reminder rows, and renders the sheets that they open. */
export function OccurrenceActionsProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const { complete, undo } = useEventWriter();
  const [snoozeItem, setSnoozeItem] = useState<DueItem | null>(null);
  const [choice, setChoice] = useState<CompletionChoice | null>(null);
  // A completion can move another occurrence's button to where the second tap of a double tap lands.
  const isThrottledRef = useRef(false);

  async function requestCompletion(state: ReminderState, dueAt: number): Promise<void> {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    clock.setTimer(() => {
      isThrottledRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);

    const dueTimes = listCompletionChoices(state, dueAt, clock.now());
    if (dueTimes.length > 1) setChoice({ state, dueTimes });
    else await complete({ reminderId: state.reminder.id, dueAt });
  }

  return (
    <OccurrenceActionsContext value={{ requestCompletion, openSnoozeSheet: setSnoozeItem, undo }}>
      {children}
      {snoozeItem && <SnoozeSheet item={snoozeItem} onClose={() => setSnoozeItem(null)} />}
      {choice && <CompletionChoiceSheet {...choice} onClose={() => setChoice(null)} />}
    </OccurrenceActionsContext>
  );
}
