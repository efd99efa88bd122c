import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { ReminderEvent } from '@/lib/api/types';
import type { DueItem } from '@/lib/reminders/due-items';
import type { ReminderState } from '@/lib/reminders/reminder-state';

export interface OccurrenceActions {
  /** Completes the occurrence, after asking which one or warning of a double dose if necessary. */
  requestCompletion(state: ReminderState, dueAt: number): Promise<void>;
  openSnoozeSheet(item: DueItem): void;
  undo(event: ReminderEvent): Promise<void>;
}

export const OccurrenceActionsContext = createContext<OccurrenceActions | null>(null);

export function useOccurrenceActions(): OccurrenceActions {
  return useRequiredContext(OccurrenceActionsContext, 'OccurrenceActionsContext');
}
