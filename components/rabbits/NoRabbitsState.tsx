import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useIsHouseholdDownloaded, useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown when the cache holds no active rabbit, which may only mean that it is not downloaded. */
export function NoRabbitsState(): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const { canCreate } = usePermissions();
  const { archivedRabbits } = useRabbits();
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

  const canAdd = canCreate('rabbits');
  const nextStep = canAdd ? 'Add your first rabbit.' : 'An owner can add the first one.';
  const message =
    archivedRabbits.length > 0
      ? 'Every rabbit here is archived. Their history is kept.'
      : `No rabbits yet. ${nextStep}`;
  const addAction: ButtonAction = {
    label: 'Add rabbit',
    icon: 'add',
    onPress: () => navigation.navigate('RabbitForm'),
  };
  return (
    <EmptyState illustration="rabbits" message={message} action={canAdd ? addAction : undefined} />
  );
}
