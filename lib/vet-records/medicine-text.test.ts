import { mentionsMedicine } from '@/lib/vet-records/medicine-text';

it.each(['metacam with breakfast', 'Evening meds', 'Eye drops', 'Emeprid 0,5ml', 'Fortekor 2 mg'])(
  'detects a medicine in "%s"',
  (text) => {
    expect(mentionsMedicine(text)).toBe(true);
  },
);

it.each(['', 'Breakfast', 'Check droppings', 'Water, 500 ml', 'Medium carrot'])(
  'detects no medicine in "%s"',
  (text) => {
    expect(mentionsMedicine(text)).toBe(false);
  },
);
