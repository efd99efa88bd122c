import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PendingMarker } from '@/components/ui/PendingMarker';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/usePermissions';
import { useCallVet } from '@/hooks/vet-contacts/useCallVet';
import { useMapSearch } from '@/hooks/vet-contacts/useMapSearch';
import type { VetContact } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import type { LocalRecord } from '@/lib/sync/types';
import { VET_KIND_LABELS } from '@/lib/vet-contacts/vet-contacts';

export function VetContactRow({ contact }: { contact: LocalRecord<VetContact> }): ReactElement {
  const navigation = useNavigation();
  const canEdit = usePermissions().canModify('vetContacts', contact);
  const callVet = useCallVet();
  const searchMap = useMapSearch();
  const { id, kind, name, phone, address, notes } = contact;
  const nonBreakingPhone = phone.replaceAll(' ', '\u00A0');
  const details = compact([joinDetails([VET_KIND_LABELS[kind], nonBreakingPhone]), address, notes]);

  return (
    <ListRow
      title={name}
      subtitle={
        <>
          <Text variant="caption" color="onSurfaceVariant">
            {details.join('\n')}
          </Text>
          {contact.isPending && <PendingMarker />}
        </>
      }
      aria-label={[`Edit ${name}`, ...details].join(', ')}
      onPress={
        canEdit ? () => navigation.navigate('VetContactForm', { vetContactId: id }) : undefined
      }
      actions={
        <>
          {address ? (
            <IconButton
              icon="navigate-outline"
              label={`Directions to ${name}`}
              onPress={() => searchMap(address)}
            />
          ) : null}
          <IconButton
            variant="outlined"
            color="primary"
            icon="call"
            label={`Call ${name} at ${phone}`}
            onPress={() => callVet(contact)}
          />
        </>
      }
    />
  );
}
