import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useMapSearch } from '@/hooks/vet-contacts/useMapSearch';

export function FindVetButton(): ReactElement {
  const searchMap = useMapSearch();
  return (
    <Button
      isDestructive
      icon="location"
      label="Find a vet nearby"
      onPress={() => searchMap('emergency vet')}
    />
  );
}
