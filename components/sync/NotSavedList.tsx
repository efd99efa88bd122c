import type { ReactElement } from 'react';

import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { RejectedWriteSection } from '@/components/sync/RejectedWriteSection';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';

// A server restore can reject thousands of records at once.
const MAX_VISIBLE_COUNT = 30;

export function NotSavedList(): ReactElement {
  const { syncEngine } = useServices();
  const rejectedWrites = useSyncStatus((state) => state.rejectedWrites);
  const hiddenCount = rejectedWrites.length - MAX_VISIBLE_COUNT;
  const { runAction: retryAll, isRunning } = useAsyncAction(async () => {
    for (const { id } of rejectedWrites) await syncEngine.retryRejectedWrite(id);
  });
  const retryAllButton = rejectedWrites.length > 1 && (
    <Button isCompact variant="text" label="Retry all" isLoading={isRunning} onPress={retryAll} />
  );
  return (
    <>
      <Section color="error" icon="alert-circle" title="Not saved" accessory={retryAllButton} />
      {rejectedWrites.slice(0, MAX_VISIBLE_COUNT).map((rejected) => (
        <RejectedWriteSection key={rejected.id} rejected={rejected} />
      ))}
      {hiddenCount > 0 && <ListRow hasDivider={false} title={`And ${hiddenCount} more`} />}
      <UploadFailureBanner />
    </>
  );
}
