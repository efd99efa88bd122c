import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useToast } from '@/hooks/ui/useToast';
import { type RecognitionState, useTextRecognition } from '@/hooks/vet-records/useTextRecognition';
import { type Attachment, MAX_ATTACHMENT_COUNT } from '@/lib/vet-records/attachments';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

interface FormAttachments {
  attachments: Attachment[];
  selectedAttachment: Attachment | undefined;
  selectAttachment(key: string): void;
  /** Attaches the images and starts recognizing their text. */
  addAttachments(keys: string[]): void;
  removeAttachment(attachment: Attachment): void;
  recognizeAttachment(key: string): void;
  getRecognitionState(key: string): RecognitionState;
}

export function useFormAttachments(): FormAttachments {
  const { control, getValues, setValue } = useFormContext<VetRecordFormValues>();
  const showToast = useToast();
  const attachments = useWatch({ control, name: 'attachments' });
  const [selectedKey, setSelectedKey] = useState<string>();

  function updateAttachments(update: (current: Attachment[]) => Attachment[]): void {
    const updated = update(getValues('attachments')).slice(0, MAX_ATTACHMENT_COUNT);
    setValue('attachments', updated, { shouldDirty: true });
  }

  const { getRecognitionState, recognizeImages } = useTextRecognition((key, lines) =>
    updateAttachments((current) =>
      current.map((other) => (other.key === key ? { key, lines } : other)),
    ),
  );

  function addAttachments(keys: string[]): void {
    updateAttachments((current) => [...current, ...keys.map((key) => ({ key, lines: [] }))]);
    setSelectedKey(keys[0]);
    void recognizeImages(keys);
  }

  function removeAttachment(attachment: Attachment): void {
    updateAttachments((current) => current.filter(({ key }) => key !== attachment.key));
    const restoreAttachment = (): void => updateAttachments((current) => [...current, attachment]);
    showToast({
      message: 'Attachment removed',
      actions: [{ label: 'Undo', onPress: restoreAttachment }],
    });
  }

  return {
    attachments,
    selectedAttachment: attachments.find(({ key }) => key === selectedKey) ?? attachments[0],
    selectAttachment: setSelectedKey,
    addAttachments,
    removeAttachment,
    recognizeAttachment: (key) => void recognizeImages([key]),
    getRecognitionState,
  };
}
