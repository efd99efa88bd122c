import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StorageErrorBanner } from '@/components/sync/StorageErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { useUnsavedCounts } from '@/hooks/useUnsavedCounts';
import { formatCount } from '@/lib/format/text';

export function SyncProblemBanner(): ReactElement {
  const navigation = useNavigation();
  const { failedCount } = useUnsavedCounts();
  return (
    <>
      <StorageErrorBanner />
      {failedCount > 0 && (
        <Banner
          tone="error"
          title={`${formatCount(failedCount, 'change')} not saved`}
          message="See why, and copy or retry."
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </>
  );
}
