import { BEHAVIOR_ARTICLES } from '@/constants/resources/behavior-articles';
import { CARE_ARTICLES } from '@/constants/resources/care-articles';
import { HEALTH_ARTICLES } from '@/constants/resources/health-articles';

export const ARTICLE_GROUPS = [
  { title: 'Everyday care', color: 'resources', articles: CARE_ARTICLES },
  { title: 'Health', color: 'health', articles: HEALTH_ARTICLES },
  { title: 'Behavior', color: 'behavior', articles: BEHAVIOR_ARTICLES },
] as const;

export const ARTICLES = ARTICLE_GROUPS.flatMap(({ articles }) => articles);
