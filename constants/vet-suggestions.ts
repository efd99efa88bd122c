export const COMMON_REASONS = [
  'Checkup',
  'Vaccination',
  'Not eating',
  'Dental check',
  'Recheck',
  'Surgery',
  'Injury',
];

export const COMMON_DIAGNOSES = [
  'GI stasis',
  'Molar spurs',
  'Overgrown incisors',
  'Ear infection',
  'Fur mites',
  'Arthritis',
  'Bladder sludge',
  'Bladder stones',
  'Bloat',
  'Coccidiosis',
  'Cystitis',
  'E. cuniculi',
  'Flystrike',
  'Head tilt',
  'Heart disease',
  'Heatstroke',
  'Hepatic lipidosis',
  'Ileus',
  'Intestinal obstruction',
  'Obesity',
  'Overgrown molars',
  'Overgrown nails',
  'Perineal soiling',
  'Pododermatitis',
  'Pyometra',
];

export const COMMON_PROCEDURES = [
  'Vaccination',
  'X-ray',
  'Nail trim',
  'Subcutaneous fluids',
  'Spay',
  'Castration',
  'Bladder flush',
  'Blood test',
  'Exploratory laparotomy',
  'Incisor trim',
  'Serology',
  'Tooth extraction',
  'Ultrasound',
  'Urinalysis',
];

export const COMMON_MEDICINES = [
  'Meloxicam',
  'Critical Care',
  'Metoclopramide',
  'Fenbendazole',
  'Baytril',
  'Chloramphenicol',
  'Cisapride',
  'Gabapentin',
  'Ivermectin',
  'Loxicom',
  'Metacam',
  'Metronidazole',
  'Ranitidine',
  'Rearguard',
  'Selamectin',
  'Trimethoprim-sulfa',
];

/** Fipronil, clindamycin and the penicillins can kill a rabbit. Brand names are included. */
export const DANGEROUS_MEDICINE_PATTERN =
  /fipronil|frontline|clindam[iy]cin|antirobe|cill?in|amox|augmentin|clavamox|synulox/i;
