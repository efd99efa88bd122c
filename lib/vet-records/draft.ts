import { isEqual, noop, pickBy } from 'es-toolkit';

import { AccountStorage } from '@/lib/cache/account-storage';
import type { Services } from '@/lib/services/services';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

export type VetRecordDraft = Partial<VetRecordFormValues>;

export interface DraftSubject {
  rabbitId: string;
  /** Undefined for a new record. */
  vetRecordId?: string;
}

export interface DraftStore {
  readDraft(): Promise<VetRecordDraft | null>;
  /** Null removes the draft. */
  writeDraft(draft: VetRecordDraft | null): Promise<void>;
}

export function buildDraftId({ rabbitId, vetRecordId = 'new' }: DraftSubject): string {
  return `vet-record-drafts/v1/${rabbitId}/${vetRecordId}`;
}

/**
 * Returns null when nothing has changed. The draft of a saved record holds only the changed fields,
 * so that restoring it does not revert another member's edits to the other fields.
 */
export function buildDraft(
  values: VetRecordFormValues,
  defaultValues: VetRecordFormValues,
  { vetRecordId }: DraftSubject,
): VetRecordDraft | null {
  if (isEqual(values, defaultValues)) return null;
  if (vetRecordId === undefined) return values;
  return pickBy(values, (value, name) => !isEqual(value, defaultValues[name]));
}

/** The draft is stored under the user's key prefix, which sign-out erases. */
export function createDraftStore(
  { storage, media }: Pick<Services, 'storage' | 'media'>,
  userId: string,
  draftId: string,
): DraftStore {
  const accountStorage = new AccountStorage(storage, userId, noop);
  return {
    readDraft: () => accountStorage.readValue(draftId),
    async writeDraft(draft) {
      await Promise.all([
        draft ? accountStorage.writeValue(draftId, draft) : accountStorage.removeValues([draftId]),
        media.setDraftKeys(draftId, draft?.attachments?.map(({ key }) => key) ?? []),
      ]);
    },
  };
}
