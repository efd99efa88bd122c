import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { FoodAnswer } from '@/components/resources/FoodAnswer';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { ARTICLE_GROUPS } from '@/constants/resources/articles';
import { useArticleNotes } from '@/hooks/resources/useArticleNotes';
import { joinDetails } from '@/lib/format/text';
import { matchesArticle } from '@/lib/resources/article-search';
import { lookUpFood } from '@/lib/resources/food-lookup';

function ResourceList({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const { data: notes = {} } = useArticleNotes();
  const { match: food } = lookUpFood(query);
  const groups = ARTICLE_GROUPS.map((group) => ({
    ...group,
    articles: group.articles.filter((article) =>
      matchesArticle(article, notes[article.id]?.text ?? '', query),
    ),
  })).filter(({ articles }) => articles.length > 0);

  return (
    <>
      {food ? (
        <FoodAnswer food={food} />
      ) : (
        <Section color="primary">
          <ListRow
            hasDivider={false}
            leading={<IconCircle icon="leaf" color="primary" />}
            title="Can my rabbit eat this?"
            subtitle={query === '' ? 'Look up a food or plant' : `Look up “${query}”`}
            onPress={() => navigation.navigate('FoodLookup', { query })}
          />
        </Section>
      )}
      {groups.map(({ title, color, articles }) => (
        <Section key={title} title={title} color={color}>
          {articles.map((article) => (
            <ListRow
              key={article.id}
              leading={<IconCircle icon={article.icon} color={article.color} />}
              title={article.title}
              subtitle={joinDetails([article.summary, notes[article.id]?.text && 'Has your note'])}
              onPress={() => navigation.navigate('Article', { articleId: article.id })}
            />
          ))}
        </Section>
      ))}
      {groups.length === 0 && !food && (
        <EmptyState illustration="search" message="No article mentions that. Try another word." />
      )}
    </>
  );
}

export function ResourcesScreen(): ReactElement {
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const header = (
    <TabHeader caption="Rabbit care, readable offline" title="Resources">
      <SearchField label="Search articles and foods" value={input} onChange={setInput} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ResourceList query={query} />
    </Screen>
  );
}
