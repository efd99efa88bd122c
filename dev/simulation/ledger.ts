import assert from 'node:assert/strict';

import type { ServerRequest, ServerResponse } from '@/dev/in-memory-server/http';
import type { SimulatedDevice } from '@/dev/simulation/simulated-device';
import { StorageError } from '@/lib/cache/account-storage';
import type { RecordWrite } from '@/lib/sync/types';

export interface LedgerEntry {
  device: SimulatedDevice;
  kind: RecordWrite['kind'];
  recordId: string;
  /** The record is deleted with the last of these. */
  parentIds?: string[];
  /** The unique `notes` value that an update writes. */
  notes?: string;
  /** On the server's clock. */
  madeAt: number;
  /** True once the engine has resolved the write, which is when the app shows its toast. */
  isConfirmed?: boolean;
}

interface AppliedEdit {
  notes: string;
  updatedAt: number;
}

/** What the users did and what the server applied, recorded outside the engines. */
export class Ledger {
  readonly entries: LedgerEntry[] = [];
  /** The edits that took effect, in order, by record id. */
  readonly appliedEdits = new Map<string, AppliedEdit[]>();

  async recordWrite(entry: LedgerEntry, write: Promise<unknown>): Promise<void> {
    this.entries.push(entry);
    try {
      await write;
      entry.isConfirmed = true;
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
    }
  }

  recordResponse({ method, path, body }: ServerRequest, response: ServerResponse): void {
    assert.ok(response.status < 500, `${method} ${path} returned ${response.status}`);
    if (method !== 'PATCH' || response.status !== 200) return;

    const { id, notes, updatedAt } = response.body as {
      id: string;
      notes: string;
      updatedAt: string;
    };
    const edits = this.appliedEdits.get(id) ?? [];
    if (notes !== body.notes || notes === edits.at(-1)?.notes) return;
    this.appliedEdits.set(id, [...edits, { notes, updatedAt: Date.parse(updatedAt) }]);
  }

  /** Reports whether a user tried to delete the record or all of its parents. */
  hasDeleteRequest(recordId: string): boolean {
    return this.entries.some(
      (entry) =>
        entry.recordId === recordId &&
        (entry.kind === 'delete' || entry.parentIds?.every((id) => this.hasDeleteRequest(id))),
    );
  }
}
