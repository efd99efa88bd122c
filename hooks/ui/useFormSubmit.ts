import { useRef, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeError } from '@/lib/api/describe-error';

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Rejecting shows an error and keeps the form. Resolving to `false` only keeps the form. */
  onSubmit: (values: Output) => Promise<unknown>;
}

interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  submitCount: number;
  errorMessage: string | undefined;
}

/** Validates and submits a form at most once, then calls `onSaved`, which must close the form. */
export function useFormSubmit<Input extends FieldValues, Output>(
  { form, onSubmit }: FormSubmitOptions<Input, Output>,
  onSaved: () => void,
): FormSubmit {
  const { isSubmitting, submitCount } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string>();
  // Stays true after a save, since the button remains pressable during the closing animation.
  const isLockedRef = useRef(false);

  async function validateAndSave(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      isSaved = (await onSubmit(values)) !== false;
    })();
    return isSaved;
  }

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setErrorMessage(undefined);
    const isSaved = await validateAndSave().catch((error: unknown) => {
      setErrorMessage(describeError(error));
      return false;
    });
    isLockedRef.current = isSaved;
    if (isSaved) onSaved();
  }

  return { submitForm, isSubmitting, submitCount, errorMessage };
}
