import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { listOptions } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import type { RabbitTabName } from '@/hooks/navigation/routes';
import { useAppTheme } from '@/hooks/useAppTheme';

const TABS = listOptions<RabbitTabName>({
  logs: 'Logs',
  trends: 'Trends',
  reminders: 'Reminders',
  vet: 'Vet',
  photos: 'Photos',
  milestones: 'Milestones',
});

const TAB_PADDING = 5;

interface RabbitTabBarProps {
  selectedTab: RabbitTabName;
  onSelect: (tab: RabbitTabName) => void;
}

export function RabbitTabBar({ selectedTab, onSelect }: RabbitTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = TABS.findIndex(({ value }) => value === selectedTab);
  // When the tabs overflow, scrolling in proportion to the index keeps the selected one visible.
  const scrollOffset =
    (Math.max(0, contentWidth - windowWidth) * selectedIndex) / (TABS.length - 1);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={[styles.bar, { borderColor: colors.surfaceInset }]}
      contentContainerStyle={styles.content}
    >
      {TABS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedTab}
          onPress={() => onSelect(value)}
          style={styles.tab}
        >
          <Text
            variant="labelStrong"
            color={value === selectedTab ? 'rabbits' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          >
            {label}
          </Text>
          {value === selectedTab && (
            <View style={[styles.indicator, { backgroundColor: colors.rabbits }]} />
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.sm },
  tab: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
  },
  indicator: { position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 3 },
});
