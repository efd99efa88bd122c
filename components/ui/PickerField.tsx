import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldContent, FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';

interface PickerValueProps {
  label: string;
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
}

interface PickerFieldProps extends FieldProps, PickerValueProps {
  isOpen?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

const DEFAULT_PLACEHOLDER = 'Not set';

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
  label,
  valueText,
  placeholder = DEFAULT_PLACEHOLDER,
  icon,
  isOpen,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const canClear = onClear !== undefined && Boolean(valueText);

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps} isActive={isOpen}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        onPress={handlePress}
        style={styles.fill}
      >
        <PickerValue
          label={label}
          valueText={valueText}
          placeholder={placeholder}
          icon={canClear ? undefined : icon}
        />
      </Touchable>
      {canClear && (
        <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
      )}
    </FieldFrame>
  );
}

export function PickerValue({
  label,
  valueText,
  placeholder = DEFAULT_PLACEHOLDER,
  icon,
}: PickerValueProps): ReactElement {
  return (
    <FieldContent label={label}>
      <Text color={valueText ? 'onSurface' : 'onSurfaceVariant'} style={styles.fill}>
        {valueText || placeholder}
      </Text>
      {icon && <Icon name={icon} size={18} />}
    </FieldContent>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
