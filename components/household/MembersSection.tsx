import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MemberAvatar } from '@/components/household/MemberAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { describeAccess, sortMembers } from '@/lib/household/member-access';

export function MembersSection(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const formatter = useFormatter();
  const { isOwner } = usePermissions();
  const membersQuery = useRecords('members');
  return (
    <Section color="household" icon="people" title="Members">
      <QueryState query={membersQuery}>
        {(members) =>
          sortMembers(members).map((member) => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar member={member} />}
              title={
                member.userId === account.id ? `${account.displayName} (you)` : member.displayName
              }
              subtitle={describeAccess(member, formatter)}
              onPress={isOwner ? () => navigation.navigate('MemberForm', { member }) : undefined}
            />
          ))
        }
      </QueryState>
    </Section>
  );
}
