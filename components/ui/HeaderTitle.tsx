import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';

/** The title of a stack screen or sheet. It fills the row between the header's buttons. */
export function HeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
