import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';

interface GalleryHeaderProps {
  index: number;
  imageCount: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function GalleryHeader({
  index,
  imageCount,
  onIndexChange,
  onClose,
}: GalleryHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" color="onSurface" onPress={onClose} />
      {imageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous image"
            color="onSurface"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text
            variant="labelStrong"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          >
            {`${index + 1} of ${imageCount}`}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next image"
            color="onSurface"
            isDisabled={index === imageCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.sm },
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
