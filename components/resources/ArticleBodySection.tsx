import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import type { ArticleSection } from '@/constants/resources/article-types';

interface ArticleBodySectionProps {
  section: ArticleSection;
  color: ColorToken;
}

export function ArticleBodySection({ section, color }: ArticleBodySectionProps): ReactElement {
  const navigation = useNavigation();
  const { heading, paragraphs = [], rows = [], isUrgent } = section;
  return (
    <Section
      isPadded
      title={heading}
      color={isUrgent ? 'error' : color}
      icon={isUrgent ? 'alert-circle' : undefined}
    >
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {rows.map(([term, explanation]) => (
        <View key={term} accessible>
          <Text variant="sectionTitle">{term}</Text>
          <Text color="onSurfaceVariant">{explanation}</Text>
        </View>
      ))}
      {isUrgent && (
        <Button
          variant="outlined"
          isDestructive
          icon="medkit"
          label="Get urgent help"
          onPress={() => navigation.navigate('Urgent')}
        />
      )}
    </Section>
  );
}
