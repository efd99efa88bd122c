import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section, SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { buildInviteMessage, formatInviteCode } from '@/lib/household/invite-code';
import { describeAccess } from '@/lib/household/member-access';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { invite } = route.params;
  const { apiUrl, sharing } = useServices();
  const household = useHousehold();
  const formatter = useFormatter();
  const sendChange = useOnlineChange();
  const showToast = useToast();
  const copyCode = useCopyText('Code copied');
  const shareInvite = useAsyncAction(() =>
    sharing.shareText(buildInviteMessage(invite.code, household.name, apiUrl)),
  );
  const revokeInvite = useAsyncAction(async () => {
    await sendChange((apiClient) => apiClient.revokeInvite(household.id, invite.id));
    showToast({ message: 'Invite revoked' });
    navigation.goBack();
  });

  return (
    <Screen header={<StackHeader title="Invite code" />}>
      <Section color="household">
        <EmptyState
          isCompact
          illustration="household"
          message={`One person can join ${household.name} with this code.`}
        />
        <SectionBody isBelowHeader>
          <Text
            selectable
            variant="display"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {formatInviteCode(invite.code)}
          </Text>
          <Button icon="share-outline" label="Share" onPress={() => shareInvite.runAction()} />
          <Button
            variant="outlined"
            icon="copy-outline"
            label="Copy"
            onPress={() => copyCode(invite.code)}
          />
        </SectionBody>
        <ListRow
          icon="key"
          title={describeAccess(invite, formatter)}
          subtitle={`Code expires ${formatter.formatDateTime(Date.parse(invite.expiresAt), 'weekdayDayMonth')}`}
        />
      </Section>
      <Button
        variant="text"
        isDestructive
        label="Revoke invite"
        isLoading={revokeInvite.isRunning}
        onPress={() => revokeInvite.runAction()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 34, letterSpacing: 2 },
});
