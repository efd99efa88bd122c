import { useLogWriter } from '@/hooks/logs/useLogWriter';
import { useServices } from '@/hooks/useServices';
import { generateId } from '@/lib/ids';
import { toIsoString } from '@/lib/time/calendar';

interface Feeding {
  rabbitIds: readonly string[];
  food: string;
}

/** Returns a function that logs a feeding at the current time, without opening the sheet. */
export function useLogFeeding(): (feeding: Feeding) => Promise<void> {
  const { clock } = useServices();
  const { createLogs } = useLogWriter();
  return ({ rabbitIds, food }) => {
    const at = toIsoString(clock.now());
    return createLogs(
      rabbitIds.map((rabbitId) => ({
        id: generateId(),
        rabbitId,
        type: 'feeding',
        at,
        data: { food },
      })),
    );
  };
}
