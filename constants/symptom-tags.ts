/** Labels of the signs that need a vet at once, by tag id. */
export const URGENT_SYMPTOM_LABELS = new Map([
  ['notEating', 'Not eating'],
  ['noDroppings', 'No droppings'],
  ['lethargic', 'Lethargic'],
  ['hunched', 'Hunched'],
  ['loudToothGrinding', 'Loud tooth grinding'],
  ['swollenBelly', 'Hard or swollen belly'],
  ['wateryDiarrhea', 'Watery diarrhea'],
  ['laboredBreathing', 'Labored breathing'],
  ['blueLips', 'Blue lips'],
  ['headTilt', 'Head tilt'],
  ['seizure', 'Seizure'],
  ['unresponsive', 'Unresponsive'],
  ['draggingHindLegs', 'Dragging hind legs'],
  ['majorInjury', 'Major injury'],
  ['openWound', 'Open wound'],
  ['bleeding', 'Bleeding'],
  ['maggots', 'Maggots'],
  ['animalAttack', 'Attacked by an animal'],
  ['heatstroke', 'Overheated'],
  ['coldEars', 'Cold ears and limbs'],
  ['strainingToUrinate', 'Straining to urinate'],
  ['bloodyUrine', 'Bloody urine'],
  ['suspectedPoisoning', 'Possible poisoning'],
  ['scabsAndSwelling', 'Scabbed face, swollen genitals'],
]);

const OTHER_SYMPTOM_LABELS = new Map([
  ['eatingLess', 'Eating less'],
  ['avoidingHay', 'Avoiding hay'],
  ['droppingFood', 'Dropping food'],
  ['wetChin', 'Wet chin'],
  ['softStool', 'Soft stool'],
  ['sneezing', 'Sneezing'],
  ['noseDischarge', 'Runny nose'],
  ['eyeDischarge', 'Weepy eye'],
  ['skinProblem', 'Itchy or sore skin'],
  ['urineSoakedLegs', 'Urine-soaked legs'],
  ['limping', 'Limping'],
]);

/** A tag that is absent from this map is the user's own text and is shown as typed. */
export const SYMPTOM_LABELS = new Map([...URGENT_SYMPTOM_LABELS, ...OTHER_SYMPTOM_LABELS]);

/** Other ways of typing an urgent sign, by tag id. */
export const SYMPTOM_ALIASES = new Map([
  ['notEating', ['won’t eat', 'isn’t eating', 'stopped eating', 'no appetite', 'refusing food']],
  ['noDroppings', ['no poop', 'no poops', 'no poo', 'not pooping', 'not pooing']],
  ['lethargic', ['lethargy', 'listless']],
  ['hunched', ['hunched up', 'hunched over']],
  ['swollenBelly', ['swollen belly', 'hard belly', 'bloat', 'bloated']],
  ['wateryDiarrhea', ['watery diarrhoea', 'diarrhea', 'diarrhoea']],
  ['laboredBreathing', ['laboured breathing', 'trouble breathing', 'gasping']],
  ['headTilt', ['tilted head']],
  ['seizure', ['seizures']],
  ['unresponsive', ['collapsed']],
  ['maggots', ['flystrike', 'fly strike']],
  ['heatstroke', ['heatstroke', 'heat stroke']],
  ['bloodyUrine', ['blood in urine']],
  ['suspectedPoisoning', ['poisoning', 'poisoned']],
]);
