export const ROLE_DETAILS = {
  owner: {
    label: 'Owner',
    description: 'Manages rabbits and members, and can edit or delete anything.',
  },
  caregiver: {
    label: 'Caregiver',
    description: 'Adds logs, records and photos, completes reminders, and edits their own entries.',
  },
  viewer: { label: 'Viewer', description: 'Sees everything and changes nothing.' },
} as const;

export const ROLES = ['owner', 'caregiver', 'viewer'] as const;
