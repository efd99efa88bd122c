import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';

const FLOATING_BUTTON_CLEARANCE = 88;

/** Returns the padding that keeps the end of scrollable content above the system bar. */
export function useContentBottomPadding({ hasFloatingButton = false } = {}): number {
  const insets = useSafeAreaInsets();
  return insets.bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl);
}
