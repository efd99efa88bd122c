import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SECTION_EDGE_WIDTH, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface SectionProps {
  /** The color of the left edge, the icon and the title. */
  color?: ColorToken;
  title?: string;
  icon?: IconName;
  /** Shown opposite the title. A string is drawn as a caption. */
  accessory?: ReactNode;
  /** Insets and spaces the children. Omit it for ListRow children, which pad themselves. */
  isPadded?: boolean;
  /** Makes the whole section one button, so the children must not contain controls. */
  onPress?: () => void;
  'aria-label'?: string;
  children?: ReactNode;
}

export function Section({
  color = 'primary',
  title,
  icon,
  accessory,
  isPadded = false,
  onPress,
  'aria-label': accessibleLabel,
  children,
}: SectionProps): ReactElement {
  const { colors } = useAppTheme();
  const style = [styles.section, { backgroundColor: colors.surface }];
  const hasHeader = title !== undefined;
  const content = (
    <>
      {hasHeader && (
        <SectionHeader
          title={title}
          color={color}
          icon={icon}
          accessory={accessory}
          trailingIcon={onPress && 'chevron-forward'}
        />
      )}
      {isPadded ? <SectionBody isBelowHeader={hasHeader}>{children}</SectionBody> : children}
      <View style={[styles.edge, { backgroundColor: colors[color] }]} />
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={accessibleLabel} onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={accessibleLabel ? 'group' : undefined} aria-label={accessibleLabel} style={style}>
      {content}
    </View>
  );
}

interface SectionBodyProps {
  isBelowHeader?: boolean;
  children: ReactNode;
}

/** A padded block for sections that mix rows with other content. */
export function SectionBody({ isBelowHeader = false, children }: SectionBodyProps): ReactElement {
  return <View style={[styles.body, isBelowHeader && styles.bodyBelowHeader]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.xs },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SECTION_EDGE_WIDTH },
  body: { gap: SPACING.md, padding: SPACING.lg },
  bodyBelowHeader: { paddingTop: 0 },
});
