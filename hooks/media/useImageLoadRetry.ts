import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { computeRetryDelayMs } from '@/lib/sync/backoff';

export interface ImageLoadRetry {
  /** Stays `failed` during a retry, so that the placeholder does not flicker. */
  status: 'loading' | 'loaded' | 'failed';
  /** Use as the image's `key`: it changes when the image must be requested again. */
  attemptIndex: number;
  handleLoad(): void;
  handleError(): void;
}

/** Retries a failed image with backoff while the server is reachable. */
export function useImageLoadRetry(): ImageLoadRetry {
  const { clock } = useServices();
  const isOffline = useSyncStatus((state) => state.isOffline);
  const [status, setStatus] = useState<ImageLoadRetry['status']>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (failureCount === attemptIndex || isOffline) return;
    return clock.setTimer(() => setAttemptIndex(failureCount), computeRetryDelayMs(failureCount));
  }, [attemptIndex, clock, failureCount, isOffline]);

  function handleError(): void {
    setStatus('failed');
    setFailureCount(attemptIndex + 1);
  }

  return { status, attemptIndex, handleLoad: () => setStatus('loaded'), handleError };
}
