import { act, screen, waitFor } from '@testing-library/react-native';

import { buildRabbit, HOUSEHOLD_ID, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

it.each(['caregiver', 'viewer'])('shows a %s no owner controls', async (role) => {
  await renderScreen('Household', { role });
  await screen.findByText('Sam');

  await pressButton('Household settings');

  expect(
    screen.queryAllByRole('button', { name: /Invite|Sam|Export|Delete household|time zone/ }),
  ).toHaveLength(0);
});

it('changes the weight unit offline', async () => {
  const { server } = await renderScreen('Household');
  server.isReachable = false;
  await pressButton('Units and theme');

  await chooseOption('Kilograms');

  expect(await screen.findByRole('radio', { name: 'Kilograms', checked: true })).toBeOnTheScreen();
});

it('returns a viewer who leaves to Create or Join', async () => {
  await renderScreen('Household', { role: 'viewer' });
  await pressButton('Household settings');

  await pressButton('Leave household');
  await pressButton('Leave');

  expect(await screen.findByText('Start a household')).toBeOnTheScreen();
});

it('tells a removed member that their access has ended', async () => {
  const app = await renderScreen('Household', { role: 'viewer' });
  await app.server.createClient(OTHER_USER_ID).removeMember(HOUSEHOLD_ID, USER_ID);

  await waitForSync(app);

  expect(await screen.findByText('Your access to Burrow has ended')).toBeOnTheScreen();
});

it('offers deletion to a sole member who tries to leave', async () => {
  await renderScreen('Household', { isSoleMember: true });
  await pressButton('Household settings');

  await pressButton('Leave household');

  expect(await screen.findByText(/or delete the household/)).toBeOnTheScreen();
});

it('shares the export', async () => {
  const { fakes } = await renderScreen('Household');
  await pressButton('Household settings');

  await pressButton(/Export everything/);

  await waitFor(() => expect(fakes.sharing.zips[0].url).toContain(`${HOUSEHOLD_ID}/export`));
});

it('warns before signing out with a pending write', async () => {
  const { server, services } = await renderScreen('Household');
  server.isReachable = false;
  await act(() => services.syncEngine.createRecord(HOUSEHOLD_ID, 'rabbits', buildRabbit()));
  await pressButton('Account');

  await pressButton('Sign out');

  expect(await screen.findByText('1 change not synced')).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function deleteAccount() {
    await pressButton('Account');
    await pressButton('Delete account');
    await fillField(/Type/, 'delete');
    await pressButton('Delete');
  }

  it('deletes the account and returns to Sign in', async () => {
    const { server } = await renderScreen('Household', { role: 'viewer' });

    await deleteAccount();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(server.state.users.has(USER_ID)).toBe(false);
  });

  it('sends queued uploads before deleting the account', async () => {
    const { services } = await renderScreen('Household', { role: 'caregiver' });
    const syncMedia = jest.spyOn(services.media, 'syncMedia');
    const requestDeletion = jest.spyOn(services.apiClient, 'deleteAccount');

    await deleteAccount();
    await screen.findByRole('button', { name: 'Sign in' });

    expect(syncMedia.mock.invocationCallOrder[0]).toBeLessThan(
      requestDeletion.mock.invocationCallOrder[0],
    );
  });

  it('asks the last owner of a shared household to name another owner', async () => {
    await renderScreen('Household');

    await deleteAccount();

    expect(await screen.findByText('Make another member an owner first')).toBeOnTheScreen();
  });
});
