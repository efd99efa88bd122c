import { COMMON_MEDICINES } from '@/constants/vet-suggestions';
import { buildVetContact, buildVetRecord } from '@/dev/testing/factories';
import { buildVetSuggestions } from '@/lib/vet-records/suggestions';

const suggestMedicinesAfter = (name: string) =>
  buildVetSuggestions([buildVetRecord({ medications: [{ name, dose: '', frequency: '' }] })], [])
    .medicines;

describe('buildVetSuggestions', () => {
  it('lists each clinic once, most recently visited first, then the vet contacts', () => {
    const records = [
      buildVetRecord({ date: '2026-01-01', clinic: 'Oakridge' }),
      buildVetRecord({ date: '2026-06-01', clinic: 'Harbor' }),
    ];
    const contacts = [
      buildVetContact({ name: 'oakridge' }),
      buildVetContact({ name: 'Night Vets' }),
    ];

    expect(buildVetSuggestions(records, contacts).clinic).toEqual([
      'Harbor',
      'Oakridge',
      'Night Vets',
    ]);
  });

  it('lists a previously recorded medicine first', () => {
    expect(suggestMedicinesAfter('Tramadol')[0]).toBe('Tramadol');
  });

  it.each(['Amoxicillin', 'ampicillin', 'Pénicilline G', 'Clindamycin', 'Fipronil', 'Frontline'])(
    'omits the dangerous medicine %s even after it was recorded',
    (name) => {
      expect(suggestMedicinesAfter(name)).toEqual(COMMON_MEDICINES);
    },
  );

  it('omits a recorded name that contains a dose', () => {
    expect(suggestMedicinesAfter('Meloxicam 0.5 ml')).toEqual(COMMON_MEDICINES);
  });
});
