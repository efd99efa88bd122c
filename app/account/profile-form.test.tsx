import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

it('shows a name that was changed offline in the member list', async () => {
  const { server } = await renderScreen('ProfileForm');
  server.isReachable = false;

  await fillField('Name', 'Alexandra');
  await pressButton('Save');
  await pressByRole('tab', 'Household');

  expect(await screen.findByText('Alexandra (you)')).toBeOnTheScreen();
});
