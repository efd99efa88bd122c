import { DAY_MS, HOUR_MS } from '@/constants/durations';
import type { Ledger, LedgerEntry } from '@/dev/simulation/ledger';
import type { Environment, SimulatedDevice } from '@/dev/simulation/simulated-device';
import type { CreateBodies, WritableCollection } from '@/lib/api/collections';
import type { LogEntry, Rabbit, Reminder, ReminderEvent } from '@/lib/api/types';
import type { LocalRecord, SyncEngine } from '@/lib/sync/types';
import { isRecordWrite } from '@/lib/sync/write-queue';
import { toIsoString } from '@/lib/time/calendar';

export const SIMULATED_COLLECTIONS = ['rabbits', 'logs', 'reminders', 'reminderEvents'] as const;
export type SimulatedCollection = (typeof SIMULATED_COLLECTIONS)[number];

export interface ActionContext extends Environment {
  householdId: string;
  device: SimulatedDevice;
  /** The engine that was running when the action began. */
  engine: SyncEngine;
  ledger: Ledger;
  generateId(): string;
}

export function listLocalRecords(
  engine: SyncEngine,
  householdId: string,
  collection: SimulatedCollection,
): Promise<LocalRecord<Rabbit | LogEntry | Reminder | ReminderEvent>[]> {
  if (collection === 'logs') return engine.listLogs(householdId);
  if (collection === 'reminderEvents') return engine.listReminderEvents(householdId);
  return engine.listRecords(householdId, collection);
}

function recordWrite(
  { ledger, device, backend }: ActionContext,
  entry: Omit<LedgerEntry, 'device' | 'madeAt'>,
  write: Promise<unknown>,
): Promise<void> {
  return ledger.recordWrite({ ...entry, device, madeAt: backend.getTime() }, write);
}

function createRecord<Name extends WritableCollection>(
  context: ActionContext,
  collection: Name,
  fields: CreateBodies[Name],
  parentIds?: string[],
): Promise<void> {
  const write = context.engine.createRecord(context.householdId, collection, fields);
  return recordWrite(context, { kind: 'create', recordId: fields.id, parentIds }, write);
}

async function drawParentId(
  { engine, householdId, random }: ActionContext,
  collection: 'rabbits' | 'reminders',
): Promise<string | undefined> {
  return random.drawItem(await engine.listRecords(householdId, collection))?.id;
}

/** Whole days make two devices complete the same occurrence often. */
function drawRecentDay({ backend, random }: ActionContext): number {
  return (Math.floor(backend.getTime() / DAY_MS) - random.drawInteger(0, 5)) * DAY_MS;
}

export function createRabbit(context: ActionContext): Promise<void> {
  return createRecord(context, 'rabbits', { id: context.generateId(), name: 'Clover' });
}

export async function createLog(context: ActionContext): Promise<void> {
  const rabbitId = await drawParentId(context, 'rabbits');
  if (!rabbitId) return;
  const details = context.random.drawItem([
    { type: 'hay', data: { level: 'refilled' } },
    { type: 'weight', data: { weightGrams: 1750 } },
    { type: 'feeding', data: { appetite: 'none' } },
  ]);
  const at = toIsoString(context.backend.getTime() - context.random.drawInteger(0, 2 * DAY_MS));
  await createRecord(context, 'logs', { id: context.generateId(), rabbitId, at, ...details }, [
    rabbitId,
  ]);
}

export async function createReminder(context: ActionContext): Promise<void> {
  const rabbits = await context.engine.listRecords(context.householdId, 'rabbits');
  const rabbitIds = rabbits.filter(() => context.random.drawBoolean(0.5)).map(({ id }) => id);
  if (rabbitIds.length === 0) return;
  const schedule = {
    startAt: toIsoString(drawRecentDay(context)),
    repeat: { kind: 'daily' },
  } as const;
  await createRecord(
    context,
    'reminders',
    {
      id: context.generateId(),
      rabbitIds,
      title: 'Meloxicam',
      category: 'medication',
      ...schedule,
    },
    rabbitIds,
  );
}

export async function createReminderEvent(context: ActionContext): Promise<void> {
  const reminderId = await drawParentId(context, 'reminders');
  if (!reminderId) return;
  const now = context.backend.getTime();
  const details = context.random.drawItem([
    { action: 'completed' },
    { action: 'skipped' },
    { action: 'snoozed', snoozeUntil: toIsoString(now + HOUR_MS) },
  ]);
  const times = { dueAt: toIsoString(drawRecentDay(context)), at: toIsoString(now) };
  await createRecord(
    context,
    'reminderEvents',
    { id: context.generateId(), reminderId, ...times, ...details },
    [reminderId],
  );
}

export async function editRecord(context: ActionContext): Promise<void> {
  const { engine, householdId, random } = context;
  const collection = random.drawItem(['rabbits', 'logs', 'logs', 'reminders']);
  const record = random.drawItem(await listLocalRecords(engine, householdId, collection));
  if (!record || !('notes' in record)) return;
  const notes = `Edit ${context.ledger.entries.length}`;
  await recordWrite(
    context,
    { kind: 'update', recordId: record.id, notes },
    engine.updateRecord(householdId, collection, record, { notes }),
  );
}

export async function deleteRecord(context: ActionContext): Promise<void> {
  const { engine, householdId, random } = context;
  const collection = random.drawItem(SIMULATED_COLLECTIONS);
  const record = random.drawItem(await listLocalRecords(engine, householdId, collection));
  if (record)
    await recordWrite(
      context,
      { kind: 'delete', recordId: record.id },
      engine.deleteRecord(householdId, collection, record),
    );
}

export async function retryRejectedWrite(context: ActionContext): Promise<void> {
  const rejectedWrite = context.random.drawItem(context.engine.store.getState().rejectedWrites);
  if (!rejectedWrite || !isRecordWrite(rejectedWrite.write)) return;
  const { kind, record, body } = rejectedWrite.write;
  const entry = { kind, recordId: record.id, notes: body.notes as string | undefined };
  await recordWrite(context, entry, context.engine.retryRejectedWrite(rejectedWrite.id));
}
