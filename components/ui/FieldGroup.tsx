import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

export interface FieldGroupProps {
  label: string;
  /** Keeps `label` as the accessible name without drawing it. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
}

/** The label and message around a set of controls that edit one value. */
export function FieldGroup({
  role = 'group',
  label,
  isLabelHidden = false,
  error,
  hint,
  children,
}: FieldGroupProps & { role?: 'group' | 'radiogroup'; children: ReactNode }): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xs } });
