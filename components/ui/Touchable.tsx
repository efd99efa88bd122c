import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewProps, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a pressed state and a light haptic. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <TouchableRipple borderless role={role} onPress={handlePress} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
