import { keyBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArticleIllustration } from '@/components/illustrations/ArticleIllustration';
import { ArticleBodySection } from '@/components/resources/ArticleBodySection';
import { ArticleNoteSection } from '@/components/resources/ArticleNoteSection';
import { SourcesSection } from '@/components/resources/SourcesSection';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { ARTICLES } from '@/constants/resources/articles';
import { SPACING } from '@/constants/spacing';
import type { ScreenProps } from '@/hooks/navigation/routes';

const ARTICLES_BY_ID = keyBy(ARTICLES, ({ id }) => id);

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { id, title, summary, color, sections, sources } = ARTICLES_BY_ID[route.params.articleId];
  return (
    <Screen header={<StackHeader title={title} />}>
      <View style={styles.introduction}>
        <ArticleIllustration articleId={id} color={color} width={220} />
        <Text variant="heading" align="center">
          {summary}
        </Text>
      </View>
      {sections.map((section) => (
        <ArticleBodySection key={section.heading} section={section} color={color} />
      ))}
      <ArticleNoteSection articleId={id} />
      <SourcesSection sources={sources} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
});
