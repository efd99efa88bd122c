import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useMediaState } from '@/hooks/media/useMediaState';
import { useErrorToast } from '@/hooks/ui/useToast';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/format/text';
import type { UploadFailureReason } from '@/lib/media/types';

const FAILURE_MESSAGES: Record<UploadFailureReason, string> = {
  forbidden: 'Not allowed. Ask an owner to check your role.',
  tooLarge: 'The file is larger than the server accepts.',
  invalid: 'The file could not be read.',
};

interface UploadFailureBannerProps {
  /** Defaults to every upload of the signed-in user. */
  mediaKeys?: readonly (string | null)[];
  isInset?: boolean;
}

/** Explains the failed uploads among `mediaKeys` and offers to retry them. */
export function UploadFailureBanner({
  mediaKeys,
  isInset,
}: UploadFailureBannerProps): ReactElement | null {
  const { media } = useServices();
  const showError = useErrorToast();
  const uploads = useMediaState((state) => state.uploads);
  const failures = Object.values(uploads).flatMap(({ key, state }) =>
    state.status === 'failed' && (!mediaKeys || mediaKeys.includes(key))
      ? [{ key, reason: state.reason }]
      : [],
  );
  const [firstFailure] = failures;
  if (!firstFailure) return null;

  function retryUploads(): void {
    Promise.all(failures.map(({ key }) => media.retryUpload(key))).catch(showError);
  }

  return (
    <Banner
      tone="error"
      isInset={isInset}
      title={`${formatCount(failures.length, 'image')} not uploaded`}
      message={FAILURE_MESSAGES[firstFailure.reason]}
      action={{ label: 'Retry', onPress: retryUploads }}
    />
  );
}
