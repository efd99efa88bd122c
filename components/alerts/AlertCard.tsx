import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useAttributionContext } from '@/hooks/alerts/useAttributionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissions } from '@/hooks/usePermissions';
import { summarizeSigns } from '@/lib/alerts/alert-text';
import type { OpenAlert } from '@/lib/alerts/open-alerts';

interface AlertProps {
  alert: OpenAlert;
}

export function AlertCard({ alert }: AlertProps): ReactElement {
  const { rabbit, logs } = alert;
  const signs = summarizeSigns(logs, useAttributionContext());

  return (
    <Section color="error" aria-label={`Alert for ${rabbit.name}`}>
      <View style={styles.summary}>
        <RabbitAvatar rabbit={rabbit} size={44} />
        <View style={styles.signs}>
          <Text variant="sectionTitle">{rabbit.name}</Text>
          {signs.map(({ sign, attribution, notes }) => (
            <View key={sign} accessible>
              <Text variant="sectionTitle" color="error">
                {sign}
              </Text>
              {notes !== null && (
                <Text variant="bodySmall" numberOfLines={3}>
                  {notes}
                </Text>
              )}
              <Text variant="caption" color="onSurfaceVariant">
                {attribution}
              </Text>
            </View>
          ))}
          {logs.some((log) => log.isPending) && (
            <Badge tone="warning" icon="cloud-upload-outline" label="Only on this phone so far" />
          )}
        </View>
      </View>
      <AlertButtons alert={alert} />
    </Section>
  );
}

function AlertButtons({ alert }: AlertProps): ReactElement {
  const navigation = useNavigation();
  const { canCreate } = usePermissions();
  const { runAction: resolveAlert, isRunning } = useAsyncAction(useAlertActions().resolveAlert);
  const { id: rabbitId, name } = alert.rabbit;

  return (
    <View style={styles.buttons}>
      <Button
        variant="text"
        icon="medkit-outline"
        label="Emergency card"
        aria-label={`Emergency card for ${name}`}
        onPress={() => navigation.navigate('EmergencyCard', { rabbitId })}
      />
      {canCreate('alertResolutions') && (
        <Button
          variant="text"
          icon="checkmark"
          label="Resolve"
          aria-label={`Resolve alert for ${name}`}
          isLoading={isRunning}
          onPress={() => resolveAlert(alert)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  signs: { flex: 1, gap: SPACING.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: SPACING.xs,
  },
});
