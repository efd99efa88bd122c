import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { ConfirmOptions } from '@/hooks/ui/useConfirm';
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
  const [typedText, setTypedText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMatch = normalizeSearchText(typedText) === normalizeSearchText(confirmationText);

  function handleConfirm(): void {
    setIsSubmitted(true);
    if (isMatch) onClose(true);
  }

  const actions = (
    <>
      {cancelLabel !== null && (
        <Button variant="text" label={cancelLabel} onPress={() => onClose(false)} />
      )}
      <Button
        isCompact
        isDestructive={isDestructive}
        label={confirmLabel}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Dialog role="alertdialog" title={title} actions={actions} onDismiss={() => onClose(false)}>
      {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
      {confirmationText !== '' && (
        <TextField
          label={`Type “${confirmationText}” to confirm`}
          value={typedText}
          onChange={setTypedText}
          error={isSubmitted && !isMatch ? `That doesn’t match “${confirmationText}”.` : undefined}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Dialog>
  );
}
