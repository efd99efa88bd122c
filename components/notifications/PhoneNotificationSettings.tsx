import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SettingsGroup } from '@/components/notifications/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { REMINDER_CATEGORIES, REMINDER_CATEGORY_IDS } from '@/constants/reminder-categories';
import { useServices } from '@/hooks/useServices';

export function PhoneNotificationSettings(): ReactElement {
  const { settings } = useServices().notificationReconciler;
  const { mutedCategories, isAssignedToOthersMuted } = useStore(settings);

  return (
    <SettingsGroup
      title="On this phone"
      description="For all your households. Urgent signs are never muted."
    >
      {REMINDER_CATEGORY_IDS.map((category) => (
        <SwitchRow
          key={category}
          title={REMINDER_CATEGORIES[category].label}
          icon={REMINDER_CATEGORIES[category].icon}
          value={!mutedCategories.includes(category)}
          onChange={() => settings.setState({ mutedCategories: xor(mutedCategories, [category]) })}
        />
      ))}
      <SwitchRow
        title="Assigned to others"
        subtitle="Reminders that someone else looks after"
        icon="people"
        value={!isAssignedToOthersMuted}
        onChange={(isEnabled) => settings.setState({ isAssignedToOthersMuted: !isEnabled })}
      />
    </SettingsGroup>
  );
}
