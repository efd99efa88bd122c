import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { FailureScreen } from '@/app/root/failure-screen';
import { FONT_ASSETS } from '@/constants/fonts';
import { useServices } from '@/hooks/useServices';
import { startServices } from '@/lib/services/start-services';

/** Keeps the splash screen visible until the fonts and the stored session have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => startServices(services), [services]);
  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
      return;
    }
    // Text falls back to the system font, so a font failure does not block the launch.
    const fontsLoaded = loadAsync(FONT_ASSETS).catch(console.warn);
    Promise.all([fontsLoaded, services.session.restoreSession()]).then(
      () => setStatus('ready'),
      (error: unknown) => {
        console.error('Startup failed', error);
        setStatus('failed');
      },
    );
  }, [services, status]);

  if (status === 'failed')
    return <FailureScreen title="Hayloft couldn’t start" onRetry={() => setStatus('loading')} />;
  return status === 'ready' ? children : null;
}
