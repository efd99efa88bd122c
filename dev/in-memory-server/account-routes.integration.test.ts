import { signUpUser } from '@/dev/simulation/backend';
import { buildExpectedError, describeContract, START_AT } from '@/dev/testing/contract';

describeContract('accounts', (fixture) => {
  it('returns 401 for an unknown token', async () => {
    expect(await fixture.sendRequest('GET', '/me', {}, { token: 'unknown' })).toMatchObject(
      buildExpectedError(401, 'unauthorized'),
    );
  });

  it('returns the whole account after a change of settings', async () => {
    const { apiClient } = fixture.viewer;
    const account = await apiClient.getAccount();

    expect(await apiClient.updateAccount({ weightUnit: 'kg' })).toEqual({
      ...account,
      weightUnit: 'kg',
    });
  });

  it('syncs a changed display name to the household', async () => {
    const { cursor } = await fixture.getSyncPage();

    await fixture.viewer.apiClient.updateAccount({ displayName: 'Robin' });

    expect((await fixture.getSyncPage(cursor)).changes.members).toMatchObject([
      { displayName: 'Robin' },
    ]);
  });

  it('keeps the article note with the latest updatedAt', async () => {
    const { apiClient, userId } = fixture.viewer;
    await apiClient.saveArticleNote('diet', {
      text: 'Later',
      updatedAt: fixture.formatServerTime(),
    });

    await apiClient.saveArticleNote('diet', { text: 'Earlier', updatedAt: START_AT });

    expect(await apiClient.listArticleNotes()).toMatchObject([
      { userId, articleId: 'diet', text: 'Later' },
    ]);
  });

  it("refuses to delete the last owner's account", async () => {
    expect(await fixture.sendRequest('DELETE', '/me')).toMatchObject(
      buildExpectedError(409, 'last_owner'),
    );
  });

  it("keeps a deleted account's logs without an author", async () => {
    const user = await signUpUser(fixture.backend);
    await user.apiClient.joinHousehold((await fixture.createInvite('caregiver')).code);
    await fixture.createRecord('logs', {}, user);

    await user.apiClient.deleteAccount();

    expect((await fixture.getSyncPage()).changes.logs).toMatchObject([{ authorId: null }]);
  });
});
