import type { Article } from '@/constants/resources/article-types';
import { matchesQuery } from '@/lib/format/search';

/** Searches the whole article and the user's note on it. */
export function matchesArticle(article: Article, noteText: string, query: string): boolean {
  const sectionTexts = article.sections.flatMap(({ heading, paragraphs = [], rows = [] }) => [
    heading,
    ...paragraphs,
    ...rows.flat(),
  ]);
  return matchesQuery(
    [article.title, article.summary, article.keywords, ...sectionTexts, noteText].join(' '),
    query,
  );
}
