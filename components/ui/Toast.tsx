import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { ToastAction, ToastOptions } from '@/hooks/ui/useToast';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ToastProps extends ToastOptions {
  onActionPress: (action: ToastAction) => void;
}

export function Toast({
  message,
  actions = [],
  isError = false,
  onActionPress,
}: ToastProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  const surfaceStyle = {
    backgroundColor: isError ? colors.error : colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.insetShadow}`,
  };

  return (
    <Animated.View entering={FadeInDown.duration(160)} style={[styles.toast, surfaceStyle]}>
      <View accessible role="status" style={styles.status}>
        {isError && <Icon name="alert-circle" color="onError" />}
        <Text
          variant="label"
          color={isError ? 'onError' : 'inverseOnSurface'}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => onActionPress(action)} style={styles.action}>
            <Text variant="labelStrong" color={isError ? 'onError' : 'inversePrimary'}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.control,
  },
  status: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
});
