import { screen } from '@testing-library/react-native';

import { USER_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

it('opens Today for a user with a household', async () => {
  await renderScreen('SignIn', { isSignedIn: false });

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

it('offers to create or join for a user without a household', async () => {
  await renderScreen('SignIn', { isSignedIn: false, role: null });

  await pressButton('Sign in');

  expect(await screen.findByText('Start a household')).toBeOnTheScreen();
});

it('shows a retry message when the server is unreachable', async () => {
  const { server } = await renderScreen('SignIn', { isSignedIn: false });
  server.isReachable = false;

  await pressButton('Sign in');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

it('replaces the app after a 401 response', async () => {
  const app = await renderScreen('Today');
  app.server.expireTokens(USER_ID);

  await waitForSync(app);

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});
