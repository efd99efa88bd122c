import { act, renderAsync, screen } from '@testing-library/react-native';

import { HayloftApp } from '@/app/root/hayloft-app';
import { ResourcesScreen } from '@/app/tabs/resources';
import { buildRabbit, HOUSEHOLD_ID } from '@/dev/testing/factories';
import { pressButton, pressByRole } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';
import { createSyncedTestApp } from '@/dev/testing/test-app';
import { createServices } from '@/lib/services/services';

jest.mock('@/app/tabs/resources', () => ({ ResourcesScreen: jest.fn() }));

async function queueWriteOffline({ server, services }) {
  server.isReachable = false;
  await services.syncEngine.createRecord(HOUSEHOLD_ID, 'rabbits', buildRabbit());
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

it('keeps the write queue through a render error', async () => {
  jest.mocked(ResourcesScreen).mockImplementation(() => {
    throw new Error('Render failed');
  });
  const app = await renderScreen('Today');
  await act(() => queueWriteOffline(app));

  await pressByRole('tab', 'Resources');
  await pressButton('Try again');

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});

it('keeps the write queue through a startup failure', async () => {
  const app = await createSyncedTestApp();
  await queueWriteOffline(app);
  await app.services.syncEngine.closeAccount();
  const getAllKeys = jest
    .spyOn(app.fakes.storage, 'getAllKeys')
    .mockRejectedValue(new Error('Disk I/O error'));
  await renderAsync(<HayloftApp services={createServices(app.services)} />);
  await screen.findByText('Hayloft couldn’t start');
  getAllKeys.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});
