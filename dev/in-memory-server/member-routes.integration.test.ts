import { buildExpectedError, describeContract } from '@/dev/testing/contract';

const INVITE_NOT_VALID = buildExpectedError(404, 'invite_not_valid');

describeContract('members and invites', (fixture) => {
  function joinHousehold(code, user = fixture.outsider) {
    return fixture.sendRequest('POST', '/households/join', { code }, user);
  }

  it("joins with the invite's role from a code as it is typed", async () => {
    const { code } = await fixture.createInvite('viewer');

    const response = await joinHousehold(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(response).toEqual({
      status: 200,
      body: {
        id: fixture.householdId,
        name: 'Burrow',
        timeZone: 'Europe/Berlin',
        role: 'viewer',
        accessExpiresAt: null,
      },
    });
  });

  it('refuses a used code', async () => {
    const { code } = await fixture.createInvite('viewer');
    await joinHousehold(code);

    expect(await joinHousehold(code)).toMatchObject(INVITE_NOT_VALID);
  });

  it('refuses a revoked code', async () => {
    const { id, code } = await fixture.createInvite('viewer');
    await fixture.sendRequest('DELETE', `invites/${id}`);

    expect(await joinHousehold(code)).toMatchObject(INVITE_NOT_VALID);
  });

  it("keeps an existing member's role", async () => {
    const { code } = await fixture.createInvite('owner');

    expect(await joinHousehold(code, fixture.viewer)).toMatchObject({ body: { role: 'viewer' } });
  });

  it("refuses a caregiver's invite", async () => {
    expect(
      await fixture.sendRequest('POST', 'invites', { role: 'viewer' }, fixture.caregiver),
    ).toMatchObject(buildExpectedError(403, 'forbidden'));
  });

  it.each(['PATCH', 'DELETE'])('refuses a %s that would leave no owner', async (method) => {
    expect(
      await fixture.sendRequest(method, `members/${fixture.owner.userId}`, { role: 'viewer' }),
    ).toMatchObject(buildExpectedError(409, 'last_owner'));
  });

  it('ends the access of a viewer who leaves', async () => {
    await fixture.viewer.apiClient.removeMember(fixture.householdId, fixture.viewer.userId);

    await expect(fixture.getSyncPage(null, fixture.viewer)).rejects.toMatchObject({
      code: 'not_a_member',
    });
  });

  it('clears an assignee who becomes a viewer', async () => {
    await fixture.createRecord('reminders', { assigneeId: fixture.caregiver.userId });

    await fixture.sendRequest('PATCH', `members/${fixture.caregiver.userId}`, { role: 'viewer' });

    expect((await fixture.getSyncPage()).changes.reminders).toMatchObject([
      { assigneeId: null },
      { assigneeId: null },
    ]);
  });
});
