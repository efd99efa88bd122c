import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { RabbitProfileSheet } from '@/components/rabbits/RabbitProfileSheet';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { usePermissions } from '@/hooks/usePermissions';
import { useToday } from '@/hooks/useToday';
import type { Rabbit } from '@/lib/api/types';
import { describeRabbit } from '@/lib/rabbits/describe-rabbit';

// A longer name does not fit on one line at the title size on a 320 dp screen.
const MAX_TITLE_SIZE_NAME_LENGTH = 8;

export function RabbitHeader({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  const [isProfileOpen, setIsProfileOpen] = useState(false);

  return (
    <GradientHeader>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Back"
          color="onSurface"
          onPress={navigation.goBack}
        />
        <Touchable
          aria-label={`About ${rabbit.name}`}
          onPress={() => setIsProfileOpen(true)}
          style={styles.identity}
        >
          <RabbitAvatar rabbit={rabbit} size={64} />
          <RabbitTitle rabbit={rabbit} />
        </Touchable>
        {isOwner && (
          <IconButton
            icon="create-outline"
            label={`Edit ${rabbit.name}`}
            color="onSurface"
            onPress={() => navigation.navigate('RabbitForm', { rabbitId: rabbit.id })}
          />
        )}
      </View>
      {isProfileOpen && (
        <RabbitProfileSheet rabbit={rabbit} onClose={() => setIsProfileOpen(false)} />
      )}
    </GradientHeader>
  );
}

function RabbitTitle({ rabbit }: { rabbit: Rabbit }): ReactElement {
  // A no-break space keeps the age's number and unit on one line.
  const description = describeRabbit(rabbit, useToday()).replace(/(\d) /, '$1\u00A0');
  return (
    <View style={styles.title}>
      <View style={styles.nameRow}>
        <Text
          variant={rabbit.name.length > MAX_TITLE_SIZE_NAME_LENGTH ? 'heading' : 'screenTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          style={styles.name}
        >
          {rabbit.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
      >
        {description || 'See profile'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.control,
  },
  title: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
