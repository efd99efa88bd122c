import type { ReactElement } from 'react';

import { CreateHouseholdSection } from '@/components/household/CreateHouseholdSection';
import { JoinHouseholdSection } from '@/components/household/JoinHouseholdSection';

/** Joining comes first when the user followed an invite link. */
export function CreateOrJoinSections({ inviteCode }: { inviteCode?: string }): ReactElement {
  const hasInvite = inviteCode !== undefined;
  return (
    <>
      {!hasInvite && <CreateHouseholdSection />}
      <JoinHouseholdSection initialCode={inviteCode} />
      {hasInvite && <CreateHouseholdSection />}
    </>
  );
}
