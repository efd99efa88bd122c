import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { ImportedImage } from '@/lib/media/types';
import type { ImageSource } from '@/lib/services/image-picker-service';

export interface ImageImportOptions {
  /** Identifies the field across an app restart, such as `milestone:${rabbitId}`. */
  requestId: string;
  selectionLimit?: number;
  /** Called with at least one image. */
  onImport(images: ImportedImage[]): void;
}

export type ImportProblem = 'cameraDenied' | 'libraryDenied' | 'failed';

export interface ImageImport {
  importImages(source: ImageSource): void;
  /** The source whose images are being picked or stored. */
  activeSource: ImageSource | null;
  isImporting: boolean;
  problem: ImportProblem | null;
}

/** Imports images for one field. On mount it completes an import that Android interrupted. */
export function useImageImport({
  requestId,
  selectionLimit = 1,
  onImport,
}: ImageImportOptions): ImageImport {
  const { media } = useServices();
  const { id: householdId, timeZone } = useHousehold();
  const request = { requestId, householdId, timeZone };
  const {
    mutate,
    variables: source,
    data: result,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (requestedSource: ImageSource | null) =>
      requestedSource
        ? media.importImages(request, requestedSource, selectionLimit)
        : media.recoverImages(request),
    onSuccess(importResult) {
      if (importResult.status === 'imported' && importResult.images.length > 0)
        onImport(importResult.images);
    },
  });

  useEffect(() => mutate(null), [mutate]);

  function getProblem(): ImportProblem | null {
    if (result?.status === 'denied') return source === 'camera' ? 'cameraDenied' : 'libraryDenied';
    return isError || result?.failedCount ? 'failed' : null;
  }

  const activeSource = isPending ? source : null;
  return {
    importImages: mutate,
    activeSource,
    isImporting: activeSource !== null,
    problem: getProblem(),
  };
}
