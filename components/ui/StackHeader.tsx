import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle } from '@/components/ui/HeaderTitle';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface StackHeaderProps {
  title: string;
  accessory?: ReactNode;
  backButton?: keyof typeof BACK_BUTTONS;
  backgroundColor?: ColorToken;
}

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function StackHeader({
  title,
  accessory,
  backButton = 'back',
  backgroundColor = 'background',
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors[backgroundColor] }}>
      <View style={styles.row}>
        <IconButton {...BACK_BUTTONS[backButton]} color="onSurface" onPress={navigation.goBack} />
        <HeaderTitle title={title} />
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
  },
});
