import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';

export function VetDisclaimerBanner(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Touchable onPress={() => navigate('Urgent')} style={styles.banner}>
      <Icon name="medkit" size={18} color="error" />
      <Text variant="bodySmall" style={styles.text}>
        Not a substitute for a vet. <Text variant="labelStrong">See urgent signs</Text>
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
