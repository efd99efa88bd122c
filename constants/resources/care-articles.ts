import type { Article } from '@/constants/resources/article-types';
import { SOURCES } from '@/constants/resources/sources';

export const CARE_ARTICLES: Article[] = [
  {
    id: 'diet',
    title: 'Diet',
    summary: 'Mostly hay, some greens, a few pellets',
    keywords: 'food feeding nutrition fibre nuggets vegetables drinking',
    icon: 'carrot',
    color: 'feeding',
    sections: [
      {
        heading: 'Hay comes first',
        paragraphs: [
          'Hay or fresh grass should make up 85 to 90% of what your rabbit eats. Its fiber keeps the gut moving, and the chewing wears down teeth that never stop growing. Never let it run out.',
          'Timothy, orchard, meadow and oat hay all suit adults. Alfalfa is too rich to be an adult’s main hay.',
        ],
      },
      {
        heading: 'A day’s food for an adult',
        paragraphs: [
          'Sources differ on amounts, so treat these as a starting point. Your vet can fit them to your rabbit.',
        ],
        rows: [
          ['Hay', 'Unlimited. Expect a bundle about the size of the rabbit to disappear.'],
          [
            'Leafy greens',
            'From 1 to 2½ cups for a 2.3 kg (5 lb) rabbit. Wash them and mix three or more kinds.',
          ],
          [
            'Pellets',
            'About ⅛ to ¼ cup for a 2.3 kg (5 lb) rabbit, with at least 18% fiber. Skip muesli mixes: rabbits pick out the sweet parts.',
          ],
          ['Fruit', 'A treat. At most 1 to 2 tablespoons, two or three times a week.'],
          ['Water', 'Always available. Rabbits drink about 50 to 100 ml per kilogram each day.'],
        ],
      },
      {
        heading: 'Change food slowly',
        paragraphs: [
          'Add one new green at a time, three days apart, and watch the droppings. If you log each new food, you can see afterward which one disagreed. Mix a new pellet or hay in with the old one at first.',
        ],
      },
      {
        heading: 'Young and old rabbits',
        rows: [
          [
            'Under 7 months',
            'Unlimited hay and pellets. Start vegetables at 12 weeks, one at a time, in pieces under 14 g (½ oz).',
          ],
          ['7 to 12 months', 'Phase out alfalfa. Cut pellets to ½ cup per 2.7 kg (6 lb).'],
          [
            'Seniors',
            'A frail rabbit may need more food. Weigh regularly, and tell your vet about any loss.',
          ],
        ],
      },
      {
        heading: 'If your rabbit stops eating',
        isUrgent: true,
        paragraphs: ['Phone a vet right away. Even turning down a favorite treat is a warning.'],
      },
    ],
    sources: [SOURCES.feeding, SOURCES.vegetables, SOURCES.portions, SOURCES.treats],
  },
  {
    id: 'housing',
    title: 'Housing',
    summary: 'Room to run, and somewhere to hide',
    keywords: 'hutch cage pen enclosure bedding draughts',
    icon: 'home',
    color: 'hay',
    sections: [
      {
        heading: 'How much space',
        paragraphs: [
          'A pair needs at least 3 × 2 m (10 × 6½ ft) of floor and 1 m (3 ft) of height, open to them day and night. A hutch or cage can be the shelter inside that space, but it is too small to be the whole home.',
        ],
      },
      {
        heading: 'What goes in it',
        rows: [
          ['A solid floor', 'Choose something with grip. Wire floors injure feet.'],
          ['A hiding place', 'A box or tunnel gives a startled rabbit somewhere to go.'],
          ['Things to chew', 'Offer chew toys, and cover every cable within reach.'],
          [
            'A litter box',
            'Fill it with paper or aspen. Avoid clumping and clay litter, corn cob, and pine or cedar shavings.',
          ],
        ],
      },
      {
        heading: 'Temperature',
        paragraphs: [
          'Rabbits are most comfortable at 15 to 20 °C (59 to 68 °F), away from damp and drafts. Heat becomes a risk from about 25 °C (77 °F), so check where the sun falls during the day.',
        ],
      },
      {
        heading: 'Cleaning',
        rows: [
          ['Every day', 'Empty the litter box, and refresh the hay and water.'],
          ['Every week', 'Clean the whole living area.'],
        ],
      },
    ],
    sources: [SOURCES.space, SOURCES.litter, SOURCES.routineCare, SOURCES.summer],
  },
  {
    id: 'grooming',
    title: 'Grooming',
    summary: 'Brushing, nails, and why there are no baths',
    keywords: 'moult moulting shedding claws washing',
    icon: 'cut',
    color: 'behavior',
    sections: [
      {
        heading: 'Why brushing matters',
        paragraphs: [
          'Rabbits swallow loose fur as they wash, and they cannot vomit it back up. Whatever you brush out stays out of the gut. Droppings strung together with fur are a cue to brush more.',
        ],
      },
      {
        heading: 'How often',
        rows: [
          ['Short coats', 'Once or twice a week.'],
          ['Long coats', 'Every day.'],
          ['During a molt', 'Every day. Most rabbits molt about four times a year.'],
          ['Nails', 'Look weekly, and trim every month or two.'],
        ],
      },
      {
        heading: 'Trimming nails',
        paragraphs: [
          'Each nail has a blood vessel, the quick. Take off only the tip, well short of it, and keep styptic powder nearby. If you have never done it, ask your vet to show you.',
        ],
      },
      {
        heading: 'What to avoid',
        rows: [
          ['Baths', 'They are very stressful. Bathe a rabbit only when a vet tells you to.'],
          ['Scissors on mats', 'It is too easy to cut the skin.'],
          [
            'Dog or cat flea products',
            'Fipronil is toxic to rabbits. If any gets on yours, wash it off with warm soapy water and call a vet at once.',
          ],
        ],
      },
    ],
    sources: [SOURCES.grooming, SOURCES.routineCare, SOURCES.fipronil],
  },
  {
    id: 'handling',
    title: 'Handling',
    summary: 'Lifting and carrying without injury',
    keywords: 'picking up holding cuddle travel transport',
    icon: 'hand-left',
    color: 'water',
    sections: [
      {
        heading: 'Lifting safely',
        paragraphs: [
          'A rabbit’s spine breaks easily, so the aim is to leave no room for a kick or a fall.',
        ],
        rows: [
          [
            'Support both ends',
            'Put one hand under the chest and the other under the hindquarters.',
          ],
          [
            'Hold close',
            'Keep the rabbit against your body until all four feet are back on the floor.',
          ],
          [
            'Help children',
            'Stay with them. Sitting on the floor and letting the rabbit come over is safest.',
          ],
        ],
      },
      {
        heading: 'What to avoid',
        rows: [
          ['Lifting by the ears', 'Never do this.'],
          [
            'Holding belly-up',
            'Sometimes called trancing. The rabbit looks calm, but is frozen with fear.',
          ],
        ],
      },
      {
        heading: 'Going to the vet',
        paragraphs: [
          'Use a rigid, ventilated carrier with a towel and some hay, and cover it. Secure it in the car, out of the sun. Bring a bonded companion along.',
        ],
      },
      {
        heading: 'After a fall or a struggle',
        isUrgent: true,
        paragraphs: ['Dragging the hind legs can mean an injured spine. Contact a vet now.'],
      },
    ],
    sources: [SOURCES.handling, SOURCES.vetTrips],
  },
];
