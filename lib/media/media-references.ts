import type { RecordReader, RecordWrite, Write } from '@/lib/sync/types';

export const MEDIA_COLLECTIONS = ['rabbits', 'vetRecords', 'photos', 'milestones'] as const;

export interface MediaReference {
  key: string;
  collection: (typeof MEDIA_COLLECTIONS)[number];
  /** True while the server has not acknowledged the record that names `key`. */
  isPending: boolean;
}

function getRecordMediaKeys(record: RecordWrite['record']): string[] {
  if ('attachmentKeys' in record) return record.attachmentKeys;
  if ('photoKey' in record) return record.photoKey ? [record.photoKey] : [];
  return 'key' in record ? [record.key] : [];
}

export function getWriteMediaKeys(write: Write): string[] {
  return 'record' in write ? getRecordMediaKeys(write.record) : [];
}

export async function listMediaReferences(
  reader: RecordReader,
  householdIds: readonly string[],
): Promise<MediaReference[]> {
  const references: MediaReference[] = [];
  for (const householdId of householdIds) {
    for (const collection of MEDIA_COLLECTIONS) {
      for (const record of await reader.listRecords(householdId, collection)) {
        const { isPending } = record;
        references.push(
          ...getRecordMediaKeys(record).map((key) => ({ key, collection, isPending })),
        );
      }
    }
  }
  return references;
}
