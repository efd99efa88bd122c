import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type {
  CreateBodies,
  EditableCollection,
  RecordOf,
  UpdateBodies,
  WritableCollection,
} from '@/lib/api/collections';
import type { LocalRecord } from '@/lib/sync/types';

export interface HouseholdRecordWriter {
  createRecord<Name extends WritableCollection>(
    collection: Name,
    fields: CreateBodies[Name],
  ): Promise<LocalRecord<RecordOf<Name>>>;
  updateRecord<Name extends EditableCollection>(
    collection: Name,
    record: RecordOf<Name>,
    changes: UpdateBodies[Name],
  ): Promise<LocalRecord<RecordOf<Name>>>;
  deleteRecord<Name extends WritableCollection>(
    collection: Name,
    record: RecordOf<Name>,
  ): Promise<void>;
}

/** Returns the sync engine's write methods, bound to the current household. */
export function useRecordWriter(): HouseholdRecordWriter {
  const { syncEngine } = useServices();
  const { id } = useHousehold();
  return {
    createRecord: (collection, fields) => syncEngine.createRecord(id, collection, fields),
    updateRecord: (collection, record, changes) =>
      syncEngine.updateRecord(id, collection, record, changes),
    deleteRecord: (collection, record) => syncEngine.deleteRecord(id, collection, record),
  };
}
