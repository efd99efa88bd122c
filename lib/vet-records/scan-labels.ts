const LABEL_PATTERNS = {
  diagnoses: 'diagnos[ie]s|dx|assessment',
  procedures: 'procedures?|treatments?|tx',
  medicine: 'medications?|medicine|drug|rx',
  dose: 'dose|dosage|directions|sig',
  frequency: 'frequency',
  until: 'until|end date',
  clinic: 'clinic|practice|hospital',
  vet: 'vet|veterinarian|doctor|clinician|seen by',
  reason: 'reason(?: for visit)?|(?:presenting )?complaint',
  followUpAt: '(?:follow[- ]?up|recheck|next (?:visit|appointment))(?: date)?',
  date: '(?:visit )?date|seen|dispensed',
  weight: '(?:body )?weight|wt|bw',
  temperature: 'temperature|temp|t',
  heartRate: 'heart rate|pulse|hr',
  respRate: 'resp(?:iratory|iration)?\\.?(?: rate)?|rr',
  other: 'patient|pet|owner|client|qty|refills',
};

export type LabeledField = keyof typeof LABEL_PATTERNS;

const LABELED_FIELDS = Object.keys(LABEL_PATTERNS) as LabeledField[];

// A label with an optional unit, as in "Weight (kg):".
const ANY_LABEL_PATTERN = new RegExp(
  `(?:^| )(${Object.values(LABEL_PATTERNS).join('|')})\\.? ?(?:\\(([^)]*)\\))? ?[:=]`,
  'gi',
);

function findField(label = ''): LabeledField | undefined {
  return LABELED_FIELDS.find((field) =>
    new RegExp(`^(${LABEL_PATTERNS[field]})$`, 'i').test(label),
  );
}

/** Returns the text between the label of `field` and the next label, or null without that label. */
export function findLabeledValue(line: string, field: LabeledField): string | null {
  const labels = [...line.matchAll(ANY_LABEL_PATTERN)];
  const index = labels.findIndex(([, name]) => findField(name) === field);
  const label = labels[index];
  // A preceding word, as in "Differential diagnosis:", changes what the diagnosis means.
  if (!label || (field === 'diagnoses' && label.index > 0)) return null;
  const [labelText, , unit = ''] = label;
  const value = line.slice(label.index + labelText.length, labels[index + 1]?.index);
  return `${value} ${unit}`.trim().replace(/[,;]$/, '');
}
