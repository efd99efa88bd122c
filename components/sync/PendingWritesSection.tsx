import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMediaState } from '@/hooks/media/useMediaState';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWriteDescriptions } from '@/hooks/useWriteDescriptions';
import { formatCount } from '@/lib/format/text';
import { countPendingUploads } from '@/lib/media/upload-counts';

const MAX_VISIBLE_COUNT = 30;

export function PendingWritesSection(): ReactElement {
  const { syncEngine } = useServices();
  const describeWrite = useWriteDescriptions();
  const writes = useSyncStatus(useShallow(() => syncEngine.listPendingWrites()));
  const uploadCount = useMediaState(countPendingUploads);
  const hiddenCount = writes.length - MAX_VISIBLE_COUNT;
  return (
    <Section color="warning" icon="cloud-upload" title="Waiting to sync">
      {writes
        .slice(0, MAX_VISIBLE_COUNT)
        .map(describeWrite)
        .map(({ title, content }, index) => (
          <ListRow key={index} title={title} subtitle={content} />
        ))}
      {hiddenCount > 0 && <ListRow title={`And ${hiddenCount} more`} />}
      {uploadCount > 0 && <ListRow title={`${formatCount(uploadCount, 'picture')} to upload`} />}
    </Section>
  );
}
