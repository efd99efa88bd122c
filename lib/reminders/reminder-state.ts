import { groupBy, maxBy } from 'es-toolkit';

import type { HouseholdSummary, Rabbit, Reminder, ReminderEvent } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/format/search';
import {
  applyEvents,
  computeNextDueAt,
  type ScheduleState,
} from '@/lib/reminders/open-occurrences';
import { parseSchedule } from '@/lib/reminders/schedule';
import type { LocalRecord, RecordReader } from '@/lib/sync/types';

export type HouseholdScope = Pick<HouseholdSummary, 'id' | 'timeZone'>;

/** A reminder with everything that determines when it is due. Queued writes are included. */
export interface ReminderState extends ScheduleState {
  reminder: LocalRecord<Reminder>;
  /** Its rabbits that are not archived. With none, `schedule.isPaused` is true. */
  rabbits: Rabbit[];
  /** Its events among `listScheduleEvents`, which is not its whole history. */
  events: LocalRecord<ReminderEvent>[];
  /** The other reminders that give the same medicine to one of its rabbits. */
  sameMedicineStates: Omit<ReminderState, 'sameMedicineStates'>[];
}

export interface ReminderRecords {
  reminders: readonly LocalRecord<Reminder>[];
  rabbits: readonly Rabbit[];
  events: readonly LocalRecord<ReminderEvent>[];
}

function isSameMedicine(first: Reminder, second: Reminder): boolean {
  if (first.category !== 'medication' || second.category !== 'medication') return false;
  if (!first.rabbitIds.some((id) => second.rabbitIds.includes(id))) return false;
  const isSamePrescription =
    first.medicationId !== null && first.medicationId === second.medicationId;
  return (
    isSamePrescription || normalizeSearchText(first.title) === normalizeSearchText(second.title)
  );
}

export function buildReminderStates(records: ReminderRecords, timeZone: string): ReminderState[] {
  const eventsByReminderId = groupBy(records.events, (event) => event.reminderId);
  const activeRabbits = records.rabbits.filter((rabbit) => !rabbit.archived);
  const states = records.reminders.map((reminder) => {
    const rabbits = activeRabbits.filter((rabbit) => reminder.rabbitIds.includes(rabbit.id));
    const events = eventsByReminderId[reminder.id] ?? [];
    const paused = reminder.paused || rabbits.length === 0;
    const schedule = parseSchedule({ ...reminder, paused }, timeZone);
    return { ...applyEvents(schedule, events), reminder, rabbits, events };
  });
  return states.map((state) => ({
    ...state,
    sameMedicineStates: states.filter(
      (other) => other !== state && isSameMedicine(state.reminder, other.reminder),
    ),
  }));
}

export async function loadReminderStates(
  reader: RecordReader,
  household: HouseholdScope,
): Promise<ReminderState[]> {
  const [reminders, rabbits, events] = await Promise.all([
    reader.listRecords(household.id, 'reminders'),
    reader.listRecords(household.id, 'rabbits'),
    reader.listScheduleEvents(household.id),
  ]);
  return buildReminderStates({ reminders, rabbits, events }, household.timeZone);
}

export async function loadReminderState(
  reader: RecordReader,
  household: HouseholdScope,
  reminderId: string,
): Promise<ReminderState | undefined> {
  const states = await loadReminderStates(reader, household);
  return states.find((state) => state.reminder.id === reminderId);
}

export function filterByRabbit(
  states: readonly ReminderState[],
  rabbitId: string,
): ReminderState[] {
  return states.filter((state) => state.reminder.rabbitIds.includes(rabbitId));
}

/** Returns the reminder's own completion that has the latest `at`. */
export function findLastCompletion({ events }: ReminderState): ReminderEvent | undefined {
  const completions = events.filter((event) => event.action === 'completed');
  return maxBy(completions, (event) => Date.parse(event.at));
}

export function getActivity(state: ScheduleState): 'active' | 'paused' | 'finished' {
  if (state.schedule.isPaused) return 'paused';
  return computeNextDueAt(state) === null ? 'finished' : 'active';
}
