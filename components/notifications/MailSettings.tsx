import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/notifications/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { AccountUpdate } from '@/lib/api/types';
import { canCreateRecord } from '@/lib/permissions/permissions';

export function MailSettings(): ReactElement {
  const { syncEngine } = useServices();
  const { email, emailVerified, households, reminderMailEnabled, alertMailEnabled } = useAccount();
  const { runAction: updateAccount } = useAsyncAction((changes: AccountUpdate) =>
    syncEngine.updateAccount(changes),
  );
  const receivesReminderMail = households.some(({ role }) =>
    canCreateRecord(role, 'reminderEvents'),
  );

  return (
    <SettingsGroup
      title="By email"
      description={emailVerified ? `Sent to ${email}` : `Starts once you’ve confirmed ${email}`}
    >
      {receivesReminderMail && (
        <SwitchRow
          title="Reminder email"
          subtitle="When a dose is an hour late, and the day before a checkup"
          icon="mail"
          value={reminderMailEnabled}
          onChange={(isEnabled) => updateAccount({ reminderMailEnabled: isEnabled })}
        />
      )}
      <SwitchRow
        title="Urgent email"
        subtitle="When someone else logs an urgent sign"
        icon="medkit"
        value={alertMailEnabled}
        onChange={(isEnabled) => updateAccount({ alertMailEnabled: isEnabled })}
      />
    </SettingsGroup>
  );
}
