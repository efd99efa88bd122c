import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SettingsGroupProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsGroup({ title, description, children }: SettingsGroupProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="group" aria-label={title}>
      <View style={[styles.header, { backgroundColor: colors.surfaceVariant }]}>
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
