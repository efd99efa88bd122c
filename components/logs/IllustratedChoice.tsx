import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from '@/components/ui/FieldGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { LogFormValues } from '@/lib/logs/log-form-values';

interface IllustratedChoiceProps {
  control: Control<LogFormValues>;
  name: 'mood' | 'fecalOutput';
  label: string;
  columnCount: number;
  options: { value: string | number; label: string; illustration: ReactElement }[];
}

/** A single choice among pictures. Pressing the selected one clears it. */
export function IllustratedChoice({
  control,
  name,
  label,
  columnCount,
  options,
}: IllustratedChoiceProps): ReactElement {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldGroup role="radiogroup" label={label} error={fieldState.error?.message}>
      <View style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? null : option.value)}
              style={[
                styles.option,
                { minWidth: `${100 / columnCount}%` },
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              {option.illustration}
              <Text variant="caption" color={isSelected ? 'onPrimary' : 'onSurface'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
