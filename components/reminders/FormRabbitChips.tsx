import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { RabbitChips } from '@/components/rabbits/RabbitChips';
import { useRabbits } from '@/hooks/rabbits/useRabbits';

/** Edits `rabbitIds` of the enclosing form. */
export function FormRabbitChips(): ReactElement {
  const { activeRabbits } = useRabbits();
  const { field, fieldState } = useController<{ rabbitIds: string[] }, 'rabbitIds'>({
    name: 'rabbitIds',
  });
  return (
    <RabbitChips
      rabbits={activeRabbits}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      hint={
        field.value.length > 1
          ? 'One tap completes a reminder for all of these rabbits.'
          : undefined
      }
    />
  );
}
