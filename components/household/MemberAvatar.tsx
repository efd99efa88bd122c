import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ColorToken, getTintColor } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Member, Role } from '@/lib/api/types';

const ROLE_COLORS: Record<Role, ColorToken> = {
  owner: 'rabbits',
  caregiver: 'primary',
  viewer: 'household',
};

export function MemberAvatar({ member }: { member: Member }): ReactElement {
  const { colors } = useAppTheme();
  const color = colors[ROLE_COLORS[member.role]];
  const [initial = ''] = member.displayName;
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: getTintColor(color), borderColor: color }]}
    >
      <Text variant="sectionTitle" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADII.full,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
