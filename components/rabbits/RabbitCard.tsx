import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { NextReminderLabel } from '@/components/reminders/NextReminderLabel';
import { TrendFlagBadges } from '@/components/trends/TrendFlagBadges';
import { WeightSummary } from '@/components/trends/WeightSummary';
import { Icon } from '@/components/ui/Icon';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToday } from '@/hooks/useToday';
import type { Rabbit } from '@/lib/api/types';
import { describeBreedAndAge } from '@/lib/rabbits/describe-rabbit';
import { getRabbitAccentColor } from '@/lib/rabbits/rabbit-appearance';
import type { LocalRecord } from '@/lib/sync/types';

const MAX_HEADING_SIZE_NAME_LENGTH = 10;

export function RabbitCard({ rabbit }: { rabbit: LocalRecord<Rabbit> }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const description = describeBreedAndAge(rabbit, useToday());

  return (
    <Section
      color={getRabbitAccentColor(rabbit.id)}
      onPress={() => navigation.navigate('RabbitDetail', { rabbitId: rabbit.id })}
    >
      <View style={styles.summary}>
        <RabbitAvatar rabbit={rabbit} size={72} />
        <View style={styles.identity}>
          <Text
            variant={rabbit.name.length > MAX_HEADING_SIZE_NAME_LENGTH ? 'sectionTitle' : 'heading'}
          >
            {rabbit.name}
          </Text>
          {description !== '' && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        <WeightSummary rabbit={rabbit} />
      </View>
      <View style={[styles.footer, { borderColor: colors.divider }]}>
        <View style={styles.status}>
          {rabbit.isPending && <PendingMarker />}
          <TrendFlagBadges rabbit={rabbit} />
          <NextReminderLabel rabbitId={rabbit.id} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  identity: { flex: 1 },
  footer: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
