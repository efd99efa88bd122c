import { xor } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldGroup, type FieldGroupProps } from '@/components/ui/FieldGroup';
import type { IconName } from '@/constants/icons';

export type OptionValue = string | number;

export interface ChipOption<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  leading?: ReactElement;
  'aria-label'?: string;
}

export interface ChipGroupBaseProps<Value extends OptionValue> extends FieldGroupProps {
  options: readonly ChipOption<Value>[];
  isScrollable?: boolean;
  /** Follows the last chip. */
  trailing?: ReactNode;
}

interface ChipGroupProps<Value extends OptionValue> extends ChipGroupBaseProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the choice optional: called when the selected chip is pressed again. */
  onClear?: () => void;
}

interface MultiChipGroupProps<Value extends OptionValue> extends ChipGroupBaseProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value: selectedValue,
  onChange,
  onClear,
  isScrollable,
  trailing,
  ...groupProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldGroup role="radiogroup" {...groupProps}>
      <ChipRow isScrollable={isScrollable}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => (value === selectedValue ? onClear?.() : onChange(value))}
          />
        ))}
        {trailing}
      </ChipRow>
    </FieldGroup>
  );
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value: selectedValues,
  onChange,
  isScrollable,
  trailing,
  ...groupProps
}: MultiChipGroupProps<Value>): ReactElement {
  return (
    <FieldGroup {...groupProps}>
      <ChipRow isScrollable={isScrollable}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(xor(selectedValues, [value]))}
          />
        ))}
        {trailing}
      </ChipRow>
    </FieldGroup>
  );
}
