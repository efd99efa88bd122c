import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/usePermissions';

interface NoRemindersStateProps {
  /** Preselects a rabbit in both forms. */
  rabbitId?: string;
  isCompact?: boolean;
}

export function NoRemindersState({ rabbitId, isCompact }: NoRemindersStateProps): ReactElement {
  const { navigate } = useNavigation();
  const canAdd = usePermissions().canCreate('reminders');
  const stateProps = { illustration: 'reminders', title: 'No reminders yet', isCompact } as const;
  if (!canAdd) {
    return (
      <EmptyState
        {...stateProps}
        message="Reminders that an owner or caregiver adds will show here."
      />
    );
  }

  const defaults = rabbitId ? { rabbitIds: [rabbitId] } : undefined;
  return (
    <EmptyState
      {...stateProps}
      message="Add a reminder for meals, medication or grooming, or start from a ready-made routine."
      action={{ label: 'Set up a routine', onPress: () => navigate('Routines', { rabbitId }) }}
    >
      <Button
        variant="text"
        icon="add"
        label="Add reminder"
        onPress={() => navigate('ReminderForm', { defaults })}
      />
    </EmptyState>
  );
}
