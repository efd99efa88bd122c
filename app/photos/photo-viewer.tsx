import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { ImageGallery } from '@/components/media/ImageGallery';
import { PhotoDetails } from '@/components/photos/PhotoDetails';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { usePhotos } from '@/hooks/photos/usePhotos';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { rabbitId, photoId } = route.params;
  const photosQuery = usePhotos(rabbitId);
  const photos = photosQuery.data;
  const isFocused = useIsFocused();
  const isLastPhotoDeleted = photos?.length === 0;

  useEffect(() => {
    if (isLastPhotoDeleted && isFocused) navigation.goBack();
  }, [isFocused, isLastPhotoDeleted, navigation]);

  if (!photos || isLastPhotoDeleted) {
    return (
      <Screen header={<StackHeader backButton="close" title="Photo" />}>
        <QueryState query={photosQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <ImageGallery
      mediaKeys={photos.map(({ key }) => key)}
      initialIndex={Math.max(
        0,
        photos.findIndex(({ id }) => id === photoId),
      )}
      onClose={() => navigation.goBack()}
      renderDetails={(index) => photos[index] && <PhotoDetails photo={photos[index]} />}
    />
  );
}
