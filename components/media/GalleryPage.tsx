import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { MediaImage } from '@/components/media/MediaImage';

/** Takes the size of its image, because the gallery derives its panning bounds from that size. */
export function GalleryPage({ mediaKey }: { mediaKey: string }): ReactElement {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <MediaImage
      mediaKey={mediaKey}
      contentFit="contain"
      isZoomable
      onLoad={({ width, height }) => setAspectRatio(width / height)}
      style={fitContainer(aspectRatio, windowSize)}
    />
  );
}
