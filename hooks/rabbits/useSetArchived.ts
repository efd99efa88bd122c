import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Rabbit } from '@/lib/api/types';

/** Returns a function that archives or unarchives a rabbit and offers Undo. */
export function useSetArchived(): (rabbit: Rabbit, archived: boolean) => Promise<void> {
  const { updateRecord } = useRecordWriter();
  const showToast = useToast();
  return async (rabbit, archived) => {
    const updatedRabbit = await updateRecord('rabbits', rabbit, { archived });
    showToast({
      message: `${rabbit.name} ${archived ? 'archived' : 'unarchived'}`,
      actions: [
        {
          label: 'Undo',
          onPress: () => updateRecord('rabbits', updatedRabbit, { archived: !archived }),
        },
      ],
    });
  };
}
