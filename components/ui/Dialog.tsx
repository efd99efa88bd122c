import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';

interface DialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  actions: ReactNode;
  /** Must unmount the dialog. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({ role, title, actions, onDismiss, children }: DialogProps): ReactElement {
  const { colors } = useAppTheme();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper nests two views, so a percentage would refer to the dialog's own height.
  const maxHeight = windowHeight - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.lg;
  useAnnouncement(title);

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel="Dismiss dialog"
      style={{ paddingBottom: keyboardHeight }}
      contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
    >
      <ScrollView
        role={role}
        aria-label={title}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.lg, borderRadius: RADII.dialog },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
