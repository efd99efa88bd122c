import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

/** Returns themed RefreshControl props that show the spinner until `onRefresh` settles. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
