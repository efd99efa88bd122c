import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ImageGallery, type ImageGalleryProps } from '@/components/media/ImageGallery';

/** Shows an `ImageGallery` over the whole app while it is mounted. */
export function ImageViewer(galleryProps: ImageGalleryProps): ReactElement {
  return (
    <Modal
      aria-label="Image viewer"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={galleryProps.onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ImageGallery {...galleryProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
