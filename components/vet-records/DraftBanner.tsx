import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useVetRecordDraft } from '@/hooks/vet-records/useVetRecordDraft';
import type { DraftSubject } from '@/lib/vet-records/draft';

/** Leads back to a form that was open when the app was terminated. */
export function DraftBanner(subject: DraftSubject): ReactElement | null {
  const navigation = useNavigation();
  const { draftQuery } = useVetRecordDraft(subject);
  if (!draftQuery.data) return null;
  return (
    <Banner
      tone="primary"
      icon="create-outline"
      title="Unsaved draft"
      message="Pick up where you left off."
      onPress={() => navigation.navigate('VetRecordForm', subject)}
    />
  );
}
