import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { UploadBadge } from '@/components/media/UploadBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/hooks/useFormatter';
import type { DatedPhoto } from '@/lib/photos/photo-grid';

interface PhotoTileProps extends DatedPhoto {
  onPress: () => void;
}

export function PhotoTile({ photo, date, onPress }: PhotoTileProps): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <Touchable
      aria-label={`${photo.caption ?? 'Photo'}, ${formatDate(date)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <MediaImage mediaKey={photo.key} variant="thumbnail" style={styles.image} />
      <View style={styles.label}>
        <Text variant="captionStrong">{formatDate(date, 'dayMonth')}</Text>
        {photo.caption !== null && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {photo.caption}
          </Text>
        )}
      </View>
      <View style={styles.badge}>
        <UploadBadge mediaKey={photo.key} isRecordPending={photo.isPending} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs, padding: SPACING.xs, borderRadius: RADII.control },
  image: { aspectRatio: 1, borderRadius: RADII.control },
  label: { paddingHorizontal: 2 },
  badge: { position: 'absolute', top: SPACING.sm, left: 0, right: 0, alignItems: 'center' },
});
