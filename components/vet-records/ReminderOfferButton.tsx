import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useHousehold } from '@/hooks/useHousehold';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import type { OfferContext, ReminderOffer } from '@/lib/vet-records/reminder-offers';

interface ReminderOfferButtonProps {
  label: string;
  /** Completes the accessible name, as in "Set reminders for Meloxicam". */
  subject: string;
  buildOffer: (context: OfferContext) => ReminderOffer;
}

const CREATED_BADGE = { label: 'Reminder set', tone: 'primary', icon: 'checkmark' } as const;
const PAUSED_BADGE = { label: 'Reminder paused', tone: 'warning', icon: 'pause' } as const;

/** Opens a prefilled reminder form, or the reminder that already exists. */
export function ReminderOfferButton({
  label,
  subject,
  buildOffer,
}: ReminderOfferButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const { canCreate, canModify } = usePermissions();
  const { data: reminders } = useRecords('reminders');
  const { timeZone } = useHousehold();
  const now = useNow();
  const offer = reminders && buildOffer({ reminders, now, timeZone });
  if (!offer || offer.status === 'expired') return null;

  if (offer.status === 'available') {
    if (!canCreate('reminders')) return null;
    const openForm = (): void => navigation.navigate('ReminderForm', { defaults: offer.defaults });
    return (
      <Button
        variant="text"
        label={label}
        aria-label={`${label} for ${subject}`}
        onPress={openForm}
      />
    );
  }
  const { id: reminderId, paused } = offer.reminder;
  if (offer.status === 'created') {
    const badge = paused ? PAUSED_BADGE : CREATED_BADGE;
    return (
      <Touchable
        aria-label={`${badge.label} for ${subject}`}
        onPress={() => navigation.navigate('ReminderHistory', { reminderId })}
        style={styles.link}
      >
        <View>
          <Badge {...badge} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }
  if (!canModify('reminders', offer.reminder))
    return <Badge label="Reminder differs" tone="warning" icon="warning" />;
  return (
    <Button
      variant="text"
      icon="warning"
      label="Check reminder"
      aria-label={`Check reminder for ${subject}, which differs from this record`}
      onPress={() => navigation.navigate('ReminderForm', { reminderId })}
    />
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
