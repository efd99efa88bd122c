import { sortBy } from 'es-toolkit';

import { HttpError } from '@/dev/in-memory-server/http';
import type { Collection, RecordOf } from '@/lib/api/collections';
import type { Household, SyncPage } from '@/lib/api/types';
import type { RecordIdentity } from '@/lib/cache/entries';
import { ALL_COLLECTIONS } from '@/lib/cache/tables';

interface Row {
  collection: Collection;
  revision: number;
  record: RecordIdentity;
  isDeleted: boolean;
}

/** One household's records and tombstones, each with the revision of its last change. */
export class HouseholdState {
  private tables = new Map<Collection, Map<string, Row>>();
  private epoch = 1;
  revision = 0;

  constructor(readonly id: string) {}

  getHousehold(): Household {
    return this.requireRecord('households', this.id);
  }

  listRecords<Name extends Collection>(collection: Name): RecordOf<Name>[] {
    const rows = [...this.getTable(collection).values()];
    return rows.filter((row) => !row.isDeleted).map((row) => row.record as RecordOf<Name>);
  }

  findRecord<Name extends Collection>(collection: Name, id: string): RecordOf<Name> | undefined {
    const row = this.getTable(collection).get(id);
    return row && !row.isDeleted ? (row.record as RecordOf<Name>) : undefined;
  }

  requireRecord<Name extends Collection>(collection: Name, id: string): RecordOf<Name> {
    this.refuseDeletedRecord(collection, id);
    const record = this.findRecord(collection, id);
    if (!record) throw new HttpError(404, 'not_found');
    return record;
  }

  refuseDeletedRecord(collection: Collection, id: string): void {
    if (this.isDeleted(collection, id)) throw new HttpError(410, 'record_deleted');
  }

  isDeleted(collection: Collection, id: string): boolean {
    return this.getTable(collection).get(id)?.isDeleted ?? false;
  }

  saveRecord<Name extends Collection>(collection: Name, record: RecordOf<Name>): RecordOf<Name> {
    this.getTable(collection).set(record.id, {
      collection,
      record,
      revision: ++this.revision,
      isDeleted: false,
    });
    return record;
  }

  deleteRecord(collection: Collection, record: RecordIdentity): void {
    this.getTable(collection).set(record.id, {
      collection,
      record,
      revision: ++this.revision,
      isDeleted: true,
    });
  }

  getSyncPage(cursor: string | null, pageSize: number): Omit<SyncPage, 'serverTime'> {
    const [epoch, revision = 0] = cursor?.split('.').map(Number) ?? [this.epoch];
    if (epoch !== this.epoch || revision > this.revision)
      throw new HttpError(409, 'cursor_expired');

    const changedRows = [...this.tables.values()].flatMap((table) =>
      [...table.values()].filter((row) => row.revision > revision),
    );
    const rows = sortBy(changedRows, ['revision']).slice(0, pageSize);
    const changes = ALL_COLLECTIONS.map((collection) => [
      collection,
      rows
        .filter((row) => row.collection === collection && !row.isDeleted)
        .map((row) => row.record),
    ]);
    return {
      cursor: `${this.epoch}.${rows.at(-1)?.revision ?? revision}`,
      hasMore: changedRows.length > rows.length,
      changes: Object.fromEntries(changes) as SyncPage['changes'],
      deletions: rows
        .filter((row) => row.isDeleted)
        .map(({ collection, record }) => ({
          collection,
          id: record.id,
          createdAt: record.createdAt,
        })),
    };
  }

  /** Returns a function that restores the current records and changes the epoch. */
  createBackup(): () => void {
    const tables = new Map(
      [...this.tables].map(([collection, table]) => [collection, new Map(table)]),
    );
    const { revision } = this;
    return () => {
      this.tables = tables;
      this.revision = revision;
      this.epoch += 1;
    };
  }

  private getTable(collection: Collection): Map<string, Row> {
    const table = this.tables.get(collection) ?? new Map<string, Row>();
    this.tables.set(collection, table);
    return table;
  }
}
