import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { SECOND_MS } from '@/constants/durations';
import { SPACING } from '@/constants/spacing';
import {
  type ToastAction,
  ToastContext,
  type ToastController,
  type ToastOptions,
  useToastController,
} from '@/hooks/ui/useToast';
import { describeError } from '@/lib/api/describe-error';

const SHORT_DURATION_MS = 4 * SECOND_MS;
const LONG_DURATION_MS = 8 * SECOND_MS;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const [controller] = useState<ToastController>({
    showToast: setToast,
    hideToast: () => setToast(null),
    setBottomOffset,
  });

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <ToastOverlay toast={toast} bottomOffset={bottomOffset} />}
    </ToastContext>
  );
}

interface ToastOverlayProps {
  toast: ToastOptions;
  bottomOffset: number;
}

function ToastOverlay({ toast, bottomOffset }: ToastOverlayProps): ReactElement {
  const { showToast, hideToast } = useToastController();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottom = Math.max(bottomOffset, insets.bottom, keyboardHeight) + SPACING.sm;

  useEffect(() => {
    const durationMs = toast.actions || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  async function runAction(action: ToastAction): Promise<void> {
    hideToast();
    try {
      await action.onPress();
    } catch (error) {
      showToast({ message: describeError(error), actions: [action], isError: true });
    }
  }

  return (
    <Portal>
      <View style={[styles.overlay, { bottom }]}>
        <Toast {...toast} onActionPress={runAction} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.md, right: SPACING.md },
});
