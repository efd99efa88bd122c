import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/spacing';
import { useReminderStates } from '@/hooks/reminders/useReminderStates';
import { useServices } from '@/hooks/useServices';
import { getItemKey } from '@/lib/reminders/agenda';
import { describeDuplicateDose } from '@/lib/reminders/dose-text';
import type { ReminderTextContext } from '@/lib/reminders/due-text';
import { type DuplicateDose, listDuplicateDoses } from '@/lib/reminders/duplicate-doses';

const MAX_DISMISSED_ID_COUNT = 100;

function listEventIds({ doses }: DuplicateDose): string[] {
  return doses.map((dose) => dose.id);
}

export function DuplicateDoseBanners({
  textContext,
}: {
  textContext: ReminderTextContext;
}): ReactNode {
  const { preferences } = useServices();
  const dismissedIds = useStore(preferences, (state) => state.dismissedDoseEventIds);
  const duplicates = listDuplicateDoses(useReminderStates().data ?? [], textContext.now);

  function isDismissed(duplicate: DuplicateDose): boolean {
    return listEventIds(duplicate).every((id) => dismissedIds.includes(id));
  }

  function dismissWarning(duplicate: DuplicateDose): void {
    const ids = [...dismissedIds, ...listEventIds(duplicate)];
    preferences.setState({ dismissedDoseEventIds: ids.slice(-MAX_DISMISSED_ID_COUNT) });
  }

  return duplicates
    .filter((duplicate) => !isDismissed(duplicate))
    .map((duplicate) => (
      <View key={getItemKey(duplicate)} style={styles.banner}>
        <Banner
          tone="error"
          {...describeDuplicateDose(duplicate, textContext)}
          action={{ label: 'Dismiss', onPress: () => dismissWarning(duplicate) }}
        />
      </View>
    ));
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.xs } });
