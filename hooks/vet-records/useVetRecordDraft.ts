import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import {
  buildDraftId,
  createDraftStore,
  type DraftStore,
  type DraftSubject,
  type VetRecordDraft,
} from '@/lib/vet-records/draft';

interface VetRecordDraftAccess extends Pick<DraftStore, 'writeDraft'> {
  draftQuery: UseQueryResult<VetRecordDraft | null>;
}

export function useVetRecordDraft(subject: DraftSubject): VetRecordDraftAccess {
  const queryClient = useQueryClient();
  const { id: userId } = useAccount();
  const draftId = buildDraftId(subject);
  const store = createDraftStore(useServices(), userId, draftId);
  const queryKey = [userId, draftId];
  const draftQuery = useQuery({ queryKey, queryFn: store.readDraft });

  function writeDraft(draft: VetRecordDraft | null): Promise<void> {
    queryClient.setQueryData(queryKey, draft);
    return store.writeDraft(draft);
  }

  return { draftQuery, writeDraft };
}
