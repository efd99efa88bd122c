import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section, SectionBody } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VetContactRow } from '@/components/vet-contacts/VetContactRow';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { findMissingKind, sortVetContacts } from '@/lib/vet-contacts/vet-contacts';

export function VetContactsSection(): ReactElement {
  const navigation = useNavigation();
  const canAdd = usePermissions().canCreate('vetContacts');
  const query = useRecords('vetContacts');
  const missingKind = findMissingKind(query.data ?? []);

  return (
    <Section color="health" icon="stethoscope" title="Vets">
      <QueryState query={query}>
        {(contacts) =>
          sortVetContacts(contacts).map((contact) => (
            <VetContactRow key={contact.id} contact={contact} />
          ))
        }
      </QueryState>
      {query.data?.length === 0 && (
        <SectionBody isBelowHeader>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {canAdd
              ? 'Save your vet’s number, so anyone here can call in one tap.'
              : 'No vets saved yet. An owner or caregiver can add one.'}
          </Text>
        </SectionBody>
      )}
      {canAdd && (
        <ListRow
          icon="add"
          iconColor="primary"
          title={missingKind === 'outOfHours' ? 'Add an out-of-hours vet' : 'Add a vet'}
          titleColor="primary"
          trailing={null}
          onPress={() => navigation.navigate('VetContactForm', { kind: missingKind })}
        />
      )}
    </Section>
  );
}
