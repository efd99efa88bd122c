import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import type { TextVariant } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ListRowContentProps {
  title: string;
  titleColor?: ColorToken;
  titleVariant?: TextVariant;
  /** A string is drawn as a caption. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: ColorToken;
  leading?: ReactNode;
  /** Non-interactive content. Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export interface ListRowProps
  extends ListRowContentProps, Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  onPress?: () => void;
  /** Controls at the end of the row, outside its pressable area. */
  actions?: ReactNode;
  hasDivider?: boolean;
}

export function ListRow({
  onPress,
  actions,
  hasDivider = true,
  trailing,
  role,
  'aria-label': accessibleLabel,
  'aria-checked': isChecked,
  ...contentProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const chevron = onPress && !actions && <Icon name="chevron-forward" size={18} />;
  const content = (
    <ListRowContent {...contentProps} trailing={trailing === undefined ? chevron : trailing} />
  );
  const contentStyle = [styles.content, Boolean(actions) && styles.contentBeforeActions];

  return (
    <View style={[styles.row, hasDivider && styles.divided, { borderColor: colors.divider }]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibleLabel}
          aria-checked={isChecked}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function ListRowContent({
  title,
  titleColor,
  titleVariant = 'rowTitle',
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
}: ListRowContentProps): ReactElement {
  return (
    <>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  divided: { borderTopWidth: 1 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The actions wrap to their own line when large text leaves the content less than this width.
  contentBeforeActions: { flexBasis: 140, paddingRight: SPACING.xs },
  icon: { width: 32, alignItems: 'center' },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
