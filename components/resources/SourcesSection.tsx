import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section, SectionBody } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Source } from '@/constants/resources/sources';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SourcesSection({ sources }: { sources: readonly Source[] }): ReactElement {
  const { runAction: openSource } = useAsyncAction(openURL);
  return (
    <Section color="onSurfaceVariant" icon="library" title="Sources">
      <SectionBody isBelowHeader>
        <Text variant="bodySmall" color="onSurfaceVariant">
          This is general guidance that a vet has not reviewed, and it is not a substitute for one.
          If your rabbit is sick, injured or not eating, contact a vet now.
        </Text>
      </SectionBody>
      {sources.map(({ title, publisher, url }) => (
        <ListRow
          key={url}
          role="link"
          title={title}
          subtitle={publisher}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openSource(url)}
        />
      ))}
    </Section>
  );
}
