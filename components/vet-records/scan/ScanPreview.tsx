import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ScanPreviewProps {
  mediaKey: string;
  onOpen: () => void;
  onRemove: () => void;
}

const MAX_WINDOW_HEIGHT_RATIO = 0.3;

/** Shows the scan at full width, so that it stays legible, in a frame that scrolls. */
export function ScanPreview({ mediaKey, onOpen, onRemove }: ScanPreviewProps): ReactElement {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <View style={styles.frame}>
      <ScrollView
        nestedScrollEnabled
        bounces={false}
        style={{ maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }}
      >
        <Touchable aria-label="Scanned document" onPress={onOpen}>
          <MediaImage
            mediaKey={mediaKey}
            onLoad={(size) => setAspectRatio(size.width / size.height)}
            style={[styles.image, { aspectRatio }]}
          />
        </Touchable>
      </ScrollView>
      <View style={[styles.actions, { backgroundColor: colors.surfaceInset }]}>
        <IconButton
          icon="expand-outline"
          label="Zoom in on the scan"
          color="onSurface"
          onPress={onOpen}
        />
        <IconButton
          icon="trash-outline"
          label="Remove attachment"
          color="onSurface"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', minHeight: 44, borderRadius: RADII.control },
  image: { width: '100%' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomLeftRadius: RADII.control,
  },
});
