import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/ui/GradientHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';

interface TabHeaderProps {
  /** A string is drawn as the screen title. */
  title: ReactNode;
  /** The line above the title. */
  caption?: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, caption, accessory, children }: TabHeaderProps): ReactElement {
  return (
    <GradientHeader>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {caption !== undefined && (
              <Text
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
              >
                {caption}
              </Text>
            )}
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant="screenTitle"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {accessory}
        </View>
        {children}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
