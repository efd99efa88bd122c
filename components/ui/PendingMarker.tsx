import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';

/** Marks a record whose latest write is still in the queue. */
export function PendingMarker(): ReactElement {
  return <Badge label="Pending" icon="cloud-upload-outline" />;
}
