import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { useMediaState } from '@/hooks/media/useMediaState';

interface UploadBadgeProps {
  mediaKey: string | null;
  /** Whether the record that names `mediaKey` has a queued write. */
  isRecordPending?: boolean;
}

/** Renders nothing once the server has the file and its record. */
export function UploadBadge({
  mediaKey,
  isRecordPending = false,
}: UploadBadgeProps): ReactElement | null {
  const state = useMediaState(({ uploads }) => (mediaKey ? uploads[mediaKey]?.state : undefined));
  if (state?.status === 'failed') return <Badge label="Failed" tone="error" icon="alert-circle" />;
  if (state?.status === 'uploading') {
    return (
      <Badge label={`${Math.round(state.progress * 100)}%`} tone="primary" icon="cloud-upload" />
    );
  }
  return state?.status === 'pending' || isRecordPending ? <PendingMarker /> : null;
}
