import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_ID, USER_ID } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

it('switches to a second household after creating it', async () => {
  await renderScreen('Today');
  await pressButton('Burrow, switch household');
  await pressButton('Create or join another');

  await fillField('Household name', 'Warren');
  await pressButton('Create household');

  expect(await screen.findByLabelText('Warren, switch household')).toBeOnTheScreen();
});

it('switches between existing households', async () => {
  const app = await renderScreen('Today');
  app.server.addHousehold(USER_ID, { name: 'Warren' });
  await waitForSync(app);

  await pressButton('Burrow, switch household');
  await chooseOption(/Warren/);

  expect(await screen.findByLabelText('Warren, switch household')).toBeOnTheScreen();
});

it('explains an invite to the household that is already open', async () => {
  const { apiClient } = (await renderScreen('AddHousehold')).services;
  const { code } = await apiClient.createInvite(HOUSEHOLD_ID, { role: 'viewer' });

  await fillField('Invite code', code);
  await pressButton('Join household');

  expect(await screen.findByText(/You’re already in Burrow/)).toBeOnTheScreen();
});
