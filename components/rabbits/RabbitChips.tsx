import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { Button } from '@/components/ui/Button';
import { ChipGroup, MultiChipGroup } from '@/components/ui/ChipGroup';
import type { FieldGroupProps } from '@/components/ui/FieldGroup';
import { Text } from '@/components/ui/Text';
import type { Rabbit } from '@/lib/api/types';

interface RabbitChipsProps extends Partial<FieldGroupProps> {
  rabbits: readonly Rabbit[];
  /** The selected rabbit ids. */
  value: readonly string[];
  onChange: (rabbitIds: string[]) => void;
  allowsMultiple?: boolean;
}

const MAX_WRAPPED_CHIP_COUNT = 6;

export function RabbitChips({
  rabbits,
  value,
  onChange,
  allowsMultiple = true,
  label = allowsMultiple ? 'Rabbits' : 'Rabbit',
  ...fieldProps
}: RabbitChipsProps): ReactElement {
  const isScrollable = rabbits.length > MAX_WRAPPED_CHIP_COUNT;
  // Chips beyond the edge of a scrolling row are not visible, so the initial selection comes first.
  const [initialIds] = useState(value);
  const orderedRabbits = isScrollable
    ? partition(rabbits, ({ id }) => initialIds.includes(id)).flat()
    : rabbits;
  const options = orderedRabbits.map((rabbit) => ({
    value: rabbit.id,
    label: rabbit.name,
    leading: <RabbitAvatar rabbit={rabbit} size={26} />,
  }));
  const groupProps = { ...fieldProps, label, isScrollable, options };

  if (!allowsMultiple) {
    return (
      <ChipGroup
        {...groupProps}
        value={value[0] ?? null}
        onChange={(rabbitId) => onChange([rabbitId])}
      />
    );
  }
  return (
    <View>
      <MultiChipGroup {...groupProps} value={value} onChange={onChange} />
      {isScrollable && <SelectionSummary rabbits={rabbits} value={value} onChange={onChange} />}
    </View>
  );
}

function SelectionSummary({ rabbits, value, onChange }: RabbitChipsProps): ReactElement {
  const areAllSelected = value.length === rabbits.length;
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="onSurfaceVariant">
        {value.length} of {rabbits.length} selected
      </Text>
      <Button
        variant="text"
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onChange(areAllSelected ? [] : rabbits.map(({ id }) => id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
