import { RABBIT_ID, USER_ID } from '@/dev/testing/factories';
import type { TestApp } from '@/dev/testing/test-app';
import type { Medication } from '@/lib/api/types';
import type { UnitSettings } from '@/lib/units/types';
import { buildDraftId, createDraftStore } from '@/lib/vet-records/draft';
import {
  createMedication,
  toVetRecordFormValues,
  type VetRecordFormValues,
} from '@/lib/vet-records/form-values';

export const METRIC_UNITS: UnitSettings = {
  weightUnit: 'g',
  temperatureUnit: 'celsius',
  locale: 'en-US',
};

export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    ...createMedication(),
    name: 'Meloxicam',
    dose: '0.5 ml',
    frequency: 'Twice daily',
    ...overrides,
  };
}

export function buildFormValues(overrides: Partial<VetRecordFormValues> = {}): VetRecordFormValues {
  return { ...toVetRecordFormValues(undefined, '2027-01-09', METRIC_UNITS), ...overrides };
}

/** Returns the store of Alex's draft of a new record for Clover. */
export function getDraftStore({ services }: TestApp) {
  return createDraftStore(services, USER_ID, buildDraftId({ rabbitId: RABBIT_ID }));
}
