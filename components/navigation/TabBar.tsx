import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { TABS } from '@/constants/tabs';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <BottomBar
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.outline,
        },
      ]}
    >
      {TABS.map(({ name, icon, color }, index) => {
        const isSelected = index === state.index;
        const contentColor = isSelected ? color : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <SelectionIndicator isSelected={isSelected}>
              <Icon name={icon} size={22} color={contentColor} />
            </SelectionIndicator>
            <Text
              variant="tabLabel"
              color={contentColor}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACING.sm },
});
