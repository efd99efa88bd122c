import { act, renderAsync } from '@testing-library/react-native';

import { HayloftApp } from '@/app/root/hayloft-app';
import { TABS } from '@/constants/tabs';
import { createSyncedTestApp, type TestApp, type TestAppOptions } from '@/dev/testing/test-app';
import type { RootStackParamList, TabParamList } from '@/hooks/navigation/routes';

type ParamList = RootStackParamList & TabParamList;

interface RenderOptions<Name extends keyof ParamList> extends TestAppOptions {
  params?: ParamList[Name];
  /** Runs after the first sync and before rendering. */
  beforeRender?: (app: TestApp) => unknown;
}

function buildNavigationState(name: string, params?: object) {
  if (TABS.some((tab) => tab.name === name)) {
    return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
  }
  // The navigator drops whichever of the first screens does not apply to the session.
  const firstRoutes = [{ name: 'SignIn' }, { name: 'Onboarding' }, { name: 'Tabs' }];
  return { routes: [...firstRoutes.filter((route) => route.name !== name), { name, params }] };
}

/** Renders the whole app, opened on the screen `name` with Today beneath it. */
export async function renderScreen<Name extends keyof ParamList>(
  name: Name,
  { params, beforeRender, ...options }: RenderOptions<Name> = {},
) {
  const app = await createSyncedTestApp(options);
  await beforeRender?.(app);
  await renderAsync(
    <HayloftApp services={app.services} initialState={buildNavigationState(name, params)} />,
  );
  return app;
}

/** Sends the queued writes and applies the server's changes. */
export async function waitForSync({ services }: TestApp) {
  await act(() => services.syncEngine.syncAll());
}

export async function advanceClock({ clock }: TestApp, durationMs: number) {
  await act(async () => clock.advanceBy(durationMs));
  // Runs the overdue timers that effects set in response.
  await act(async () => clock.advanceBy(0));
}
