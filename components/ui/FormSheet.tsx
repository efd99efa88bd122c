import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { type FormSubmitOptions, useFormSubmit } from '@/hooks/ui/useFormSubmit';

interface FormSheetProps<Input extends FieldValues, Output> extends FormSubmitOptions<
  Input,
  Output
> {
  title: string;
  submitLabel?: string;
  /** Must unmount the sheet. Also called after a save. */
  onClose: () => void;
  /** Whether closing asks first. Defaults to the form's `isDirty`. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  submitLabel = 'Save',
  onClose,
  hasUnsavedChanges,
  children,
  ...submitOptions
}: FormSheetProps<Input, Output>): ReactElement {
  const { form } = submitOptions;
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, submitCount, errorMessage } = useFormSubmit(
    submitOptions,
    onClose,
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={hasUnsavedChanges ?? isDirty}
      submitCount={submitCount}
      footer={
        <>
          {errorMessage !== undefined && (
            <Banner isInset tone="error" title="Not saved" message={errorMessage} />
          )}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
