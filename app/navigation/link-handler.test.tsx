import { act, screen } from '@testing-library/react-native';

import { USER_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

async function openLinkToAnotherHousehold(app) {
  const { id } = app.server.addHousehold(USER_ID, { name: 'Warren' });
  await waitForSync(app);
  await act(async () => app.fakes.lifecycle.emitUrl(`hayloft://today?householdId=${id}`));
}

it('opens Today in the household that a link names', async () => {
  const app = await renderScreen('Today');

  await openLinkToAnotherHousehold(app);

  expect(await screen.findByRole('button', { name: 'Warren, switch household' })).toBeOnTheScreen();
});

it('keeps a changed form when the user declines to follow a link', async () => {
  const app = await renderScreen('ProfileForm');
  await fillField('Name', 'Alexandra');

  await openLinkToAnotherHousehold(app);
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Alexandra')).toBeOnTheScreen();
});
