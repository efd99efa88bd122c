import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldContent, FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { ThemedTextInput } from '@/components/ui/ThemedTextInput';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** A unit, shown after the value. */
  suffix?: string;
  /** An IconButton at the end of the box. */
  action?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  suffix,
  action,
  ref,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FieldFrame error={error} hint={hint} style={style} isActive={isFocused}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.target}>
        <FieldContent label={label}>
          <ThemedTextInput
            ref={inputRef}
            aria-label={label}
            onChangeText={onChange}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline && styles.multilineInput}
            {...inputProps}
          />
          {suffix !== undefined && <Text color="onSurfaceVariant">{suffix}</Text>}
        </FieldContent>
      </Pressable>
      {action}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  multilineInput: { minHeight: 66, maxHeight: 220, textAlignVertical: 'top' },
});
