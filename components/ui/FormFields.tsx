import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  type ChipGroupBaseProps,
  MultiChipGroup,
  type OptionValue,
} from '@/components/ui/ChipGroup';
import { DateField, type DateFieldProps } from '@/components/ui/DateField';
import { DateTimeField, type DateTimeFieldProps } from '@/components/ui/DateTimeField';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { Suggestions } from '@/components/ui/Suggestions';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';

/** The props of a field whose value and error come from react-hook-form. */
type BoundProps<Props, Values extends FieldValues> = Omit<
  Props,
  'value' | 'onChange' | 'onClear' | 'error'
> & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
};

interface ClearableProps {
  /** Lets the user reset the value to null. */
  isOptional?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  suggestions,
  style,
  ...fieldProps
}: BoundProps<TextFieldProps & { suggestions?: readonly string[] }, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={[styles.textField, style]}>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      {suggestions && <Suggestions candidates={suggestions} query={value} onSelect={onChange} />}
    </View>
  );
}

export function FormChipGroup<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...groupProps
}: BoundProps<ChipGroupBaseProps<OptionValue> & ClearableProps, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues>({
  control,
  name,
  ...groupProps
}: BoundProps<ChipGroupBaseProps<OptionValue>, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiChipGroup
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: BoundProps<SelectFieldProps<OptionValue>, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...fieldProps
}: BoundProps<DateFieldProps & ClearableProps, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: BoundProps<DateTimeFieldProps, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: BoundProps<SwitchRowProps, Values>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({ textField: { gap: SPACING.xs } });
