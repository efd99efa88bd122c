import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { usePermissions } from '@/hooks/usePermissions';
import type { Rabbit } from '@/lib/api/types';

export function PhotosTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const navigation = useNavigation();
  const photosQuery = usePhotos(rabbit.id);
  const canAdd = usePermissions().canCreate('photos');
  const addAction: ButtonAction = {
    label: 'Add photo',
    icon: 'camera',
    onPress: () => navigation.navigate('PhotoForm', { rabbitId: rabbit.id }),
  };

  if (photosQuery.data?.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="photos"
          title="No photos yet"
          message={
            canAdd
              ? `Watch ${rabbit.name} grow, one photo at a time.`
              : `Photos of ${rabbit.name} appear here when someone adds them.`
          }
          action={canAdd ? addAction : undefined}
        />
      </ScreenScrollView>
    );
  }
  return (
    <QueryState query={photosQuery}>
      {(photos) => (
        <>
          <PhotoGrid photos={photos} hasFloatingButton={canAdd} />
          {canAdd && <FloatingButton {...addAction} />}
        </>
      )}
    </QueryState>
  );
}
