import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function StorageErrorBanner(): ReactElement | null {
  const hasStorageError = useSyncStatus((state) => state.storageError !== null);
  if (!hasStorageError) return null;
  return (
    <Banner
      tone="error"
      title="This phone couldn’t store your data"
      message="What you see may be out of date. Free up some space, then sync again."
    />
  );
}
