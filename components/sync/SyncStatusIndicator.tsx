import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function SyncStatusIndicator(): ReactElement {
  const navigation = useNavigation();
  const { label, icon, color } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.button}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});
