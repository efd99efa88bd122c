import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { Source } from '@/constants/resources/sources';

/** Stored with each article note, so an id must never change. */
export type ArticleId =
  | 'diet'
  | 'housing'
  | 'grooming'
  | 'handling'
  | 'gi-stasis'
  | 'droppings'
  | 'teeth'
  | 'heat'
  | 'vaccination'
  | 'bonding'
  | 'body-language';

export interface ArticleSection {
  heading: string;
  paragraphs?: string[];
  rows?: [term: string, explanation: string][];
  /** Drawn in the error color, with a link to the Urgent screen. */
  isUrgent?: boolean;
}

export interface Article {
  id: ArticleId;
  title: string;
  summary: string;
  /** Search terms that the text does not contain, such as British spellings. */
  keywords: string;
  icon: IconName;
  color: ColorToken;
  sections: ArticleSection[];
  sources: Source[];
}
