import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface RemovableImageProps {
  mediaKey: string;
  /** Names the image, and its button as "Remove {label}". */
  label: string;
  onRemove: () => void;
  /** The image's size and corner radius. */
  style: StyleProp<ViewStyle>;
}

export function RemovableImage({
  mediaKey,
  label,
  onRemove,
  style,
}: RemovableImageProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View>
      <MediaImage mediaKey={mediaKey} accessibilityLabel={label} style={style} />
      <Touchable
        aria-label={`Remove ${label.toLowerCase()}`}
        onPress={onRemove}
        style={styles.button}
      >
        <View style={[styles.circle, { backgroundColor: colors.inverseSurface }]}>
          <Icon name="close" size={18} color="inverseOnSurface" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: RADII.control,
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
