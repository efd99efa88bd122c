import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

it('shows a new name on Today', async () => {
  await renderScreen('HouseholdForm');

  await fillField('Household name', 'Warren');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Warren, switch household' })).toBeOnTheScreen();
});

it('changes the time zone to a search result', async () => {
  const { server } = await renderScreen('HouseholdForm');

  await fillField('Search by city or country', 'auckland');
  await pressButton(/Auckland/);
  await pressButton('Save');

  await screen.findByText('Household updated');
  expect(server.listRecords(HOUSEHOLD_ID, 'households')).toMatchObject([
    { timeZone: 'Pacific/Auckland' },
  ]);
});
