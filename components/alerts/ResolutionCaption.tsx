import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAttributionContext } from '@/hooks/alerts/useAttributionContext';
import { useRecords } from '@/hooks/useRecords';
import { describeAuthorship } from '@/lib/alerts/alert-text';

export function ResolutionCaption({ logId }: { logId: string }): ReactElement | null {
  const context = useAttributionContext();
  const resolution = useRecords('alertResolutions').data?.find((record) => record.logId === logId);
  if (!resolution) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      Alert resolved {describeAuthorship(resolution, context)}
    </Text>
  );
}
