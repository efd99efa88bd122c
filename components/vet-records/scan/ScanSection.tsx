import { type ReactElement, useState } from 'react';

import { ImageSourceChooser } from '@/components/media/ImageSourceChooser';
import { ImageViewer } from '@/components/media/ImageViewer';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Section } from '@/components/ui/Section';
import { AttachmentThumbnails } from '@/components/vet-records/AttachmentThumbnails';
import { RecognitionStatus } from '@/components/vet-records/scan/RecognitionStatus';
import { ScanLineChips } from '@/components/vet-records/scan/ScanLineChips';
import { ScanPreview } from '@/components/vet-records/scan/ScanPreview';
import { useFormAttachments } from '@/hooks/vet-records/useFormAttachments';
import { MAX_ATTACHMENT_COUNT } from '@/lib/vet-records/attachments';

/** `draftId` identifies the form to a camera result that arrives after an app restart. */
export function ScanSection({ draftId }: { draftId: string }): ReactElement {
  const { attachments, selectedAttachment: selected, ...actions } = useFormAttachments();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const mediaKeys = attachments.map(({ key }) => key);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length;

  return (
    <Section
      isPadded
      title={selected ? 'Scanned text' : 'Documents'}
      icon="scan"
      accessory={selected && `${attachments.length} of ${MAX_ATTACHMENT_COUNT} attachments`}
    >
      {attachments.length > 1 && (
        <AttachmentThumbnails
          mediaKeys={mediaKeys}
          selectedKey={selected?.key}
          onPress={actions.selectAttachment}
        />
      )}
      {selected ? (
        <>
          <ScanPreview
            key={selected.key}
            mediaKey={selected.key}
            onOpen={() => setViewerIndex(mediaKeys.indexOf(selected.key))}
            onRemove={() => actions.removeAttachment(selected)}
          />
          {selected.lines.length > 0 ? (
            <ScanLineChips lines={selected.lines} />
          ) : (
            <RecognitionStatus
              state={actions.getRecognitionState(selected.key)}
              onRecognize={() => actions.recognizeAttachment(selected.key)}
            />
          )}
        </>
      ) : (
        <FieldMessage hint="Attach an invoice or a medicine label, then tap its lines to fill in this record." />
      )}
      {remainingCount > 0 ? (
        <ImageSourceChooser
          cameraLabel="Scan document"
          requestId={draftId}
          selectionLimit={remainingCount}
          onImport={(images) => actions.addAttachments(images.map(({ key }) => key))}
        />
      ) : (
        <FieldMessage hint="This record is full. Remove an attachment to add another." />
      )}
      {viewerIndex !== null && (
        <ImageViewer
          mediaKeys={mediaKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Section>
  );
}
