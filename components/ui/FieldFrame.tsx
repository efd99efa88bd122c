import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isActive?: boolean;
  children: ReactNode;
}

/** The outlined box of a field, with its error or hint below. */
export function FieldFrame({
  error,
  hint,
  style,
  isActive,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
          isActive && { borderColor: colors.primary },
          Boolean(error) && { borderColor: colors.error },
        ]}
      >
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

interface FieldContentProps {
  label: string;
  children: ReactNode;
}

/** The label above a field's value, inside its frame. */
export function FieldContent({ label, children }: FieldContentProps): ReactElement {
  return (
    <View style={styles.content}>
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.valueRow}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  content: { paddingHorizontal: SPACING.md, paddingVertical: 7 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
