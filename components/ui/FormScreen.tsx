import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldErrorScope } from '@/components/ui/FieldErrorScope';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMediaState } from '@/hooks/media/useMediaState';
import { DISCARD_CHANGES_OPTIONS, useConfirm } from '@/hooks/ui/useConfirm';
import { type FormSubmitOptions, useFormSubmit } from '@/hooks/ui/useFormSubmit';

interface FormScreenProps<Input extends FieldValues, Output> extends FormSubmitOptions<
  Input,
  Output
> {
  title: string;
  submitLabel?: string;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?: () => void;
  /** Called when the user agrees to discard their changes. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** To leave without the discard question, as after a deletion, call `form.reset()` first. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  submitLabel = 'Save',
  onSaved,
  onDiscard,
  children,
  ...submitOptions
}: FormScreenProps<Input, Output>): ReactElement {
  const { form } = submitOptions;
  const navigation = useNavigation();
  const confirm = useConfirm();
  // A picked image reaches the form only after it has been compressed and stored.
  const isStoringImages = useMediaState((state) => state.isStoringImages);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isSavedRef = useRef(false);
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, submitCount, errorMessage } = useFormSubmit(
    submitOptions,
    () => {
      isSavedRef.current = true;
      (onSaved ?? navigation.goBack)();
    },
  );

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isSavedRef.current && !isEqual(form.getValues(), defaultValues)) {
      if (!(await confirm(DISCARD_CHANGES_OPTIONS))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  const submitButton = (
    <Button
      isCompact
      label={submitLabel}
      isLoading={isSubmitting || isStoringImages}
      onPress={submitForm}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader backButton="close" title={title} accessory={submitButton} />}
    >
      {errorMessage !== undefined && (
        <Banner tone="error" title="Not saved" message={errorMessage} />
      )}
      <ScreenScrollView ref={scrollViewRef}>
        <FieldErrorScope scrollViewRef={scrollViewRef} submitCount={submitCount}>
          <FormProvider {...form}>{children}</FormProvider>
        </FieldErrorScope>
      </ScreenScrollView>
    </Screen>
  );
}
