import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { MediaVariant } from '@/lib/media/media-api';

const OFFLINE_CONTENT = {
  icon: 'cloud-offline-outline',
  title: 'Offline',
  message: 'It will load when you’re back online.',
} as const;

const NOT_UPLOADED_CONTENT = {
  icon: 'time-outline',
  title: 'Not uploaded yet',
  message: 'It will appear once the phone that added it is online.',
} as const;

interface ImagePlaceholderProps {
  hasFailed: boolean;
  variant: MediaVariant;
}

export function ImagePlaceholder({ hasFailed, variant }: ImagePlaceholderProps): ReactElement {
  const { colors } = useAppTheme();
  const isOffline = useSyncStatus((state) => state.isOffline);
  const { icon, title, message } = isOffline ? OFFLINE_CONTENT : NOT_UPLOADED_CONTENT;
  const isThumbnail = variant === 'thumbnail';

  return (
    <View style={[styles.placeholder, { backgroundColor: colors.surfaceInset }]}>
      <Icon
        name={hasFailed ? icon : 'image-outline'}
        size={isThumbnail ? 22 : 36}
        color={hasFailed ? 'onSurfaceVariant' : 'outline'}
      />
      {hasFailed && isThumbnail && (
        <Text variant="iconLabel" color="onSurfaceVariant" align="center" allowFontScaling={false}>
          {title}
        </Text>
      )}
      {hasFailed && !isThumbnail && (
        <View style={styles.explanation}>
          <Text variant="sectionTitle" align="center">
            {title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  explanation: { maxWidth: 260 },
});
