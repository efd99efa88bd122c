import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { FormDateField, FormTextField } from '@/components/ui/FormFields';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { useFormatter } from '@/hooks/useFormatter';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';
import type { VetSuggestions } from '@/lib/vet-records/suggestions';

export function VisitSection({ suggestions }: { suggestions: VetSuggestions }): ReactElement {
  const { control } = useFormContext<VetRecordFormValues>();
  const { errors } = useFormState({ control });
  const { formatDate } = useFormatter();
  const date = useWatch({ control, name: 'date' });
  const hasError = Boolean(errors.reason ?? errors.clinic ?? errors.vet);
  return (
    <CollapsibleSection
      isPadded
      isInitiallyExpanded
      {...VET_SECTIONS.visit}
      summary={formatDate(date)}
      hasError={hasError}
    >
      <FormDateField control={control} name="date" label="Visit date" />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        suggestions={suggestions.reason}
      />
      <FormTextField
        control={control}
        name="clinic"
        label="Clinic"
        autoCapitalize="words"
        suggestions={suggestions.clinic}
      />
      <FormTextField
        control={control}
        name="vet"
        label="Vet"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestions.vet}
      />
    </CollapsibleSection>
  );
}
