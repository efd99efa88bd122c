import type { ReactElement } from 'react';

import { NotSavedList } from '@/components/sync/NotSavedList';
import { PendingWritesSection } from '@/components/sync/PendingWritesSection';
import { StorageErrorBanner } from '@/components/sync/StorageErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUnsavedCounts } from '@/hooks/useUnsavedCounts';
import type { HouseholdSummary } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/format/duration';

function HouseholdSyncRow({ household }: { household: HouseholdSummary }): ReactElement {
  const now = useNow();
  const lastSyncedAt = useSyncStatus(
    (state) => state.householdStatuses[household.id]?.lastSyncedAt,
  );
  const subtitle = lastSyncedAt
    ? `Synced ${formatTimeAgo(lastSyncedAt, now)}`
    : 'Not downloaded yet';
  return <ListRow icon="home" iconColor="primary" title={household.name} subtitle={subtitle} />;
}

export function SyncStatusScreen(): ReactElement {
  const { syncEngine } = useServices();
  const { households } = useAccount();
  const isOffline = useSyncStatus((state) => state.isOffline);
  const { pendingCount, failedCount } = useUnsavedCounts();
  const { runAction: syncNow, isRunning } = useAsyncAction(() => syncEngine.syncAll());
  const syncButton = <Button isCompact label="Sync now" isLoading={isRunning} onPress={syncNow} />;
  return (
    <Screen header={<StackHeader title="Sync" accessory={syncButton} />}>
      <StorageErrorBanner />
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Can’t reach Hayloft"
          message="Keep logging. Your changes stay on this phone and sync when the connection is back."
        />
      )}
      <Section>
        {households.map((household) => (
          <HouseholdSyncRow key={household.id} household={household} />
        ))}
      </Section>
      {failedCount > 0 && <NotSavedList />}
      {pendingCount > 0 && <PendingWritesSection />}
      {pendingCount + failedCount === 0 && (
        <EmptyState
          illustration={isOffline ? 'offline' : 'allDone'}
          message="Everything you saved has synced."
        />
      )}
    </Screen>
  );
}
