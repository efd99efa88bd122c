import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ImagePlaceholder } from '@/components/media/ImagePlaceholder';
import { useImageLoadRetry } from '@/hooks/media/useImageLoadRetry';
import { useMediaState } from '@/hooks/media/useMediaState';
import { useServices } from '@/hooks/useServices';
import { getRemoteFile, type MediaVariant } from '@/lib/media/media-api';

const FADE_DURATION_MS = 150;

interface MediaImageProps {
  mediaKey: string;
  variant?: MediaVariant;
  /** Omit it when the enclosing control or adjacent text names the image. */
  accessibilityLabel?: string;
  contentFit?: ImageContentFit;
  /** Decodes every pixel instead of downscaling to the view's size. */
  isZoomable?: boolean;
  /** Replaces the placeholder while the image is loading or unavailable. */
  fallback?: ReactNode;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
  onLoad?: (size: { width: number; height: number }) => void;
}

/** Shows the local file of `mediaKey` when there is one, and otherwise the server's. */
export function MediaImage({
  accessibilityLabel,
  style,
  ...contentProps
}: MediaImageProps): ReactElement {
  const isLabeled = Boolean(accessibilityLabel);
  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <MediaImageContent key={contentProps.mediaKey} {...contentProps} />
    </View>
  );
}

function MediaImageContent({
  mediaKey,
  variant = 'full',
  contentFit = 'cover',
  isZoomable = false,
  fallback,
  onLoad,
}: MediaImageProps): ReactElement {
  const { apiClient } = useServices();
  const areFilesListed = useMediaState((state) => state.isLoaded);
  const localUri = useMediaState((state) => state.localUris[mediaKey]);
  const { status, attemptIndex, handleLoad, handleError } = useImageLoadRetry();
  const source = localUri
    ? { uri: localUri }
    : { ...getRemoteFile(apiClient, mediaKey, variant), cacheKey: `${mediaKey}:${variant}` };

  return (
    <>
      {status !== 'loaded' &&
        (fallback ?? <ImagePlaceholder hasFailed={status === 'failed'} variant={variant} />)}
      {areFilesListed && (
        <Image
          key={attemptIndex}
          testID="media-image"
          accessibilityLabel=""
          source={source}
          cachePolicy={localUri ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          allowDownscaling={!isZoomable}
          transition={fallback ? 0 : FADE_DURATION_MS}
          onLoad={(event) => {
            handleLoad();
            onLoad?.(event.source);
          }}
          onError={handleError}
          style={styles.image}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
