import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { UploadBadge } from '@/components/media/UploadBadge';
import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMediaState } from '@/hooks/media/useMediaState';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberNames } from '@/hooks/useMemberNames';
import { usePermissions } from '@/hooks/usePermissions';
import type { Photo } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';

export function PhotoDetails({ photo }: { photo: LocalRecord<Photo> }): ReactElement {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const getMemberName = useMemberNames();
  const deletePhoto = useConfirmedDelete('photos', 'photo');
  const hasUploadFailed = useMediaState(
    ({ uploads }) => uploads[photo.key]?.state.status === 'failed',
  );
  const canModify = usePermissions().canModify('photos', photo);

  function openForm(): void {
    navigation.navigate('PhotoForm', { rabbitId: photo.rabbitId, photoId: photo.id });
  }

  return (
    <View style={styles.details}>
      {hasUploadFailed ? (
        <UploadFailureBanner isInset mediaKeys={[photo.key]} />
      ) : (
        <UploadBadge mediaKey={photo.key} isRecordPending={photo.isPending} />
      )}
      {photo.caption !== null && (
        <ScrollView style={styles.caption}>
          <Text variant="sectionTitle">{photo.caption}</Text>
        </ScrollView>
      )}
      <View style={styles.row}>
        <View style={styles.attribution}>
          <Text variant="bodySmall">{formatDateTime(Date.parse(photo.takenAt))}</Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
          >{`Added by ${getMemberName(photo.authorId)}`}</Text>
        </View>
        {canModify && (
          <>
            <IconButton
              icon="create-outline"
              label="Edit photo"
              color="onSurface"
              onPress={openForm}
            />
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              color="error"
              onPress={() => void deletePhoto(photo)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, padding: SPACING.lg },
  caption: { maxHeight: 132 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  attribution: { flex: 1 },
});
