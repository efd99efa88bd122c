import { sortBy } from 'es-toolkit';

import type { VetContact } from '@/lib/api/types';

export const VET_KINDS = ['regular', 'outOfHours'] as const;

export const VET_KIND_LABELS: Record<VetContact['kind'], string> = {
  regular: 'Regular vet',
  outOfHours: 'Out-of-hours vet',
};

/** Orders regular vets first, and otherwise retains the order of `contacts`. */
export function sortVetContacts<Contact extends VetContact>(
  contacts: readonly Contact[],
): Contact[] {
  return sortBy(contacts, [(contact) => VET_KINDS.indexOf(contact.kind)]);
}

export function findMissingKind(contacts: readonly VetContact[]): VetContact['kind'] | undefined {
  return VET_KINDS.find((kind) => !contacts.some((contact) => contact.kind === kind));
}
