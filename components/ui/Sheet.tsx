import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle } from '@/components/ui/HeaderTitle';
import { IconButton } from '@/components/ui/IconButton';
import { SHEET_HANDLE_HEIGHT, SheetModal } from '@/components/ui/SheetModal';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { SPACING } from '@/constants/spacing';
import { DISCARD_CHANGES_OPTIONS, useConfirm } from '@/hooks/ui/useConfirm';
import { useHardwareBack } from '@/hooks/ui/useHardwareBack';

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Pass false for ListRow children, which pad themselves. */
  isPadded?: boolean;
  /** Each change scrolls to the topmost field error. */
  submitCount?: number;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  isPadded = true,
  submitCount = 0,
  footer,
  children,
}: SheetProps): ReactElement {
  const confirm = useConfirm();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only for its own input component, so the content is padded.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = windowHeight - insets.top - SHEET_HANDLE_HEIGHT - SPACING.sm;
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.md;

  async function requestClose(): Promise<void> {
    Keyboard.dismiss();
    if (!hasUnsavedChanges || (await confirm(DISCARD_CHANGES_OPTIONS))) onClose();
  }

  useHardwareBack(requestClose);

  return (
    <SheetModal
      canSwipeToDismiss={!hasUnsavedChanges}
      onDismiss={onClose}
      onBackdropPress={requestClose}
    >
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={{ maxHeight, paddingBottom }}
      >
        <View style={styles.header}>
          <HeaderTitle title={title} />
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        <SheetScrollView
          isPadded={isPadded}
          isKeyboardVisible={keyboardHeight > 0}
          submitCount={submitCount}
        >
          {children}
        </SheetScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
