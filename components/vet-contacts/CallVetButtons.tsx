import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FindVetButton } from '@/components/vet-contacts/FindVetButton';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { useCallVet } from '@/hooks/vet-contacts/useCallVet';
import { sortVetContacts } from '@/lib/vet-contacts/vet-contacts';

/** Calls the household's first vet of each kind. Without a vet, offers to find or add one. */
export function CallVetButtons(): ReactElement | null {
  const { data: contacts = [], isPending } = useRecords('vetContacts');
  const callVet = useCallVet();
  const [primaryVet, outOfHoursVet] = uniqBy(sortVetContacts(contacts), (contact) => contact.kind);

  if (isPending) return null;
  if (!primaryVet) return <NoVetButtons />;
  return (
    <>
      <Button
        isDestructive
        icon="call"
        label={`Call ${primaryVet.name}`}
        onPress={() => callVet(primaryVet)}
      />
      {outOfHoursVet && (
        <Button
          isDestructive
          variant="outlined"
          icon="moon"
          label="Call the out-of-hours vet"
          onPress={() => callVet(outOfHoursVet)}
        />
      )}
    </>
  );
}

function NoVetButtons(): ReactElement {
  const navigation = useNavigation();
  const { canCreate } = usePermissions();
  return (
    <>
      <FindVetButton />
      {canCreate('vetContacts') && (
        <Button
          isDestructive
          variant="outlined"
          icon="add"
          label="Add your vet’s number"
          onPress={() => navigation.navigate('VetContactForm')}
        />
      )}
    </>
  );
}
