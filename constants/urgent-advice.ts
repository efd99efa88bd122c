export const WARNING_SIGNS = [
  'Not eating, or no droppings',
  'Hard or swollen belly',
  'Labored or open-mouth breathing',
  'Blue lips',
  'Hunched, limp or grinding teeth loudly',
  'Watery diarrhea',
  'Head tilt, seizure or collapse',
  'Maggots, a wound or bleeding',
  'Dragging the hind legs',
  'Straining to urinate, or bloody urine',
  'Listless, with very hot or cold ears',
  'Scabbed face with swollen genitals',
  'Possible poisoning, or an animal attack',
];

export const RECOMMENDED_ACTIONS = [
  'Call ahead, so the clinic can get ready.',
  'Use a rigid, ventilated carrier with a towel and some hay. Secure it out of the sun.',
  'Bring your rabbit’s companion along.',
  'If your rabbit is overheated, move somewhere cool and dampen the ears with cool water.',
];

export const ACTIONS_TO_AVOID = [
  'Don’t wait to see if it passes.',
  'Don’t force-feed or give gut medicine before a vet has ruled out a blockage.',
  'Don’t massage a swollen belly or try to cause vomiting.',
  'Don’t give medicine meant for people or other pets.',
  'Don’t put your rabbit in cold water.',
];
