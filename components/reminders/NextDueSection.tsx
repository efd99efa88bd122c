import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueActions } from '@/components/reminders/DueActions';
import { DUE_STATUS_COLORS } from '@/components/reminders/status-styles';
import { ListRow } from '@/components/ui/ListRow';
import { Section, SectionBody } from '@/components/ui/Section';
import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { usePermissions } from '@/hooks/usePermissions';
import {
  type CourseProgress,
  describeCourseProgress,
  getCourseProgress,
} from '@/lib/reminders/course';
import { describeLastDose } from '@/lib/reminders/dose-text';
import type { DueItem } from '@/lib/reminders/due-items';
import { describeDueStatus, type ReminderTextContext } from '@/lib/reminders/due-text';

interface NextDueSectionProps {
  item: DueItem;
  textContext: ReminderTextContext;
}

export function NextDueSection({ item, textContext }: NextDueSectionProps): ReactElement {
  const { state, dueAt, status } = item;
  const canAct = usePermissions().canCreate('reminderEvents');
  const progress = getCourseProgress(state, dueAt);
  const passedColor =
    status === 'late' || status === 'overdue' ? DUE_STATUS_COLORS[status] : undefined;
  return (
    <Section
      title="Next due"
      aria-label="Next due"
      icon="alarm"
      color={passedColor}
      accessory={describeCourseProgress(state, dueAt)}
    >
      {progress && <CourseProgressBar {...progress} />}
      <ListRow
        title={
          status === 'upcoming'
            ? textContext.formatter.formatRelativeDateTime(dueAt, textContext.now)
            : describeDueStatus(item, textContext)
        }
        titleColor={passedColor}
        subtitle={describeLastDose(state, textContext)}
        actions={canAct && <DueActions item={item} textContext={textContext} />}
      />
    </Section>
  );
}

/** Decorative: the section's header states the same progress as text. */
function CourseProgressBar({ doseNumber, doseCount }: CourseProgress): ReactElement {
  const { colors } = useAppTheme();
  const percentage = (100 * (doseNumber - 1)) / doseCount;
  return (
    <SectionBody isBelowHeader>
      <View style={[styles.bar, { backgroundColor: colors.surfaceInset }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
    </SectionBody>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.full } });
