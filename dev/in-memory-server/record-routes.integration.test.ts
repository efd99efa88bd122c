import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/constants/durations';
import { buildExpectedError, describeContract, START_AT } from '@/dev/testing/contract';
import { WRITABLE_COLLECTIONS } from '@/lib/cache/tables';
import { buildCreateBody } from '@/lib/sync/missing-records';
import { buildCreatedRecord, pickChangedFields } from '@/lib/sync/record-fields';

const RECORD_DELETED = buildExpectedError(410, 'record_deleted');
const FORBIDDEN = buildExpectedError(403, 'forbidden');

describeContract('records', (fixture) => {
  function editLog(id, changes = {}, user = fixture.owner) {
    return fixture.sendRequest(
      'PATCH',
      `logs/${id}`,
      { notes: 'Edited', updatedAt: fixture.formatServerTime(), ...changes },
      user,
    );
  }

  async function createLogId(user = fixture.owner) {
    return (await fixture.createRecord('logs', {}, user)).body.id;
  }

  it.each(WRITABLE_COLLECTIONS)(
    'creates the %s record that the app shows while it is pending',
    async (collection) => {
      const body = fixture.buildCreateBody(collection);
      const expectedRecord = buildCreatedRecord(collection, body, {
        householdId: fixture.householdId,
        userId: fixture.owner.userId,
      });

      const response = await fixture.createRecord(collection, body);

      expect(response.status).toBe(201);
      expect(pickChangedFields(expectedRecord, response.body)).toEqual({});
    },
  );

  it.each(WRITABLE_COLLECTIONS)(
    'accepts a downloaded %s record as a create body',
    async (collection) => {
      const { body: record } = await fixture.createRecord(collection);

      expect(await fixture.createRecord(collection, buildCreateBody(record))).toEqual({
        status: 200,
        body: record,
      });
    },
  );

  it('ignores the fields of a replayed create', async () => {
    const id = await createLogId();

    expect(await fixture.createRecord('logs', { id, notes: 'Replayed' })).toMatchObject({
      body: { notes: null },
    });
  });

  it.each([
    ['applies', 'later', '2025-03-03T07:00:00.001Z', 'Edited'],
    ['applies', 'equal', START_AT, 'Edited'],
    ['ignores', 'earlier', '2025-03-03T06:59:59.999Z', null],
  ])('%s an edit whose updatedAt is %s', async (_outcome, _order, updatedAt, expectedNotes) => {
    expect(await editLog(await createLogId(), { updatedAt })).toMatchObject({
      status: 200,
      body: { notes: expectedNotes },
    });
  });

  it('caps a future updatedAt at its own clock', async () => {
    const { body } = await editLog(await createLogId(), {
      updatedAt: fixture.formatServerTime(DAY_MS),
    });

    expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(fixture.backend.getTime());
  });

  it.each([
    ['a repeated delete', (id) => fixture.sendRequest('DELETE', `logs/${id}`), { status: 204 }],
    ['an edit', editLog, RECORD_DELETED],
    ['a replayed create', (id) => fixture.createRecord('logs', { id }), RECORD_DELETED],
  ])('keeps a record deleted after %s', async (_description, sendRequest, expectedResponse) => {
    const id = await createLogId();
    await fixture.sendRequest('DELETE', `logs/${id}`);

    expect(await sendRequest(id)).toMatchObject(expectedResponse);
  });

  it('refuses a create that arrives after its delete', async () => {
    const id = randomUUID();
    await fixture.sendRequest('DELETE', `logs/${id}`);

    expect(await fixture.createRecord('logs', { id })).toMatchObject(RECORD_DELETED);
  });

  it('returns 404 for an edit of an unknown record', async () => {
    expect(await editLog(randomUUID())).toMatchObject({ status: 404 });
  });

  it('returns 422 for a log of an unknown rabbit', async () => {
    expect(await fixture.createRecord('logs', { rabbitId: randomUUID() })).toMatchObject(
      buildExpectedError(422, 'validation_failed'),
    );
  });

  it('returns 410 for a log of a deleted rabbit', async () => {
    await fixture.sendRequest('DELETE', `rabbits/${fixture.rabbitId}`);

    expect(await fixture.createRecord('logs')).toMatchObject(RECORD_DELETED);
  });

  it('drops a deleted rabbit from a new reminder', async () => {
    const { body: otherRabbit } = await fixture.createRecord('rabbits');
    await fixture.sendRequest('DELETE', `rabbits/${otherRabbit.id}`);

    const { body } = await fixture.createRecord('reminders', {
      rabbitIds: [fixture.rabbitId, otherRabbit.id],
    });

    expect(body.rabbitIds).toEqual([fixture.rabbitId]);
  });

  it.each([
    ['caregiver', 'logs', { status: 201 }],
    ['caregiver', 'rabbits', FORBIDDEN],
    ['viewer', 'logs', FORBIDDEN],
    ['outsider', 'logs', buildExpectedError(403, 'not_a_member')],
  ])('checks the right of the %s to create %s', async (userName, collection, expectedResponse) => {
    expect(await fixture.createRecord(collection, {}, fixture[userName])).toMatchObject(
      expectedResponse,
    );
  });

  it('lets a caregiver edit their own log', async () => {
    expect(
      await editLog(await createLogId(fixture.caregiver), {}, fixture.caregiver),
    ).toMatchObject({ status: 200 });
  });

  it.each(['PATCH', 'DELETE'])("refuses a caregiver's %s of the owner's log", async (method) => {
    const path = `logs/${await createLogId()}`;

    expect(
      await fixture.sendRequest(method, path, { updatedAt: START_AT }, fixture.caregiver),
    ).toMatchObject(FORBIDDEN);
  });
});
