import { act, screen } from '@testing-library/react-native';

import { buildLog, buildRabbit, HOUSEHOLD_ID, USER_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

async function renderWithPendingLog() {
  const app = await renderScreen('SyncStatus', {
    role: 'caregiver',
    records: { rabbits: [buildRabbit()] },
  });
  app.server.isReachable = false;
  await act(() => app.services.syncEngine.createRecord(HOUSEHOLD_ID, 'logs', buildLog()));
  return app;
}

async function renderWithRejectedLog() {
  const app = await renderWithPendingLog();
  app.server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'viewer' });
  app.server.isReachable = true;
  await waitForSync(app);
  return app;
}

it('lists a pending write', async () => {
  await renderWithPendingLog();

  expect(await screen.findByText('New log for Clover')).toBeOnTheScreen();
});

it('gives the reason for a rejected write', async () => {
  await renderWithRejectedLog();

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('saves a rejected write on retry once the role allows it', async () => {
  const { server } = await renderWithRejectedLog();
  server.setMember(HOUSEHOLD_ID, USER_ID, { role: 'caregiver' });

  await pressButton('Retry');

  await screen.findByText('Everything you saved has synced.');
  expect(server.listRecords(HOUSEHOLD_ID, 'logs')).toHaveLength(1);
});

it('dismisses a rejected write after confirmation', async () => {
  await renderWithRejectedLog();

  await pressButton('Dismiss');
  await pressButton('Dismiss for good');

  expect(await screen.findByText('Everything you saved has synced.')).toBeOnTheScreen();
});
