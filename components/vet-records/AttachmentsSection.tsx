import { type ReactElement, useState } from 'react';

import { ImageViewer } from '@/components/media/ImageViewer';
import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AttachmentThumbnails } from '@/components/vet-records/AttachmentThumbnails';
import type { VetRecord } from '@/lib/api/types';
import { formatCount } from '@/lib/format/text';
import { listAttachments } from '@/lib/vet-records/attachments';

export function AttachmentsSection({ record }: { record: VetRecord }): ReactElement {
  const { attachmentKeys } = record;
  const pages = listAttachments(record)
    .map(({ lines }) => lines.join('\n'))
    .filter(Boolean);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      {attachmentKeys.length > 0 && (
        <Section
          isPadded
          title="Attachments"
          icon="attach"
          accessory={formatCount(attachmentKeys.length, 'image')}
        >
          <AttachmentThumbnails
            mediaKeys={attachmentKeys}
            onPress={(_mediaKey, index) => setViewerIndex(index)}
          />
          <UploadFailureBanner isInset mediaKeys={attachmentKeys} />
          {viewerIndex !== null && (
            <ImageViewer
              mediaKeys={attachmentKeys}
              initialIndex={viewerIndex}
              onClose={() => setViewerIndex(null)}
            />
          )}
        </Section>
      )}
      {pages.length > 0 && (
        <CollapsibleSection isPadded title="Scanned text" icon="scan">
          <Text variant="caption" color="onSurfaceVariant">
            Read by a computer. Check numbers against the scan.
          </Text>
          <Text selectable variant="bodySmall">
            {pages.join('\n\n')}
          </Text>
        </CollapsibleSection>
      )}
    </>
  );
}
