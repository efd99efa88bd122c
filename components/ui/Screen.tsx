import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ScreenProps {
  /** A fixed TabHeader, StackHeader or GradientHeader, which covers the top safe area. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** Pass false when the children contain their own list or scroll view. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView
      edges={header ? ['left', 'right'] : ['top', 'left', 'right']}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {header}
      {isScrollable ? (
        <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
      ) : (
        children
      )}
      {footer}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
