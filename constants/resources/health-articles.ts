import type { Article } from '@/constants/resources/article-types';
import { SOURCES } from '@/constants/resources/sources';

export const HEALTH_ARTICLES: Article[] = [
  {
    id: 'gi-stasis',
    title: 'GI stasis warning signs',
    summary: 'Why a missed meal can’t wait',
    keywords: 'bloat ileus sick emergency appetite obstruction',
    icon: 'warning',
    color: 'error',
    sections: [
      {
        heading: 'Call a vet now if you see',
        isUrgent: true,
        rows: [
          ['Not eating', 'Including refusing a favorite treat.'],
          ['Few or no droppings', 'They often shrink before they stop.'],
          [
            'Signs of pain',
            'Sitting hunched, pressing the belly to the floor, or grinding teeth loudly.',
          ],
          ['A hard or swollen belly', 'Do not massage it.'],
          ['No energy', 'Especially with cold ears and feet.'],
        ],
      },
      {
        heading: 'What it is',
        paragraphs: [
          'In gastrointestinal (GI) stasis, the gut slows down or stops. Pain, stress or the wrong diet can set it off. Rabbits hide illness, so the early signs are easy to miss, and it can be fatal.',
          'A blockage looks much the same from outside, and can kill within 12 to 24 hours. Only a vet can tell the two apart, often with X-rays.',
        ],
      },
      {
        heading: 'Before the vet has seen your rabbit',
        paragraphs: [
          'Do not force-feed, and do not give gut medicine left over from another time. Both are dangerous if the gut is blocked, because a rabbit cannot vomit. Give no human medicine.',
          'Tell the vet when your rabbit last ate and passed droppings. The emergency card in this app shows the last ones that were logged.',
        ],
      },
      {
        heading: 'Lowering the risk',
        paragraphs: [
          'Keep hay available, change food gradually, brush daily during a molt, and look at the litter box every day.',
        ],
      },
    ],
    sources: [SOURCES.stasis, SOURCES.obstruction],
  },
  {
    id: 'droppings',
    title: 'Droppings and urine',
    summary: 'What the litter box can tell you',
    keywords: 'poop poo pee wee feces faeces diarrhoea caecotrophs',
    icon: 'grain',
    color: 'litter',
    sections: [
      {
        heading: 'Droppings',
        paragraphs: ['Get to know what is usual for your rabbit, so that a change stands out.'],
        rows: [
          ['Round, dry and even', 'The usual kind. They crumble easily.'],
          [
            'Small, hard and dark',
            'Can follow too little fiber or water, or a slowing gut. Call your vet.',
          ],
          ['Strung together', 'Swallowed fur. Brush more often.'],
          [
            'Soft clusters, like grapes',
            'Cecotropes, which rabbits normally eat. If you keep finding them, ask your vet about weight, teeth and pain.',
          ],
          [
            'One soft stool',
            'If your rabbit is lively and eating, call your vet by the next morning.',
          ],
        ],
      },
      {
        heading: 'Urine',
        rows: [
          [
            'Yellow, orange, brown or red',
            'Plant pigments can cause all of these. If it might be blood, ask a vet.',
          ],
          ['Cloudy', 'Usually calcium, which rabbits pass in their urine.'],
          ['Dark and strong', 'Can mean too little water.'],
          ['Thick, like paste', 'Can be bladder sludge. See your vet.'],
        ],
      },
      {
        heading: 'Call a vet now if you see',
        isUrgent: true,
        paragraphs: [
          'No droppings, watery or jelly-like diarrhea, tiny droppings coated in mucus, blood in the urine, or straining with nothing coming out.',
        ],
      },
    ],
    sources: [SOURCES.droppings, SOURCES.diarrhea, SOURCES.urine],
  },
  {
    id: 'teeth',
    title: 'Teeth',
    summary: 'They never stop growing',
    keywords: 'dental tooth drool spurs mouth',
    icon: 'tooth',
    color: 'weight',
    sections: [
      {
        heading: 'Hay does the work',
        paragraphs: [
          'A rabbit’s teeth grow for life, and hours of chewing hay wear them down. Teeth that grow too long make eating painful.',
        ],
      },
      {
        heading: 'What to check',
        rows: [
          ['Every week', 'Look at the front teeth, the incisors.'],
          [
            'Every year',
            'Have your vet check the back teeth, the molars. They can’t be seen without special equipment.',
          ],
        ],
      },
      {
        heading: 'Call your vet if you notice',
        rows: [
          ['A change in eating', 'Avoiding hay, or dropping food.'],
          ['Weight loss', 'Regular weigh-ins show it before you can feel it.'],
          ['A wet chin or weepy eyes', 'Some clinics want to see these right away.'],
        ],
      },
      { heading: 'Never clip teeth', paragraphs: ['Overgrown teeth need a vet and dental tools.'] },
    ],
    sources: [SOURCES.dental, SOURCES.incisors, SOURCES.routineCare],
  },
  {
    id: 'heat',
    title: 'Heat and flystrike',
    summary: 'Two warm-weather emergencies',
    keywords: 'summer overheating flies',
    icon: 'thermometer',
    color: 'warning',
    sections: [
      {
        heading: 'Heatstroke',
        isUrgent: true,
        paragraphs: [
          'The risk starts at about 25 °C (77 °F). Look for hot ears, fast shallow breathing, a wet nose and no energy. Wobbling and seizures can follow.',
        ],
        rows: [
          ['Move somewhere cool', 'Offer water, but do not force it.'],
          ['Dampen the ears', 'Use cool water, not cold. Never put the rabbit in cold water.'],
          ['Go to a vet', 'Leave right away.'],
        ],
      },
      {
        heading: 'Flystrike',
        isUrgent: true,
        paragraphs: [
          'Flies lay eggs on soiled or wounded skin, and the maggots can threaten a rabbit’s life within 6 to 24 hours. If you see even one maggot, contact a vet now.',
        ],
      },
      {
        heading: 'In warm months',
        paragraphs: [
          'Check under the tail twice a day. Older and overweight rabbits are most at risk. Keep the housing clean, and make sure that there is always shade and water.',
        ],
      },
    ],
    sources: [SOURCES.summer, SOURCES.heatstroke, SOURCES.flystrike, SOURCES.maggots],
  },
  {
    id: 'vaccination',
    title: 'Vaccination and neutering',
    summary: 'What to arrange with your vet, and when',
    keywords: 'shots jabs booster spay castration vhd womb',
    icon: 'needle',
    color: 'health',
    sections: [
      {
        heading: 'Vaccination',
        paragraphs: [
          'Indoor rabbits need vaccines too. Rabbit hemorrhagic disease (RHDV) travels on shoes and insects, and often kills without warning. Schedules change, so confirm yours with your vet.',
        ],
        rows: [
          [
            'United Kingdom',
            'One vaccine covers myxomatosis, RHDV1 and RHDV2. It can be given from 5 weeks old, takes 3 weeks to protect, and lasts a year.',
          ],
          [
            'United States',
            'The RHDV2 vaccine is two doses, 3 weeks apart, then one a year. Myxomatosis occurs in coastal California and Oregon.',
          ],
          [
            'Australia',
            'Ask about the current RHDV schedule. There is no myxomatosis vaccine, so keep insects away.',
          ],
        ],
      },
      {
        heading: 'Neutering',
        paragraphs: [
          'Up to 80% of unspayed females develop cancer of the uterus by age five. Neutering prevents that, and makes it easier for two rabbits to live together.',
        ],
        rows: [
          [
            'When',
            'At around 4 months. Males can be a little earlier, and females a little later.',
          ],
          ['Before surgery', 'Keep feeding. Rabbits should not fast.'],
          ['Afterward', 'Keep a male away from unspayed females for 6 weeks.'],
        ],
      },
    ],
    sources: [SOURCES.ukVaccine, SOURCES.usVaccine, SOURCES.neutering],
  },
];
