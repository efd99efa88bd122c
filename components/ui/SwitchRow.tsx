import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'hasDivider'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const trackColor = isOn ? colors.primary : colors.surfaceInset;
  const thumbColor = isOn ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[isOn ? styles.onThumb : styles.offThumb, { backgroundColor: thumbColor }]}>
        {isOn && <Icon name="checkmark" size={16} color="primary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, justifyContent: 'center', padding: 3, borderRadius: RADII.full },
  offThumb: { width: 18, height: 18, marginLeft: 3, borderRadius: RADII.full },
  onThumb: {
    width: 24,
    height: 24,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
