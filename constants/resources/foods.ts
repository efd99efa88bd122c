export type FoodRating = 'daily' | 'occasionally' | 'never';

interface FoodGroup {
  rating: FoodRating;
  isToxic?: boolean;
  reason: string;
  /** A food is its name, or a list of its name and its other names. */
  foods: (string | [name: string, ...aliases: string[]])[];
}

// Where sources disagree, a food takes the stricter rating.
export const FOOD_GROUPS: FoodGroup[] = [
  {
    rating: 'daily',
    reason: 'High in fiber. Keep it available at all times.',
    foods: [
      ['Grass hay', 'hay'],
      'Timothy hay',
      ['Orchard hay', 'orchard grass'],
      'Meadow hay',
      'Oat hay',
    ],
  },
  {
    rating: 'daily',
    reason: 'A small measured portion, with at least 18% fiber.',
    foods: [['Rabbit pellets', 'pellets', 'rabbit nuggets']],
  },
  {
    rating: 'daily',
    reason: 'Gives fiber and wears the teeth. It must be untreated, and never from a mower.',
    foods: [['Fresh grass', 'grass']],
  },
  {
    rating: 'daily',
    reason: 'A suitable green. Wash it and mix it with others.',
    foods: [
      'Basil',
      'Chicory',
      'Endive',
      'Radicchio',
      ['Arugula', 'rocket'],
      'Watercress',
      ['Carrot tops', 'carrot greens'],
      'Celery leaves',
      ['Bramble leaves', 'bramble', 'blackberry leaves'],
      'Chickweed',
      'Plantain weed',
      ['Collard greens', 'collards'],
      ['Romaine lettuce', 'romaine', 'cos lettuce'],
    ],
  },
  {
    rating: 'daily',
    reason: 'Suitable most days, as part of a mix.',
    foods: [['Cilantro', 'coriander'], 'Raspberry leaves', ['Zucchini', 'courgette']],
  },
  {
    rating: 'daily',
    reason: 'Suitable most days, with the seeds removed.',
    foods: [['Bell pepper', 'sweet pepper', 'capsicum']],
  },
  { rating: 'daily', reason: 'A suitable green that is low in oxalates.', foods: ['Kale'] },

  {
    rating: 'occasionally',
    reason: 'Higher in oxalates than everyday greens.',
    foods: ['Parsley', 'Spinach', 'Mustard greens'],
  },
  {
    rating: 'occasionally',
    reason: 'Keep it to between one and four times a week.',
    foods: [
      'Broccoli',
      'Cabbage',
      ['Bok choy', 'pak choi'],
      ['Dandelion', 'dandelion greens'],
      'Mint',
      'Brussels sprouts',
      'Cauliflower leaves',
      'Celery',
      'Cucumber peel',
    ],
  },
  {
    rating: 'occasionally',
    reason: 'The fruit only, a few times a week at most. The leaves are poisonous.',
    foods: ['Tomato'],
  },
  {
    rating: 'occasionally',
    reason: 'Sugary. Give a small piece as a treat.',
    foods: [
      'Carrot',
      'Banana',
      'Blueberry',
      ['Kiwi', 'kiwifruit'],
      'Pineapple',
      'Raspberry',
      'Strawberry',
      'Blackberry',
    ],
  },
  {
    rating: 'occasionally',
    reason: 'Sugary. Give a small piece as a treat, without seeds or pits.',
    foods: ['Apple', 'Cherry', 'Melon', 'Papaya', 'Peach', 'Pear', 'Mango'],
  },
  {
    rating: 'occasionally',
    reason: 'Very sugary. Give a tiny amount, and rarely.',
    foods: ['Grapes', 'Dried fruit'],
  },
  {
    rating: 'occasionally',
    reason: 'Too rich to be an adult’s main hay.',
    foods: [['Alfalfa hay', 'alfalfa', 'lucerne']],
  },

  {
    rating: 'never',
    isToxic: true,
    reason: 'Poisonous. It damages the heart.',
    foods: ['Avocado'],
  },
  { rating: 'never', isToxic: true, reason: 'Poisonous and irritating.', foods: ['Rhubarb'] },
  { rating: 'never', isToxic: true, reason: 'Poisonous. It can cause paralysis.', foods: ['Ivy'] },
  {
    rating: 'never',
    isToxic: true,
    reason: 'Poisonous. It contains theobromine.',
    foods: ['Chocolate'],
  },
  {
    rating: 'never',
    isToxic: true,
    reason: 'Poisonous. It damages the blood and the gut.',
    foods: [['Onion', 'spring onion', 'scallion'], 'Garlic', 'Leek', 'Chives'],
  },
  {
    rating: 'never',
    isToxic: true,
    reason: 'Poisonous to rabbits.',
    foods: [
      ['Cherry pits', 'cherry stones'],
      ['Peach pits', 'peach stones'],
      'Nightshade',
      ['Tomato leaves', 'tomato plant'],
      'Foxglove',
      'Oleander',
      'Poinsettia',
      ['Bulb flowers', 'tulip'],
      'Hemlock',
      'Rhododendron',
      'Daffodil',
      'Hyacinth',
      'Lily',
      'Iris',
      'Poppy',
      'Hydrangea',
      'Potato plant',
    ],
  },
  {
    rating: 'never',
    isToxic: true,
    reason: 'Poisonous. Its crystals irritate the mouth.',
    foods: [['Pothos', 'devil’s ivy'], 'Philodendron', ['Dieffenbachia', 'dumb cane']],
  },
  {
    rating: 'never',
    isToxic: true,
    reason: 'Treat it as poisonous.',
    foods: [
      'Yew',
      'Ragwort',
      'Privet',
      'Laburnum',
      'Azalea',
      'Lily of the valley',
      'Mushrooms',
      'Potato',
    ],
  },
  {
    rating: 'never',
    reason: 'Too much starch or fat for a rabbit’s gut.',
    foods: [
      'Bread',
      'Cereal',
      ['Cookies', 'biscuits', 'crackers'],
      ['Chips', 'crisps'],
      'Nuts',
      'Seeds',
      ['Corn', 'sweetcorn', 'maize'],
      'Beans',
      'Peas',
      'Honey sticks',
    ],
  },
  {
    rating: 'never',
    reason: 'Rabbits cannot digest animal products.',
    foods: ['Meat', 'Eggs', ['Dairy', 'milk', 'cheese']],
  },
  {
    rating: 'never',
    reason: 'Far too sugary, even though they are sold as treats.',
    foods: [['Yogurt drops', 'yoghurt drops']],
  },
  {
    rating: 'never',
    reason: 'They ferment quickly.',
    foods: [['Mower clippings', 'grass clippings', 'lawn cuttings']],
  },
  { rating: 'never', reason: 'It can cause diarrhea.', foods: [['Iceberg lettuce', 'iceberg']] },
  {
    rating: 'never',
    reason: 'Rabbits pick out the sweet parts and leave the fiber.',
    foods: [['Muesli mix', 'muesli']],
  },
];
