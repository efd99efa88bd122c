import { compact } from 'es-toolkit';

import type { VetContact } from '@/lib/api/types';
import type { ReportSection } from '@/lib/reports/types';
import { sortVetContacts, VET_KIND_LABELS } from '@/lib/vet-contacts/vet-contacts';

export function buildVetSection(contacts: readonly VetContact[]): ReportSection {
  return {
    title: 'Vets',
    color: 'health',
    emptyText: 'No vet’s number is saved yet.',
    rows: sortVetContacts(contacts).map(({ kind, name, phone, address, notes }) => ({
      label: VET_KIND_LABELS[kind],
      text: `${name}\n${phone}`,
      detail: compact([address, notes]).join('\n'),
    })),
  };
}
