import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SECTION_EDGE_WIDTH, SPACING } from '@/constants/spacing';
import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/api/types';
import { formatCount } from '@/lib/format/text';
import {
  buildPhotoGrid,
  type DatedPhoto,
  GRID_COLUMN_COUNT,
  type PhotoGridItem,
} from '@/lib/photos/photo-grid';
import type { LocalRecord } from '@/lib/sync/types';

interface PhotoGridProps {
  /** Newest first. */
  photos: readonly LocalRecord<Photo>[];
  hasFloatingButton: boolean;
}

export function PhotoGrid({ photos, hasFloatingButton }: PhotoGridProps): ReactElement {
  const { syncEngine } = useServices();
  const { timeZone } = useFormatter();
  const paddingBottom = useContentBottomPadding({ hasFloatingButton });
  const refreshProps = usePullToRefresh(syncEngine.syncAll);
  return (
    <FlatList
      data={buildPhotoGrid(photos, timeZone)}
      keyExtractor={(item) => item.key}
      renderItem={({ item, index }) => <GridItem item={item} isFirst={index === 0} />}
      windowSize={5}
      ListHeaderComponent={<UploadFailureBanner mediaKeys={photos.map(({ key }) => key)} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function GridItem({ item, isFirst }: { item: PhotoGridItem; isFirst: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const hasGap = item.type === 'month' && !isFirst;
  return (
    <View style={[hasGap && styles.gap, { backgroundColor: colors.surface }]}>
      {item.type === 'month' ? (
        <SectionHeader
          color="water"
          title={formatDate(item.date, 'monthYear')}
          accessory={formatCount(item.photoCount, 'photo')}
        />
      ) : (
        <PhotoRow photos={item.photos} />
      )}
      <View style={[styles.edge, { backgroundColor: colors.water }]} />
    </View>
  );
}

function PhotoRow({ photos }: { photos: readonly DatedPhoto[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {photos.map(({ photo, date }) => (
        <View key={photo.id} style={styles.column}>
          <PhotoTile
            photo={photo}
            date={date}
            onPress={() =>
              navigation.navigate('PhotoViewer', { rabbitId: photo.rabbitId, photoId: photo.id })
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { marginTop: SPACING.xs },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SECTION_EDGE_WIDTH },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  column: { width: `${100 / GRID_COLUMN_COUNT}%` },
});
