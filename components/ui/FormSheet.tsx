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
  form,
  onSubmit,
}: FormSheetProps<Input, Output>): ReactElement {
  const { isDirty, submitCount } = useFormState({ control: form.control });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={hasUnsavedChanges ?? isDirty}
      submitCount={submitCount}
      footer={
        <SubmitFooter form={form} label={submitLabel} onSubmit={onSubmit} onSaved={onClose} />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

interface SubmitFooterProps<Input extends FieldValues, Output> extends FormSubmitOptions<
  Input,
  Output
> {
  label: string;
  onSaved: () => void;
}

/** Owns the submit state, so that a press of Save does not render the whole sheet. */
function SubmitFooter<Input extends FieldValues, Output>({
  label,
  onSaved,
  ...submitOptions
}: SubmitFooterProps<Input, Output>): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(submitOptions, onSaved);
  return (
    <>
      {errorMessage !== undefined && (
        <Banner isInset tone="error" title="Not saved" message={errorMessage} />
      )}
      <Button label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
