import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FoodRow, RATING_BADGES } from '@/components/resources/FoodRow';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import type { Food } from '@/lib/resources/food-lookup';

export function FoodAnswer({ food }: { food: Food }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section color={RATING_BADGES[food.rating].tone} aria-label="Answer">
      <FoodRow food={food} />
      {food.isToxic && (
        <Banner
          tone="error"
          icon="medkit"
          message="If your rabbit has eaten this, contact a vet now."
          onPress={() => navigation.navigate('Urgent')}
        />
      )}
    </Section>
  );
}
