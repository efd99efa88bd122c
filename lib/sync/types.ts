import type { StoreApi } from 'zustand/vanilla';

import type {
  Collection,
  CreateBodies,
  EditableCollection,
  RecordOf,
  UpdateBodies,
  WritableCollection,
} from '@/lib/api/collections';
import type { Account, AccountUpdate, ArticleNote, LogEntry, ReminderEvent } from '@/lib/api/types';

/** A cached record with the queued writes applied. `isPending` holds until they are acknowledged. */
export type LocalRecord<T> = T & { isPending: boolean };

/** The collections that `listRecords` returns whole. Logs and events have their own queries. */
export type ListableCollection = Exclude<Collection, 'logs' | 'reminderEvents'>;

/** A write of one household record. Checking `collection` narrows `record`. */
export type RecordWrite = {
  [Name in WritableCollection]: {
    kind: 'create' | 'update' | 'delete';
    householdId: string;
    collection: Name;
    /** The whole record as the user last saw it: after a create or update, before a delete. */
    record: RecordOf<Name>;
    /** The request body: all fields of a create, the changed ones of an update, none of a delete. */
    body: Record<string, unknown>;
    /** The values that a vet record's changed lists had before the update, for the server's merge. */
    previousLists?: Record<string, unknown>;
  };
}[WritableCollection];

export interface AccountWrite {
  kind: 'updateAccount';
  changes: AccountUpdate;
}

export interface ArticleNoteWrite {
  kind: 'saveArticleNote';
  note: ArticleNote;
}

export type Write = RecordWrite | AccountWrite | ArticleNoteWrite;

export type RejectionReason =
  /** 403 `forbidden`: the user's role does not allow the write. */
  | 'forbidden'
  /** 403 `not_a_member`: the user was removed, or their access ended. */
  | 'notAMember'
  /** 404 or 410: the record, or one that it refers to, was deleted. */
  | 'deleted'
  /** The server holds an edit with a later `updatedAt`. */
  | 'conflict'
  /** Any other 4xx response. */
  | 'invalid'
  /** The write kept getting 500 while other requests succeeded. */
  | 'serverError'
  /** The server was restored from a backup that lacks this record of the user's. */
  | 'missingAfterRestore';

/** An entry of the "Not saved" list. */
export interface RejectedWrite {
  id: string;
  write: Write;
  reason: RejectionReason;
  /** The server's error message, when it sent one. */
  message: string | null;
  rejectedAt: number;
}

export interface HouseholdSyncStatus {
  /** When the last pull finished, on the device's clock. Survives a restart. */
  lastSyncedAt: number | null;
  /** False until the whole history has been downloaded, and while part of it is unreadable. */
  isDownloaded: boolean;
}

export interface SyncState {
  /** Null while no account is open, and after a first sign-in until `/me` has answered. */
  account: Account | null;
  /** True after a 401. The queue is paused until `openAccount` is called again. */
  isSessionExpired: boolean;
  /** True when the latest request got no usable answer. */
  isOffline: boolean;
  isSyncing: boolean;
  pendingWriteCount: number;
  rejectedWrites: RejectedWrite[];
  /** The latest storage failure. The next sync that completes without one clears it. */
  storageError: Error | null;
  /** Keyed by household id. */
  householdStatuses: Record<string, HouseholdSyncStatus | undefined>;
}

/** Instants are epoch milliseconds. `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from?: number;
  to?: number;
}

export interface LogQuery extends TimeRange {
  rabbitId?: string;
  types?: readonly LogEntry['type'][];
  limit?: number;
}

export interface ReminderEventQuery extends TimeRange {
  reminderId?: string;
  limit?: number;
}

export interface SyncResult {
  /** True when the server answered and the cache now holds everything that it sent. */
  isSynced: boolean;
}

export interface ChangeEvent {
  householdId: string;
  collections: Collection[];
}

export type Unsubscribe = () => void;

export interface AccountMethods {
  /** Loads the user's cached account and queue without the network, and resumes a paused queue. */
  openAccount(userId: string): Promise<void>;
  /** Stops syncing and keeps the stored data. */
  closeAccount(): Promise<void>;
  /** Closes the account and removes its cache, queue and rejected writes. */
  eraseAccount(): Promise<void>;
  /** Downloads `/me` and the article notes. Never rejects. */
  refreshAccount(): Promise<SyncResult>;
  updateAccount(changes: AccountUpdate): Promise<void>;
  listArticleNotes(): Promise<LocalRecord<ArticleNote>[]>;
  /** Replaces any unsent write of the same note. */
  saveArticleNote(articleId: string, text: string): Promise<void>;
}

/** Reads never use the network. A household that the user cannot access reads as empty. */
export interface RecordReader {
  /** Oldest `createdAt` first. */
  listRecords<Name extends ListableCollection>(
    householdId: string,
    collection: Name,
  ): Promise<LocalRecord<RecordOf<Name>>[]>;
  /** Newest `at` first. Pass `from` or `limit` to bound the partitions that are read. */
  listLogs(householdId: string, query?: LogQuery): Promise<LocalRecord<LogEntry>[]>;
  /** The newest log of each rabbit and type, however old. Newest first. */
  listLatestLogs(householdId: string): Promise<LocalRecord<LogEntry>[]>;
  /** Like `listLatestLogs`, but also per `appetite` and `fecalOutput` value, and with ties. */
  listLatestObservations(householdId: string): Promise<LocalRecord<LogEntry>[]>;
  /** The logs that satisfy `isUrgentLog`, however old. Newest first. */
  listUrgentLogs(householdId: string, range?: TimeRange): Promise<LocalRecord<LogEntry>[]>;
  /** Latest `dueAt` first. */
  listReminderEvents(
    householdId: string,
    query?: ReminderEventQuery,
  ): Promise<LocalRecord<ReminderEvent>[]>;
  /**
   * The events that determine what is due. Per reminder: all events of its latest resolved
   * occurrence and of later ones, its latest completion, and all events due or created
   * in the last 48 hours. Latest `dueAt` first.
   */
  listScheduleEvents(householdId: string): Promise<LocalRecord<ReminderEvent>[]>;
}

/** Writes resolve once they are stored in the queue, and reject on a storage error. */
export interface RecordWriter {
  /** Repeating `fields.id` creates nothing more. */
  createRecord<Name extends WritableCollection>(
    householdId: string,
    collection: Name,
    fields: CreateBodies[Name],
  ): Promise<LocalRecord<RecordOf<Name>>>;
  /** Sends only the entries of `changes` that differ from `record`. */
  updateRecord<Name extends EditableCollection>(
    householdId: string,
    collection: Name,
    record: RecordOf<Name>,
    changes: Omit<UpdateBodies[Name], 'updatedAt'>,
  ): Promise<LocalRecord<RecordOf<Name>>>;
  deleteRecord<Name extends WritableCollection>(
    householdId: string,
    collection: Name,
    record: RecordOf<Name>,
  ): Promise<void>;
}

export interface SyncEngine extends AccountMethods, RecordReader, RecordWriter {
  store: Pick<StoreApi<SyncState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Moves the write to the end of the queue. A retried edit counts as the latest one. */
  retryRejectedWrite(rejectedWriteId: string): Promise<void>;
  dismissRejectedWrite(rejectedWriteId: string): Promise<void>;
  /** The writes that the server has not acknowledged, in queue order. */
  listPendingWrites(): Write[];
  /** Flushes the queue, then pulls one household. Never rejects. */
  syncHousehold(householdId: string): Promise<SyncResult>;
  /** Flushes the queue, refreshes the account, then pulls every household. Never rejects. */
  syncAll(): Promise<SyncResult>;
  /** Fires whenever a read of these collections may return something new. */
  subscribeToChanges(listener: (event: ChangeEvent) => void): Unsubscribe;
  /** Fires whenever `listArticleNotes` may return something new. */
  subscribeToArticleNotes(listener: () => void): Unsubscribe;
  /** Fires after the server has accepted a write. A restart can repeat or omit a call. */
  subscribeToAcknowledgements(listener: (write: Write) => void): Unsubscribe;
}
