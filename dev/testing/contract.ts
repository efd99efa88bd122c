import { randomUUID } from 'node:crypto';

import { type BackendUser, createInMemoryBackend, signUpUser } from '@/dev/simulation/backend';
import { createFlaskBackend } from '@/dev/testing/flask-backend';
import { COLLECTION_PATHS, type WritableCollection } from '@/lib/api/collections';
import type { Role } from '@/lib/api/types';
import { toIsoString } from '@/lib/time/calendar';

export const START_AT = '2025-03-03T07:00:00.000Z';

/** A household with one member of each role, a rabbit and a daily reminder. */
export class ContractFixture {
  owner: BackendUser;
  caregiver: BackendUser;
  viewer: BackendUser;
  outsider: BackendUser;
  householdId: string;
  rabbitId: string;
  reminderId: string;

  constructor(readonly backend) {}

  async signUpUsers() {
    for (const name of ['owner', 'caregiver', 'viewer', 'outsider'])
      this[name] = await signUpUser(this.backend);
  }

  async createHousehold() {
    this.householdId = randomUUID();
    await this.owner.apiClient.createHousehold({
      id: this.householdId,
      name: 'Burrow',
      timeZone: 'Europe/Berlin',
    });
    await this.caregiver.apiClient.joinHousehold((await this.createInvite('caregiver')).code);
    await this.viewer.apiClient.joinHousehold((await this.createInvite('viewer')).code);
    this.rabbitId = (await this.createRecord('rabbits')).body.id;
    this.reminderId = (await this.createRecord('reminders')).body.id;
  }

  formatServerTime(offsetMs = 0) {
    return toIsoString(this.backend.getTime() + offsetMs);
  }

  /** A `path` without a leading slash is relative to the household. */
  sendRequest(method: string, path: string, body = {}, { token } = this.owner) {
    const fullPath = path.startsWith('/') ? path : `/households/${this.householdId}/${path}`;
    return this.backend.sendRequest({ method, path: fullPath, query: {}, body, token });
  }

  /** Returns a create body that has only the required fields. */
  buildCreateBody(collection: WritableCollection) {
    const { rabbitId, reminderId } = this;
    const fieldsByCollection = {
      rabbits: { name: 'Clover' },
      logs: { rabbitId, type: 'hay', at: START_AT, data: { level: 'low' } },
      reminders: {
        rabbitIds: [rabbitId],
        title: 'Breakfast',
        category: 'meal',
        startAt: START_AT,
        repeat: { kind: 'daily' },
      },
      reminderEvents: { reminderId, action: 'completed', dueAt: START_AT, at: START_AT },
      vetRecords: { rabbitId, date: '2025-03-03' },
      photos: { rabbitId, key: randomUUID(), takenAt: START_AT },
      milestones: { rabbitId, title: 'Came home', category: 'gotchaDay', date: '2025-03-03' },
      vetContacts: { kind: 'regular', name: 'Meadow Lane Vets', phone: '+1 202 555 0142' },
      alertResolutions: { rabbitId, logId: randomUUID(), at: START_AT },
    };
    return {
      id: randomUUID(),
      createdAt: START_AT,
      updatedAt: START_AT,
      ...fieldsByCollection[collection],
    };
  }

  createRecord(collection: WritableCollection, overrides = {}, user = this.owner) {
    return this.sendRequest(
      'POST',
      COLLECTION_PATHS[collection],
      { ...this.buildCreateBody(collection), ...overrides },
      user,
    );
  }

  createInvite(role: Role) {
    return this.owner.apiClient.createInvite(this.householdId, { role });
  }

  getSyncPage(cursor: string | null = null, user = this.owner) {
    return user.apiClient.getSyncPage(this.householdId, cursor);
  }
}

/** Runs the tests that `defineTests` declares against both servers. */
export function describeContract(title: string, defineTests: (fixture: ContractFixture) => void) {
  describe.each([
    ['the in-memory server', createInMemoryBackend],
    ['Flask', createFlaskBackend],
  ])(`${title} on %s`, (_name, createBackend) => {
    const fixture = new ContractFixture(createBackend());
    beforeAll(() => fixture.signUpUsers());
    beforeEach(() => fixture.createHousehold());
    defineTests(fixture);
  });
}

export function buildExpectedError(status: number, code: string) {
  return { status, body: { error: { code } } };
}
