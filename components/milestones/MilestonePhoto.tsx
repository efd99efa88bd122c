import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ImageViewer } from '@/components/media/ImageViewer';
import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';

interface MilestonePhotoProps {
  mediaKey: string;
  title: string;
}

export function MilestonePhoto({ mediaKey, title }: MilestonePhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`View photo of ${title}`}
        onPress={() => setIsViewerOpen(true)}
        style={styles.button}
      >
        <MediaImage mediaKey={mediaKey} style={styles.image} />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer
          mediaKeys={[mediaKey]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
          renderDetails={() => (
            <Text variant="sectionTitle" style={styles.title}>
              {title}
            </Text>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: 2, borderRadius: RADII.control },
  image: { aspectRatio: 3 / 2, borderRadius: RADII.control },
  title: { padding: SPACING.lg },
});
