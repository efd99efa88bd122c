import { noop } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { type FormSubmitOptions, useFormSubmit } from '@/hooks/ui/useFormSubmit';

interface InlineFormProps<Values extends FieldValues> extends FormSubmitOptions<Values, Values> {
  submitLabel: string;
  renderField: (submitForm: () => void) => ReactNode;
}

/** One field and its button. A successful `onSubmit` must unmount the form. */
export function InlineForm<Values extends FieldValues>({
  submitLabel,
  renderField,
  ...submitOptions
}: InlineFormProps<Values>): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(submitOptions, noop);
  return (
    <>
      {renderField(submitForm)}
      {errorMessage !== undefined && <Banner isInset tone="error" message={errorMessage} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
