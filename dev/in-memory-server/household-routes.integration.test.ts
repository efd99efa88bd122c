import { DAY_MS } from '@/constants/durations';
import { describeContract, START_AT } from '@/dev/testing/contract';
import { ALL_COLLECTIONS } from '@/lib/cache/tables';

describeContract('sync', (fixture) => {
  it('returns a list for every collection that the cache stores', async () => {
    const { changes } = await fixture.getSyncPage();

    expect(Object.keys(changes).sort()).toEqual([...ALL_COLLECTIONS].sort());
  });

  it('returns only the changes after the cursor', async () => {
    const { cursor } = await fixture.getSyncPage();
    const { body: log } = await fixture.createRecord('logs');

    const { changes } = await fixture.getSyncPage(cursor);

    expect(Object.values(changes).flat()).toEqual([log]);
  });

  it("includes a tombstone with the record's createdAt in a first download", async () => {
    const { body: log } = await fixture.createRecord('logs');
    await fixture.sendRequest('DELETE', `logs/${log.id}`);

    const { deletions } = await fixture.getSyncPage();

    expect(deletions).toMatchObject([{ collection: 'logs', id: log.id }]);
    expect(Date.parse(deletions[0].createdAt)).toBe(Date.parse(START_AT));
  });

  it("returns a tombstone for each of a deleted rabbit's records", async () => {
    const childCollections = [
      'logs',
      'reminderEvents',
      'vetRecords',
      'photos',
      'milestones',
      'alertResolutions',
    ];
    for (const collection of childCollections) await fixture.createRecord(collection);
    await fixture.sendRequest('DELETE', `rabbits/${fixture.rabbitId}`);

    const { deletions } = await fixture.getSyncPage();

    expect(deletions.map(({ collection }) => collection).sort()).toEqual(
      ['rabbits', 'reminders', ...childCollections].sort(),
    );
  });

  it('advances nextDueAt after a completion without changing updatedAt', async () => {
    const { cursor } = await fixture.getSyncPage();
    await fixture.createRecord('reminderEvents');

    const [reminder] = (await fixture.getSyncPage(cursor)).changes.reminders;

    expect(Date.parse(reminder.nextDueAt)).toBe(Date.parse(START_AT) + DAY_MS);
    expect(Date.parse(reminder.updatedAt)).toBe(Date.parse(START_AT));
  });

  it("keeps a reminder's wall-clock time when the zone changes", async () => {
    await fixture.owner.apiClient.updateHousehold(fixture.householdId, {
      timeZone: 'Europe/London',
    });

    const [reminder] = (await fixture.getSyncPage()).changes.reminders;

    expect(Date.parse(reminder.startAt)).toBe(Date.parse('2025-03-03T08:00:00Z'));
  });

  it.each([
    ['owner', 2],
    ['caregiver', 0],
  ])('sends the %s %i invites', async (userName, expectedCount) => {
    const { changes } = await fixture.getSyncPage(null, fixture[userName]);

    expect(changes.invites).toHaveLength(expectedCount);
  });

  it('refuses a cursor that is not from its history', async () => {
    await expect(fixture.getSyncPage('99.1')).rejects.toMatchObject({
      status: 409,
      code: 'cursor_expired',
    });
  });

  it('answers not_a_member for a deleted household', async () => {
    await fixture.owner.apiClient.deleteHousehold(fixture.householdId);

    await expect(fixture.getSyncPage()).rejects.toMatchObject({
      status: 403,
      code: 'not_a_member',
    });
  });
});
