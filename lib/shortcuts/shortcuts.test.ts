import { createSyncedTestApp } from '@/dev/testing/test-app';
import { startShortcuts } from '@/lib/shortcuts/shortcuts';

async function startApp(options = {}) {
  const { fakes, services } = await createSyncedTestApp(options);
  startShortcuts(services);
  return { launcher: fakes.shortcuts, services };
}

it.each([
  ['Log feeding', { screen: 'today', logType: 'feeding' }],
  ['Urgent signs', { screen: 'urgent' }],
])('opens the screen of "%s"', async (title, expectedLink) => {
  const { launcher, services } = await startApp();

  launcher.emitUrl(launcher.shortcuts.find((shortcut) => shortcut.title === title).url);

  expect(services.links.store.getState().pendingLink).toEqual(expectedLink);
});

it('offers a viewer no log shortcuts', async () => {
  const { launcher } = await startApp({ role: 'viewer' });

  expect(launcher.shortcuts).toMatchObject([{ title: 'Urgent signs' }]);
});

it('removes the log shortcuts at sign-out', async () => {
  const { launcher, services } = await startApp();

  await services.session.signOut();

  expect(launcher.shortcuts).toMatchObject([{ title: 'Urgent signs' }]);
});
