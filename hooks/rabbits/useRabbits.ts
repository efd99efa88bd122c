import type { UseQueryResult } from '@tanstack/react-query';
import { partition } from 'es-toolkit';

import { useRecords } from '@/hooks/useRecords';
import type { Rabbit } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';

interface Rabbits {
  /** The underlying query. Both lists are empty until it has loaded. */
  query: UseQueryResult<LocalRecord<Rabbit>[]>;
  activeRabbits: LocalRecord<Rabbit>[];
  archivedRabbits: LocalRecord<Rabbit>[];
}

export function useRabbits(): Rabbits {
  const query = useRecords('rabbits');
  const [archivedRabbits, activeRabbits] = partition(query.data ?? [], (rabbit) => rabbit.archived);
  return { query, activeRabbits, archivedRabbits };
}

/** Returns undefined while loading and after the rabbit has been deleted. */
export function useRabbit(rabbitId: string | undefined): LocalRecord<Rabbit> | undefined {
  return useRecords('rabbits').data?.find((rabbit) => rabbit.id === rabbitId);
}
