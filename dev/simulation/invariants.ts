import assert from 'node:assert/strict';

import { SECOND_MS } from '@/constants/durations';
import { TIMEOUT_MS } from '@/dev/simulation/faulty-network';
import type { Ledger, LedgerEntry } from '@/dev/simulation/ledger';
import { selectLatestLogs } from '@/dev/simulation/reference-queries';
import { listLocalRecords, SIMULATED_COLLECTIONS } from '@/dev/simulation/user-actions';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import type { ApiClient } from '@/lib/api/api-client';
import type { SyncPage } from '@/lib/api/types';
import type { AnyRecord } from '@/lib/cache/entries';
import type { RejectedWrite, SyncEngine } from '@/lib/sync/types';
import { isRecordWrite } from '@/lib/sync/write-queue';

// A device measures the server's clock with an error of at most one round trip plus its tolerance.
const MAX_CLOCK_ERROR_MS = TIMEOUT_MS + 2 * SECOND_MS;

export type ServerRecords = Map<string, AnyRecord>;

export async function downloadServerRecords(
  apiClient: ApiClient,
  householdId: string,
): Promise<ServerRecords> {
  const records: ServerRecords = new Map();
  let page: SyncPage | undefined;
  do {
    page = await apiClient.getSyncPage(householdId, page?.cursor ?? null);
    for (const collection of SIMULATED_COLLECTIONS) {
      for (const record of page.changes[collection]) records.set(record.id, record);
    }
  } while (page.hasMore);
  return records;
}

export async function assertConverged(
  engine: SyncEngine,
  householdId: string,
  serverRecords: ServerRecords,
): Promise<void> {
  const lists = await Promise.all(
    SIMULATED_COLLECTIONS.map((collection) => listLocalRecords(engine, householdId, collection)),
  );
  assert.equal(
    lists.flat().length,
    serverRecords.size,
    'The replica and the server differ in record count',
  );
  for (const record of lists.flat())
    assert.deepEqual(record, { ...serverRecords.get(record.id), isPending: false });

  const logs = await engine.listLogs(householdId);
  assert.deepEqual(await engine.listLatestLogs(householdId), selectLatestLogs(logs));
  assert.deepEqual(await engine.listUrgentLogs(householdId), logs.filter(isUrgentLog));
}

function findRejectedWrite({
  device,
  kind,
  recordId,
  notes,
}: LedgerEntry): RejectedWrite | undefined {
  return device.engine.store
    .getState()
    .rejectedWrites.find(
      ({ write }) =>
        isRecordWrite(write) &&
        write.kind === kind &&
        write.record.id === recordId &&
        write.body.notes === notes,
    );
}

function hasLaterWrite(ledger: Ledger, entry: LedgerEntry, notes?: string | null): boolean {
  return ledger.entries.some(
    (other) =>
      other !== entry &&
      other.recordId === entry.recordId &&
      other.notes === (notes ?? other.notes) &&
      other.madeAt > entry.madeAt - MAX_CLOCK_ERROR_MS,
  );
}

function listLaterEntries({ entries }: Ledger, entry: LedgerEntry): LedgerEntry[] {
  return entries
    .slice(entries.indexOf(entry) + 1)
    .filter(({ recordId }) => recordId === entry.recordId);
}

function classifyUpdate(
  ledger: Ledger,
  entry: LedgerEntry,
  record: AnyRecord | undefined,
): string | null {
  // The engine sends only the delete of a log that was deleted before its edits were sent.
  if (
    listLaterEntries(ledger, entry).some(
      ({ kind, device }) => kind === 'delete' && device === entry.device,
    )
  )
    return 'superseded';
  const edits = ledger.appliedEdits.get(entry.recordId) ?? [];
  if (!edits.some(({ notes }) => notes === entry.notes)) return null;
  if (!record) return ledger.hasDeleteRequest(entry.recordId) ? 'superseded' : null;
  const notes = 'notes' in record ? record.notes : null;
  if (notes === entry.notes) return 'applied';
  return notes && hasLaterWrite(ledger, entry, notes) ? 'superseded' : null;
}

function classifyDelete(
  ledger: Ledger,
  entry: LedgerEntry,
  record: AnyRecord | undefined,
): string | null {
  if (!record) return 'applied';
  const isCreateRetried = listLaterEntries(ledger, entry).some(({ kind }) => kind === 'create');
  return isCreateRetried ? 'superseded' : null;
}

function classifyAcceptedWrite(
  ledger: Ledger,
  entry: LedgerEntry,
  record: AnyRecord | undefined,
): string | null {
  if (entry.kind === 'update') return classifyUpdate(ledger, entry, record);
  if (entry.kind === 'delete') return classifyDelete(ledger, entry, record);
  if (record) return 'applied';
  return ledger.hasDeleteRequest(entry.recordId) ? 'superseded' : null;
}

/** Returns the outcome of a confirmed write, and throws when it was lost. */
export function requireOutcome(
  ledger: Ledger,
  entry: LedgerEntry,
  serverRecords: ServerRecords,
): string {
  const description = `The ${entry.kind} of record ${entry.recordId} at ${entry.madeAt}`;
  const rejectedWrite = findRejectedWrite(entry);
  if (rejectedWrite) {
    assert.ok(
      rejectedWrite.reason !== 'conflict' || hasLaterWrite(ledger, entry),
      `${description} lost to an earlier edit`,
    );
    return `rejected: ${rejectedWrite.reason}`;
  }
  const outcome = classifyAcceptedWrite(ledger, entry, serverRecords.get(entry.recordId));
  assert.ok(outcome, `${description} was lost`);
  return outcome;
}

/** An edit can take effect again only through Retry, or against an edit with the same `updatedAt`. */
export function assertAppliedOnce(ledger: Ledger, serverRecords: ServerRecords): void {
  for (const id of serverRecords.keys()) {
    assert.ok(
      ledger.entries.some((entry) => entry.recordId === id),
      `No user created record ${id}`,
    );
  }
  for (const edits of ledger.appliedEdits.values()) {
    for (const [index, { notes, updatedAt }] of edits.entries()) {
      const stamps = new Set(
        edits.filter((edit) => edit.notes === notes).map((edit) => edit.updatedAt),
      );
      const attemptCount = ledger.entries.filter((entry) => entry.notes === notes).length;
      assert.ok(stamps.size <= attemptCount, `"${notes}" was applied ${stamps.size} times`);
      assert.ok(
        updatedAt >= (edits[index - 1]?.updatedAt ?? 0),
        `"${notes}" replaced a later edit`,
      );
    }
  }
}
