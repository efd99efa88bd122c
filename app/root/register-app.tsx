import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { HayloftApp } from '@/app/root/hayloft-app';
import type { Services } from '@/lib/services/services';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <HayloftApp services={services} />);
}
