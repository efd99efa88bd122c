import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useIsHouseholdDownloaded, useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown when the cache holds no active rabbit, which may only mean that it is not downloaded. */
export function NoRabbitsState(): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const { canCreate } = usePermissions();
  const isDownloaded = useIsHouseholdDownloaded();
  const isOffline = useSyncStatus((state) => state.isOffline);

  if (!isDownloaded && isOffline) {
    return (
      <EmptyState
        illustration="offline"
        message="This household hasn’t been downloaded yet. Check your connection."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => syncEngine.syncAll() }}
      />
    );
  }
  if (!isDownloaded) return <LoadingState />;
  if (!canCreate('rabbits')) {
    return (
      <EmptyState
        illustration="rabbits"
        message="No rabbits yet. An owner can add the first one."
      />
    );
  }
  return (
    <EmptyState
      illustration="rabbits"
      message="No rabbits yet. Add your first rabbit."
      action={{
        label: 'Add rabbit',
        icon: 'add',
        onPress: () => navigation.navigate('RabbitForm'),
      }}
    />
  );
}
