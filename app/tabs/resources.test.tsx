import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

it('finds an article by a word in its text', async () => {
  await renderScreen('Resources');

  await fillField('Search articles and foods', 'Trancing');

  expect(await screen.findByText('Handling')).toBeOnTheScreen();
  expect(screen.queryByText('Diet')).not.toBeOnTheScreen();
});

it('answers a food search with its reason', async () => {
  await renderScreen('Resources');

  await fillField('Search articles and foods', 'avocados');

  expect(await screen.findByText('Poisonous. It damages the heart.')).toBeOnTheScreen();
});

it('does not call an unlisted food safe', async () => {
  await renderScreen('FoodLookup');

  await fillField('Food or plant', 'durian');

  expect(await screen.findByText(/doesn’t make it safe/)).toBeOnTheScreen();
});

it('keeps a note that a viewer typed offline', async () => {
  const { server } = await renderScreen('Resources', { role: 'viewer' });
  server.isReachable = false;
  await pressButton(/^Diet/);
  await fillField('Note', 'No kale for Clover');
  await screen.findByText('Saved on this phone');

  await pressButton('Back');
  await pressButton(/^Diet/);

  expect(await screen.findByDisplayValue('No kale for Clover')).toBeOnTheScreen();
});
