import { getCalendars, Weekday } from 'expo-localization';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FieldProps } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { usePickerLocale } from '@/hooks/ui/usePickerLocale';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarDate } from '@/lib/time/calendar';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional by adding a clear button. */
  onClear?: () => void;
  placeholder?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

// The picker represents a day as a Date in the phone's own time zone.
function toPickerDate(date: CalendarDate | null | undefined): Date | undefined {
  return date ? DateTime.fromISO(date).toJSDate() : undefined;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const locale = usePickerLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (date) onChange(DateTime.fromJSDate(date).toISODate() as CalendarDate);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Modal
          transparent
          statusBarTranslucent
          animationType="slide"
          aria-label={fieldProps.label}
          onRequestClose={() => setIsOpen(false)}
        >
          <View style={[styles.page, { backgroundColor: colors.surface, paddingTop: insets.top }]}>
            <View style={styles.header}>
              <IconButton
                icon="close"
                label="Close calendar"
                color="onSurface"
                onPress={() => setIsOpen(false)}
              />
              <Text role="heading" variant="heading" style={styles.title}>
                {fieldProps.label}
              </Text>
            </View>
            <Calendar
              mode="single"
              locale={locale}
              startWeekOnMonday={getCalendars()[0].firstWeekday === Weekday.MONDAY}
              date={toPickerDate(value)}
              validRange={{ startDate: toPickerDate(minDate), endDate: toPickerDate(maxDate) }}
              onChange={selectDate}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { flex: 1 },
});
