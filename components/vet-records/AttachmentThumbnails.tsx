import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { UploadBadge } from '@/components/media/UploadBadge';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AttachmentThumbnailsProps {
  mediaKeys: readonly string[];
  /** Makes the thumbnails a compact single choice. */
  selectedKey?: string;
  onPress: (mediaKey: string, index: number) => void;
}

export function AttachmentThumbnails({
  mediaKeys,
  selectedKey,
  onPress,
}: AttachmentThumbnailsProps): ReactElement {
  const { colors } = useAppTheme();
  const isSelectable = selectedKey !== undefined;
  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <Touchable
          key={mediaKey}
          role={isSelectable ? 'radio' : 'button'}
          aria-label={`Attachment ${index + 1}`}
          aria-checked={isSelectable ? mediaKey === selectedKey : undefined}
          onPress={() => onPress(mediaKey, index)}
          style={[
            styles.thumbnail,
            { borderColor: mediaKey === selectedKey ? colors.primary : 'transparent' },
          ]}
        >
          <MediaImage
            mediaKey={mediaKey}
            variant="thumbnail"
            style={isSelectable ? styles.smallImage : styles.largeImage}
          />
          {!isSelectable && (
            <View style={styles.badge}>
              <UploadBadge mediaKey={mediaKey} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: RADII.control },
  smallImage: { width: 44, height: 44, borderRadius: 6 },
  largeImage: { width: 104, height: 128, borderRadius: 6 },
  badge: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
});
