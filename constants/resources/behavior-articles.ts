import type { Article } from '@/constants/resources/article-types';
import { SOURCES } from '@/constants/resources/sources';

export const BEHAVIOR_ARTICLES: Article[] = [
  {
    id: 'bonding',
    title: 'Bonding',
    summary: 'Introducing two rabbits',
    keywords: 'friend lonely introduction fighting',
    icon: 'heart',
    color: 'rabbits',
    sections: [
      {
        heading: 'Choosing a companion',
        paragraphs: [
          'The best company for a rabbit is another rabbit. A neutered male and a spayed female is the easiest pair. A guinea pig is not a substitute.',
        ],
      },
      {
        heading: 'Step by step',
        rows: [
          ['1. Wait after neutering', 'Allow at least 4 to 6 weeks.'],
          ['2. Make them neighbors', 'Keep them in side-by-side pens for about two weeks.'],
          [
            '3. Meet on neutral ground',
            'Pick a place that neither one lives in, and stay with them.',
          ],
          ['4. Build up slowly', 'Bonding often takes one to four months, and sometimes longer.'],
        ],
      },
      {
        heading: 'If they fight',
        isUrgent: true,
        paragraphs: ['Separate them and check both. An open wound needs a vet now.'],
      },
      {
        heading: 'Once they are a pair',
        paragraphs: ['Keep them together, even on trips to the vet.'],
      },
    ],
    sources: [SOURCES.bonding, SOURCES.vetTrips],
  },
  {
    id: 'body-language',
    title: 'Body language',
    summary: 'Binkies, flops and thumps',
    keywords: 'behavior behaviour mood sounds',
    icon: 'happy',
    color: 'behavior',
    sections: [
      {
        heading: 'Happy and relaxed',
        rows: [
          ['Binky', 'A leap with a twist. Pure high spirits, as are zoomies around the room.'],
          ['Flop', 'Rolling onto one side to rest.'],
          ['Tooth purr', 'A soft, quiet chatter of contentment.'],
          ['Licking', 'Affection.'],
          ['Circling and honking', 'Excitement or courtship.'],
        ],
      },
      {
        heading: 'Getting a message across',
        rows: [
          ['Nudge', 'A gentle one says hello. A firm one asks you to move.'],
          ['Chinning', 'Rubbing the chin on something marks it with scent.'],
          ['Standing up', 'Having a look around, or begging.'],
          ['Thump', 'An alarm, a warning or a call for attention.'],
          ['Growl or bite', 'Anger or fear. Give some space.'],
        ],
      },
      {
        heading: 'Signs of pain: call a vet now',
        isUrgent: true,
        rows: [
          ['Loud tooth grinding', 'Often while sitting hunched.'],
          ['Belly pressed to the floor', 'Can mean pain in the abdomen.'],
          ['Scream', 'Extreme pain or terror.'],
        ],
      },
    ],
    sources: [SOURCES.behavior, SOURCES.communication],
  },
];
