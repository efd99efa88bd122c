import { groupBy, partition, sortBy } from 'es-toolkit';

import type { Rabbit, ReminderEvent } from '@/lib/api/types';
import { type DueItem, listDueItems } from '@/lib/reminders/due-items';
import { isResolvingEvent } from '@/lib/reminders/open-occurrences';
import type { ReminderState } from '@/lib/reminders/reminder-state';
import type { LocalRecord } from '@/lib/sync/types';
import type { TimeRange } from '@/lib/time/calendar';

export interface ResolvedItem {
  state: ReminderState;
  status: 'completed' | 'skipped';
  dueAt: number;
  /** The events whose action is `status`, the earliest first. Several members can write one. */
  events: LocalRecord<ReminderEvent>[];
}

export type AgendaItem = DueItem | ResolvedItem;

export interface AgendaGroup {
  key: string;
  rabbits: Rabbit[];
  /** Ordered by `dueAt`, so that a row keeps its position when it is completed. */
  items: AgendaItem[];
}

export interface Agenda {
  /** Whether any rabbit that is not archived has a reminder, on any day. */
  hasReminders: boolean;
  groups: AgendaGroup[];
  snoozed: DueItem[];
  /** The items that count toward the day's progress, ordered by `dueAt`. */
  progressItems: AgendaItem[];
}

export function isResolvedItem(item: AgendaItem): item is ResolvedItem {
  return item.status === 'completed' || item.status === 'skipped';
}

export function getItemKey({ state, dueAt }: Pick<AgendaItem, 'state' | 'dueAt'>): string {
  return `${state.reminder.id}:${dueAt}`;
}

function listResolvedItems(state: ReminderState, day: TimeRange): ResolvedItem[] {
  const isInDay = (instant: string): boolean =>
    Date.parse(instant) >= day.from && Date.parse(instant) < day.to;
  const dayEvents = state.events.filter(
    (event) => isResolvingEvent(event) && (isInDay(event.at) || isInDay(event.dueAt)),
  );
  const sortedEvents = sortBy(dayEvents, [(event) => Date.parse(event.at)]);
  const eventsByDueAt = groupBy(sortedEvents, (event) => Date.parse(event.dueAt));
  return Object.entries(eventsByDueAt).map(([dueAt, events]) => {
    const status = events.some((event) => event.action === 'completed') ? 'completed' : 'skipped';
    return {
      state,
      status,
      dueAt: Number(dueAt),
      events: events.filter((event) => event.action === status),
    };
  });
}

function getGroupKey(rabbits: readonly Rabbit[]): string {
  return rabbits.map((rabbit) => rabbit.id).join();
}

/** Gives each rabbit a group, and each set of rabbits that shares a reminder. Empty groups go last. */
function groupByRabbits(items: readonly AgendaItem[], rabbits: readonly Rabbit[]): AgendaGroup[] {
  const groups = new Map<string, AgendaGroup>(
    rabbits.map((rabbit) => [rabbit.id, { key: rabbit.id, rabbits: [rabbit], items: [] }]),
  );
  for (const item of items) {
    const key = getGroupKey(item.state.rabbits);
    const group = groups.get(key) ?? { key, rabbits: item.state.rabbits, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return partition([...groups.values()], (group) => group.items.length > 0).flat();
}

interface AgendaInput {
  states: readonly ReminderState[];
  /** The rabbits that are not archived. */
  rabbits: readonly Rabbit[];
  /** The household's calendar day that contains `now`. */
  day: TimeRange;
  now: number;
}

export function buildAgenda({ states, rabbits, day, now }: AgendaInput): Agenda {
  const dueItems = states.flatMap((state) => listDueItems(state, now, { to: day.to }));
  const resolvedItems = states.flatMap((state) => listResolvedItems(state, day));
  const [snoozed, listed] = partition(dueItems, (item) => item.status === 'snoozed');
  const items = sortBy(
    [...listed, ...resolvedItems],
    ['dueAt', (item) => item.state.reminder.title, getItemKey],
  ).filter((item) => item.state.rabbits.length > 0);
  const progressItems = [
    ...items.filter((item) => item.status !== 'skipped'),
    ...snoozed.filter((item) => item.remindAt < day.to),
  ];
  return {
    hasReminders: states.some((state) => state.rabbits.length > 0),
    groups: groupByRabbits(items, rabbits),
    snoozed: sortBy(snoozed, ['remindAt']),
    progressItems: sortBy(progressItems, ['dueAt']),
  };
}
