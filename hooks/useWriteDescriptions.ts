import { useQuery } from '@tanstack/react-query';
import { flatMapAsync } from 'es-toolkit';

import { useUnits } from '@/hooks/units/useUnits';
import { useAccount } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { describeWrite, type WriteDescription } from '@/lib/format/describe-write';
import type { Write } from '@/lib/sync/types';

/** Returns a function that describes a write to any of the user's households. */
export function useWriteDescriptions(): (write: Write) => WriteDescription {
  const { syncEngine } = useServices();
  const formatter = useFormatter();
  const units = useUnits();
  const householdIds = useAccount().households.map(({ id }) => id);
  const { data: records = { rabbits: [], reminders: [] } } = useQuery({
    queryKey: ['writeContext', householdIds],
    gcTime: 0,
    queryFn: async () => ({
      rabbits: await flatMapAsync(householdIds, (id) => syncEngine.listRecords(id, 'rabbits')),
      reminders: await flatMapAsync(householdIds, (id) => syncEngine.listRecords(id, 'reminders')),
    }),
  });
  return (write) => describeWrite(write, { formatter, units, ...records });
}
