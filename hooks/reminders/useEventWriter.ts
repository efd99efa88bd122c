import { useLogFeeding } from '@/hooks/logs/useLogFeeding';
import { useReminderContext } from '@/hooks/reminders/useReminderContext';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { type ToastAction, useErrorToast, useToast } from '@/hooks/ui/useToast';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import type { ReminderEvent } from '@/lib/api/types';
import { listDoseWarnings } from '@/lib/reminders/dose-guard';
import { describeDoseWarning, DOSE_WARNING_TITLES } from '@/lib/reminders/dose-text';
import { describeOutcome, describeUndo } from '@/lib/reminders/event-text';
import {
  completeOccurrence,
  type OccurrenceKey,
  skipOccurrence,
  snoozeOccurrence,
  undoEvent,
} from '@/lib/reminders/occurrence-actions';
import { loadReminderState } from '@/lib/reminders/reminder-state';
import type { SnoozeOption } from '@/lib/reminders/snooze';

/** Each method reports its result or its error in a toast, and never rejects. */
export interface EventWriter {
  complete(occurrence: OccurrenceKey): Promise<void>;
  skip(occurrence: OccurrenceKey): Promise<void>;
  snooze(occurrence: OccurrenceKey, option: SnoozeOption): Promise<void>;
  undo(event: ReminderEvent): Promise<void>;
}

export function useEventWriter(): EventWriter {
  const context = useReminderContext();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const logFeeding = useLogFeeding();

  async function showOutcome(event: ReminderEvent | null): Promise<void> {
    if (!event) return;
    const state = await loadReminderState(context.syncEngine, context.household, event.reminderId);
    if (!state) return;
    const actions: ToastAction[] = [{ label: 'Undo', onPress: () => undoEvent(context, event) }];
    if (event.action === 'completed' && state.reminder.category === 'meal') {
      const feeding = { rabbitIds: state.rabbits.map(({ id }) => id), food: state.reminder.title };
      actions.push({ label: 'Log as fed', onPress: () => logFeeding(feeding) });
    }
    showToast({
      message: describeOutcome(event, state, { formatter, now: context.clock.now() }),
      actions,
    });
  }

  async function completeAfterWarnings(occurrence: OccurrenceKey): Promise<ReminderEvent | null> {
    const warnings = await listDoseWarnings(context, occurrence);
    const textContext = { formatter, getMemberName, now: context.clock.now() };
    if (warnings[0]) {
      const isConfirmed = await confirm({
        title: DOSE_WARNING_TITLES[warnings[0].kind],
        message: warnings.map((warning) => describeDoseWarning(warning, textContext)).join('\n\n'),
        confirmLabel: 'Record anyway',
        isDestructive: true,
      });
      if (!isConfirmed) return null;
    }
    return completeOccurrence(context, occurrence);
  }

  // A deleted event cannot be restored with its author, so only the toast undoes without asking.
  async function undoAfterConfirmation(event: ReminderEvent): Promise<void> {
    const state = await loadReminderState(context.syncEngine, context.household, event.reminderId);
    if (!state) return;
    const isConfirmed = await confirm({
      title: `Undo ${state.reminder.title}?`,
      message: describeUndo(event, state, { formatter, getMemberName, now: context.clock.now() }),
      confirmLabel: 'Undo',
      cancelLabel: 'Keep',
    });
    if (isConfirmed) await undoEvent(context, event);
  }

  return {
    complete: (occurrence) => completeAfterWarnings(occurrence).then(showOutcome).catch(showError),
    skip: (occurrence) => skipOccurrence(context, occurrence).then(showOutcome).catch(showError),
    snooze: (occurrence, option) =>
      snoozeOccurrence(context, occurrence, option).then(showOutcome).catch(showError),
    undo: (event) => undoAfterConfirmation(event).catch(showError),
  };
}
