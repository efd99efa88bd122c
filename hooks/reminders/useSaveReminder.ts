import { useState } from 'react';

import type { ReminderDefaults } from '@/hooks/navigation/routes';
import { useReminderContext } from '@/hooks/reminders/useReminderContext';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Reminder } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { type ReminderFormValues, toReminderFields } from '@/lib/reminders/reminder-form';
import { updateReminder } from '@/lib/reminders/update-reminder';

/** Returns the submit handler of a form that edits `original` or creates one from `defaults`. */
export function useSaveReminder(
  original: Reminder | undefined,
  defaults: ReminderDefaults | undefined,
): (values: ReminderFormValues) => Promise<void> {
  const context = useReminderContext();
  const { createRecord } = useRecordWriter();
  const showToast = useToast();
  const [newId] = useState(generateId);

  return async (values) => {
    const fields = toReminderFields(values, context.household.timeZone, original);
    if (original) await updateReminder(context, original, fields);
    else await createRecord('reminders', { ...defaults, ...fields, id: newId });
    showToast({ message: original ? 'Reminder saved' : 'Reminder added' });
  };
}
