import type { SectionProps } from '@/components/ui/Section';

/** The header of each section that the form and the read view share. */
export const VET_SECTIONS = {
  visit: { title: 'Visit', icon: 'medkit', color: 'rabbits' },
  diagnoses: { title: 'Diagnoses', icon: 'stethoscope', color: 'health' },
  procedures: { title: 'Procedures', icon: 'bandage', color: 'water' },
  medications: { title: 'Medications', icon: 'pill', color: 'behavior' },
  vitals: { title: 'Vitals', icon: 'pulse', color: 'weight' },
  followUp: { title: 'Follow-up', icon: 'calendar', color: 'hay' },
  notes: { title: 'Notes', icon: 'document-text', color: 'litter' },
} as const satisfies Record<string, SectionProps>;
