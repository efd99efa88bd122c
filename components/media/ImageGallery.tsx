import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryProps, type GalleryRefType } from 'react-native-zoom-toolkit';

import { GalleryHeader } from '@/components/media/GalleryHeader';
import { GalleryPage } from '@/components/media/GalleryPage';
import { SPACING } from '@/constants/spacing';
import { darkTheme } from '@/constants/themes';

const DISMISS_DISTANCE = 160;
const BACKGROUND_COLOR = '#05090A';
const OVERLAY_COLOR = `${BACKGROUND_COLOR}D9`;

export interface ImageGalleryProps {
  /** Must not be empty. */
  mediaKeys: readonly string[];
  initialIndex: number;
  onClose: () => void;
  /** Renders the panel below the image at `index`. */
  renderDetails?: (index: number) => ReactNode;
}

/** Fills its parent with zoomable, swipeable images. It is dark in both themes. */
export function ImageGallery({
  mediaKeys,
  initialIndex,
  onClose,
  renderDetails,
}: ImageGalleryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const isDismissed = useSharedValue(false);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [selection, setSelection] = useState({ index: initialIndex, key: mediaKeys[initialIndex] });

  // A sync can change the list. The selected image stays; a deleted one yields to its neighbor.
  const selectedKeyIndex = mediaKeys.findIndex((key) => key === selection.key);
  const index =
    selectedKeyIndex >= 0 ? selectedKeyIndex : Math.min(selection.index, mediaKeys.length - 1);

  function selectIndex(newIndex: number): void {
    setSelection({ index: newIndex, key: mediaKeys[newIndex] });
  }

  function scrollToIndex(newIndex: number): void {
    selectIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  // Called on every frame. With reduced motion the library reports no release, so none is awaited.
  const handleVerticalPull: GalleryProps['onVerticalPull'] = ({ translateY }) => {
    'worklet';
    if (Math.abs(translateY) < DISMISS_DISTANCE || isDismissed.get()) return;
    isDismissed.set(true);
    scheduleOnRN(onClose);
  };

  // The library detects a pull by its initial velocity, so a slow one arrives as an ordinary pan.
  const handlePanEnd: GalleryProps['onPanEnd'] = ({ translationX, translationY }) => {
    const isZoomed = galleryRef.current?.getState().scale !== 1;
    const verticalExcess = Math.abs(translationY) - Math.abs(translationX);
    if (!isZoomed && verticalExcess >= DISMISS_DISTANCE) onClose();
  };

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.gallery}>
        <View aria-hidden style={styles.pages}>
          <Gallery
            key={mediaKeys.join()}
            ref={galleryRef}
            data={[...mediaKeys]}
            keyExtractor={(key) => key}
            renderItem={(key) => <GalleryPage mediaKey={key} />}
            initialIndex={index}
            windowSize={3}
            gap={SPACING.lg}
            tapOnEdgeToItem={false}
            onIndexChange={selectIndex}
            onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
            onPanEnd={handlePanEnd}
            onVerticalPull={handleVerticalPull}
          />
        </View>
        {areControlsVisible && (
          <View style={[styles.overlay, { top: 0, paddingTop: insets.top }]}>
            <GalleryHeader
              index={index}
              imageCount={mediaKeys.length}
              onIndexChange={scrollToIndex}
              onClose={onClose}
            />
          </View>
        )}
        {areControlsVisible && renderDetails && (
          <View style={[styles.overlay, { bottom: 0, paddingBottom: insets.bottom }]}>
            {renderDetails(index)}
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: BACKGROUND_COLOR },
  // Confines the z-indexes that the library gives its pages, so the overlays stay above them.
  pages: { flex: 1, isolation: 'isolate' },
  overlay: { position: 'absolute', left: 0, right: 0, backgroundColor: OVERLAY_COLOR },
});
