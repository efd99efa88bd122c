import { type ReactElement, useDeferredValue, useState } from 'react';

import { FoodAnswer } from '@/components/resources/FoodAnswer';
import { FoodRow, RATING_BADGES } from '@/components/resources/FoodRow';
import { SourcesSection } from '@/components/resources/SourcesSection';
import { Banner } from '@/components/ui/Banner';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section, SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SOURCES } from '@/constants/resources/sources';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { formatCount } from '@/lib/format/text';
import { FOODS, lookUpFood } from '@/lib/resources/food-lookup';

const FOOD_SOURCES = [
  SOURCES.vegetables,
  SOURCES.treats,
  SOURCES.poisons,
  SOURCES.poisonousFoods,
  SOURCES.poisonousPlants,
];

function FoodsByRating(): ReactElement[] {
  return Object.entries(RATING_BADGES).map(([rating, { label, tone, icon }]) => {
    const foods = FOODS.filter((food) => food.rating === rating);
    return (
      <CollapsibleSection
        key={rating}
        title={label}
        color={tone}
        icon={icon}
        summary={formatCount(foods.length, 'food')}
      >
        {foods.map((food) => (
          <FoodRow key={food.name} food={food} />
        ))}
      </CollapsibleSection>
    );
  });
}

function LookupResult({ query }: { query: string }): ReactElement {
  const { match, similarFoods } = lookUpFood(query);
  return (
    <>
      {match ? (
        <FoodAnswer food={match} />
      ) : (
        <Banner
          tone="warning"
          icon="help-circle"
          title={`“${query}” isn’t on our list`}
          message="That doesn’t make it safe. Ask your vet before you offer it."
        />
      )}
      {similarFoods.length > 0 && (
        <Section color="onSurfaceVariant" title="Other foods with a similar name">
          {similarFoods.map((food) => (
            <FoodRow key={food.name} food={food} />
          ))}
        </Section>
      )}
    </>
  );
}

export function FoodLookupScreen({ route }: ScreenProps<'FoodLookup'>): ReactElement {
  const [input, setInput] = useState(route.params?.query ?? '');
  const query = useDeferredValue(input.trim());
  return (
    <Screen header={<StackHeader title="Can my rabbit eat this?" />}>
      <SectionBody isBelowHeader>
        <SearchField label="Food or plant" value={input} onChange={setInput} />
        <Text variant="caption" color="onSurfaceVariant">
          For healthy adults. Introduce one new food at a time.
        </Text>
      </SectionBody>
      {query === '' ? <FoodsByRating /> : <LookupResult query={query} />}
      <SourcesSection sources={FOOD_SOURCES} />
    </Screen>
  );
}
