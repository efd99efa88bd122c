import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { LogFieldsProps } from '@/components/logs/log-fields-props';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormChipGroup, FormTextField } from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { APPETITE_LABELS } from '@/constants/log-types';
import { describeMeal } from '@/lib/logs/describe-log';
import type { LogFormValues } from '@/lib/logs/log-form-values';
import { listRecentMeals, type Meal } from '@/lib/logs/log-history';

const COMMON_MEALS: Meal[] = ['Pellets', 'Leafy greens', 'Herbs', 'Treat'].map((food) => ({
  food,
  amount: '',
}));

export function FeedingFields({ control, history }: LogFieldsProps): ReactElement {
  return (
    <>
      <MealChips control={control} history={history} />
      <FieldRow flexFactors={[4, 1]}>
        <FormTextField control={control} name="food" label="Food" placeholder="Optional" />
        <FormTextField
          control={control}
          name="amount"
          label="Amount"
          placeholder="Optional"
          autoCapitalize="none"
        />
      </FieldRow>
      <FormChipGroup
        isOptional
        control={control}
        name="appetite"
        label="How much was eaten?"
        options={listOptions(APPETITE_LABELS)}
      />
    </>
  );
}

function MealChips({ control, history }: LogFieldsProps): ReactElement {
  const { setValue } = useFormContext<LogFormValues>();
  const [food, amount] = useWatch({ control, name: ['food', 'amount'] });
  const recentMeals = listRecentMeals(history);
  const meals = recentMeals.length > 0 ? recentMeals : COMMON_MEALS;

  function setMeal(meal: Meal = { food: '', amount: '' }): void {
    setValue('food', meal.food, { shouldValidate: true });
    setValue('amount', meal.amount, { shouldValidate: true });
  }

  return (
    <ChipGroup
      isScrollable
      label={recentMeals.length > 0 ? 'Recent' : 'Common'}
      options={meals.map((meal, index) => ({ value: index, label: describeMeal(meal) }))}
      value={meals.findIndex((meal) => meal.food === food && meal.amount === amount)}
      onChange={(index) => setMeal(meals[index])}
      onClear={() => setMeal()}
    />
  );
}
