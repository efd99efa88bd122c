import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { OptionValue } from '@/components/ui/ChipGroup';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { PickerField, PickerValue } from '@/components/ui/PickerField';
import { FONT_FAMILIES } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  /** A picker always has a selection, so an optional choice needs its own option, such as ''. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** On iOS the picker is a wheel that expands below the field. On Android it is a dropdown. */
export function SelectField<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  style,
  ...messageProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    )),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={style}>
        <PickerField
          {...messageProps}
          label={label}
          valueText={valueText}
          icon={isWheelOpen ? 'chevron-up' : 'chevron-down'}
          isOpen={isWheelOpen}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        />
        {isWheelOpen && (
          <Picker {...pickerProps} itemStyle={[styles.wheelItem, { color: colors.onSurface }]} />
        )}
      </View>
    );
  }
  return (
    <FieldFrame {...messageProps} style={style}>
      <View aria-hidden style={styles.value}>
        <PickerValue label={label} valueText={valueText} icon="chevron-down" />
      </View>
      <Picker {...pickerProps} mode="dropdown" style={styles.dropdown} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONT_FAMILIES.regular, fontSize: 18 },
  value: { flex: 1 },
  // Covers the field to receive its touches. TalkBack skips a view whose opacity is 0.
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
