import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';

interface LabeledValueProps {
  label: string;
  value: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A read-only field. */
export function LabeledValue({ label, value, style }: LabeledValueProps): ReactElement {
  return (
    <View accessible style={style}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text selectable color={value ? 'onSurface' : 'onSurfaceVariant'}>
        {value || 'Not recorded'}
      </Text>
    </View>
  );
}
