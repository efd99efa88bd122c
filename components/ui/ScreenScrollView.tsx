import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

// Keeps the error message or suggestions below the focused input clear of the keyboard.
const KEYBOARD_CLEARANCE = 80;

export function ScreenScrollView({
  onRefresh,
  hasFloatingButton,
  ref,
  children,
}: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useContentBottomPadding({ hasFloatingButton });
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { flexGrow: 1 } });
