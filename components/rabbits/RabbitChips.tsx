import type { ReactElement } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { ChipGroup, MultiChipGroup } from '@/components/ui/ChipGroup';
import type { FieldGroupProps } from '@/components/ui/FieldGroup';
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
  const groupProps = {
    ...fieldProps,
    label,
    isScrollable: rabbits.length > MAX_WRAPPED_CHIP_COUNT,
    options: rabbits.map((rabbit) => ({
      value: rabbit.id,
      label: rabbit.name,
      leading: <RabbitAvatar rabbit={rabbit} size={26} />,
    })),
  };

  if (allowsMultiple) return <MultiChipGroup {...groupProps} value={value} onChange={onChange} />;
  return (
    <ChipGroup
      {...groupProps}
      value={value[0] ?? null}
      onChange={(rabbitId) => onChange([rabbitId])}
    />
  );
}
