import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { formatInviteCode, isInviteOpen } from '@/lib/household/invite-code';
import { describeAccess } from '@/lib/household/member-access';
import { toCalendarDate } from '@/lib/time/calendar';

export function OpenInvitesSection(): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const { data: invites = [] } = useRecords('invites');
  const openInvites = invites.filter((invite) => isInviteOpen(invite, now));
  if (openInvites.length === 0) return null;

  return (
    <Section color="household" icon="mail-open" title="Open invites">
      {openInvites.map((invite) => {
        const expiryDate = toCalendarDate(Date.parse(invite.expiresAt), formatter.timeZone);
        return (
          <ListRow
            key={invite.id}
            title={formatInviteCode(invite.code)}
            subtitle={`${describeAccess(invite, formatter)} · Code expires ${formatter.formatDate(expiryDate, 'dayMonth')}`}
            onPress={() => navigation.navigate('Invite', { invite })}
          />
        );
      })}
    </Section>
  );
}
