import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { RADII, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { ConfirmOptions } from '@/hooks/ui/useConfirm';
import { useAppTheme } from '@/hooks/useAppTheme';
import { normalizeSearchText } from '@/lib/format/search';

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  confirmationText = '',
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper nests two views, so a percentage would refer to the dialog's own height.
  const maxHeight = windowHeight - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.lg;
  const [typedText, setTypedText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMatch = normalizeSearchText(typedText) === normalizeSearchText(confirmationText);
  useAnnouncement(title);

  function handleConfirm(): void {
    setIsSubmitted(true);
    if (isMatch) onClose(true);
  }

  return (
    <Modal
      visible
      onDismiss={() => onClose(false)}
      overlayAccessibilityLabel="Dismiss dialog"
      style={{ paddingBottom: keyboardHeight }}
      contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
        {confirmationText !== '' && (
          <TextField
            label={`Type “${confirmationText}” to confirm`}
            value={typedText}
            onChange={setTypedText}
            error={
              isSubmitted && !isMatch ? `That doesn’t match “${confirmationText}”.` : undefined
            }
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <View style={styles.actions}>
          {cancelLabel !== null && (
            <Button variant="text" label={cancelLabel} onPress={() => onClose(false)} />
          )}
          <Button
            isCompact
            isDestructive={isDestructive}
            label={confirmLabel}
            onPress={handleConfirm}
          />
        </View>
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
