import { RABBIT_ID, USER_ID } from '@/dev/testing/factories';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { buildFormValues } from '@/dev/testing/vet-records';
import { buildDraft, createDraftStore } from '@/lib/vet-records/draft';

const DEFAULT_VALUES = buildFormValues();
const EDITED_VALUES = { ...DEFAULT_VALUES, notes: 'Soft food' };

describe('buildDraft', () => {
  it('returns null for unchanged values', () => {
    expect(buildDraft({ ...DEFAULT_VALUES }, DEFAULT_VALUES, { rabbitId: RABBIT_ID })).toBeNull();
  });

  it('holds every value of a new record', () => {
    expect(buildDraft(EDITED_VALUES, DEFAULT_VALUES, { rabbitId: RABBIT_ID })).toEqual(
      EDITED_VALUES,
    );
  });

  it('holds only the changed values of a saved record', () => {
    const subject = { rabbitId: RABBIT_ID, vetRecordId: DEFAULT_VALUES.id };

    expect(buildDraft(EDITED_VALUES, DEFAULT_VALUES, subject)).toEqual({ notes: 'Soft food' });
  });
});

describe('createDraftStore', () => {
  it('has no draft after sign-out', async () => {
    const { services } = await createSyncedTestApp();
    const store = createDraftStore(services, USER_ID, 'draft');
    await store.writeDraft(EDITED_VALUES);

    await services.session.signOut();

    expect(await store.readDraft()).toBeNull();
  });
});
