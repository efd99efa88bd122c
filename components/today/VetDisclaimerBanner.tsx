import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';

export function VetDisclaimerBanner(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Touchable onPress={() => navigate('Urgent')} style={styles.banner}>
      <Icon name="medkit" size={18} color="error" />
      <View style={styles.text}>
        <Text variant="bodySmall">Not a substitute for a vet.</Text>
        <Text variant="labelStrong">See urgent signs</Text>
      </View>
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
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
