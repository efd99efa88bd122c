import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A list's main action, fixed at the bottom right. Render it after the scroll view. */
export function FloatingButton({ label, icon = 'add', onPress }: ButtonAction): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <BottomBar style={[styles.container, { paddingBottom: insets.bottom + SPACING.lg }]}>
      <Button
        label={label}
        icon={icon}
        onPress={onPress}
        style={[styles.button, { boxShadow: `0 4px 12px ${colors.insetShadow}` }]}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SPACING.lg, bottom: 0, pointerEvents: 'box-none' },
  button: { paddingRight: 20, borderRadius: RADII.full },
});
