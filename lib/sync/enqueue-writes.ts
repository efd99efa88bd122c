import { omit, pickBy } from 'es-toolkit';

import type { RecordOf, WritableCollection } from '@/lib/api/collections';
import type { Reminder } from '@/lib/api/types';
import { includeWholeSchedule } from '@/lib/reminders/schedule-fields';
import {
  buildCreatedRecord,
  type Fields,
  normalizeFields,
  pickChangedFields,
} from '@/lib/sync/record-fields';
import type { Replica } from '@/lib/sync/replica';
import type { LocalRecord, RecordWrite, Write } from '@/lib/sync/types';
import { isRecordWrite } from '@/lib/sync/write-queue';
import { toIsoString } from '@/lib/time/calendar';

interface WriteTarget<Name extends WritableCollection = WritableCollection> {
  householdId: string;
  collection: Name;
}

export function buildRecordWrite(
  kind: RecordWrite['kind'],
  target: WriteTarget,
  record: Fields,
  body: Fields = {},
): RecordWrite {
  return { kind, ...target, record: omit(record, ['isPending']), body } as RecordWrite;
}

/** Returns the server's time, or a later one when that is needed to follow all of `versions`. */
function computeUpdatedAt(replica: Replica, versions: { updatedAt: string }[] = []): string {
  const successors = versions.map((version) => Date.parse(version.updatedAt) + 1);
  return toIsoString(Math.max(replica.account.getServerTime(), ...successors));
}

export async function enqueueCreate<Name extends WritableCollection>(
  replica: Replica,
  target: WriteTarget<Name>,
  fields: object,
): Promise<LocalRecord<RecordOf<Name>>> {
  // A slow clock is not corrected here: its log would then look backdated and raise no alert.
  const createdAt = toIsoString(Math.min(replica.clock.now(), replica.account.getServerTime()));
  const body = { createdAt, ...normalizeFields(fields), updatedAt: computeUpdatedAt(replica) };
  const record = buildCreatedRecord(target.collection, body, { ...target, userId: replica.userId });
  await replica.queue.enqueueWriteOnce(
    buildRecordWrite('create', target, record, body),
    (pendingWrite) => pendingWrite.kind === 'create' && pendingWrite.record.id === record.id,
  );
  return { ...record, isPending: true };
}

function pickPreviousLists(record: Fields, changes: Fields): Fields {
  return pickBy(record, (value, field) => Array.isArray(value) && field in changes);
}

export async function enqueueUpdate<Name extends WritableCollection>(
  replica: Replica,
  target: WriteTarget<Name>,
  record: RecordOf<Name>,
  changes: object,
): Promise<LocalRecord<RecordOf<Name>>> {
  const pendingVersions = replica.queue
    .listPendingWrites()
    .flatMap((write) =>
      isRecordWrite(write) && write.record.id === record.id ? write.record : [],
    );
  const changedFields = pickChangedFields(record, changes);
  if (Object.keys(changedFields).length === 0)
    return { ...record, isPending: pendingVersions.length > 0 };

  const body = {
    ...(target.collection === 'reminders'
      ? includeWholeSchedule(record as Reminder, changedFields)
      : changedFields),
    updatedAt: computeUpdatedAt(replica, [record, ...pendingVersions]),
  };
  const updatedRecord = { ...record, ...body, isPending: true };
  await replica.queue.enqueueWrite({
    ...buildRecordWrite('update', target, updatedRecord, body),
    ...(target.collection === 'vetRecords' && { previousLists: pickPreviousLists(record, body) }),
  });
  return updatedRecord;
}

export function enqueueArticleNote(
  replica: Replica,
  articleId: string,
  text: string,
): Promise<void> {
  const versions = replica.account
    .listArticleNotes()
    .filter((note) => note.articleId === articleId);
  return replica.queue.replaceWrite(
    {
      kind: 'saveArticleNote',
      note: {
        userId: replica.userId,
        articleId,
        text,
        updatedAt: computeUpdatedAt(replica, versions),
      },
    },
    (pendingWrite) =>
      pendingWrite.kind === 'saveArticleNote' && pendingWrite.note.articleId === articleId,
  );
}

/** Gives an edit a current `updatedAt`, so that it wins the conflict that it lost before. */
export function renewUpdatedAt(replica: Replica, write: Write): Write {
  const updatedAt = computeUpdatedAt(replica);
  if (write.kind === 'saveArticleNote') return { ...write, note: { ...write.note, updatedAt } };
  return write.kind === 'update' ? { ...write, body: { ...write.body, updatedAt } } : write;
}
