import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { RecognitionState } from '@/hooks/vet-records/useTextRecognition';
import { ApiError } from '@/lib/api/api-error';
import { describeError } from '@/lib/api/describe-error';

interface RecognitionStatusProps {
  state: RecognitionState;
  onRecognize: () => void;
}

/** Stands in for the chips of an attachment that has no recognized lines. */
export function RecognitionStatus({ state, onRecognize }: RecognitionStatusProps): ReactElement {
  if (state.status === 'completed') {
    return (
      <Banner
        isInset
        title="No text found"
        message="The image stays attached. Text reads best lying flat, in good light."
      />
    );
  }
  if (state.status === 'failed') {
    const isOffline = state.error instanceof ApiError && state.error.kind === 'unreachable';
    const cause = isOffline ? 'Reading text needs a connection.' : describeError(state.error);
    return (
      <Banner
        isInset
        tone="warning"
        icon={isOffline ? 'cloud-offline' : undefined}
        title="No text found"
        message={`${cause} The image stays attached.`}
        action={{ label: 'Retry', onPress: onRecognize }}
      />
    );
  }
  const isRunning = state.status === 'running';
  return (
    <Button
      variant="text"
      icon="text"
      label={isRunning ? 'Reading text…' : 'Read text'}
      isLoading={isRunning}
      onPress={onRecognize}
    />
  );
}
