import type { MediaState, UploadState } from '@/lib/media/types';

function countUploads({ uploads }: MediaState, statuses: UploadState['status'][]): number {
  return Object.values(uploads).filter(({ state }) => statuses.includes(state.status)).length;
}

export function countPendingUploads(state: MediaState): number {
  return countUploads(state, ['pending', 'uploading']);
}

export function countFailedUploads(state: MediaState): number {
  return countUploads(state, ['failed']);
}
