import { screen, waitFor } from '@testing-library/react-native';

import { HOUSEHOLD_ID } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

it('creates an invite with the chosen role', async () => {
  const { server } = await renderScreen('InviteForm');

  await chooseOption('Viewer');
  await pressButton('Create');

  await screen.findByText('Invite code');
  expect(server.listRecords(HOUSEHOLD_ID, 'invites')).toMatchObject([{ role: 'viewer' }]);
});

it('refuses an incomplete email address', async () => {
  await renderScreen('InviteForm');

  await fillField('Email', 'sam@example');
  await pressButton('Create');

  expect(await screen.findByText(/Enter an address/)).toBeOnTheScreen();
});

it('says that inviting needs a connection', async () => {
  const { server } = await renderScreen('InviteForm');
  server.isReachable = false;

  await pressButton('Create');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

it('shares a link that contains the code', async () => {
  const { fakes, server } = await renderScreen('InviteForm');
  await pressButton('Create');

  await pressButton('Share');

  const [{ code }] = server.listRecords(HOUSEHOLD_ID, 'invites');
  await waitFor(() =>
    expect(fakes.sharing.texts).toEqual([expect.stringContaining(`/join/${code}`)]),
  );
});

it('revokes an invite', async () => {
  const { server } = await renderScreen('InviteForm');
  await pressButton('Create');

  await pressButton('Revoke invite');

  await screen.findByText('Invite revoked');
  expect(server.listRecords(HOUSEHOLD_ID, 'invites')).toMatchObject([{ status: 'revoked' }]);
});
