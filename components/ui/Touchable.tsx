import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Platform,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// On Android, `impactAsync` runs the vibrator even when the user has turned touch feedback off.
function playPressHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

/** The base of every control: a pressed state and a light haptic. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    void playPressHaptic();
    onPress();
  }

  return (
    <TouchableRipple borderless role={role} onPress={handlePress} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
