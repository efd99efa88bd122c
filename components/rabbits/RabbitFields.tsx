import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { CIRCLE_PHOTO_SIZE, PhotoField } from '@/components/media/PhotoField';
import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import {
  FormChipGroup,
  FormDateField,
  FormSwitchRow,
  FormTextField,
} from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { Section, SectionBody } from '@/components/ui/Section';
import { BREED_SUGGESTIONS, COLOR_SUGGESTIONS } from '@/constants/rabbit-suggestions';
import { useToday } from '@/hooks/useToday';
import { SEX_LABELS } from '@/lib/rabbits/describe-rabbit';
import type { RabbitFormValues } from '@/lib/rabbits/rabbit-form';

interface RabbitFieldsProps {
  control: Control<RabbitFormValues>;
  rabbitId: string;
  isNew: boolean;
}

export function RabbitFields({ control, rabbitId, isNew }: RabbitFieldsProps): ReactElement {
  const today = useToday();
  return (
    <>
      <Section isPadded color="rabbits">
        <ProfilePhotoField control={control} rabbitId={rabbitId} isNew={isNew} />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <Section color="household" icon="rabbit" title="Details" accessory="Optional">
        <SectionBody isBelowHeader>
          <FormTextField
            control={control}
            name="breed"
            label="Breed"
            autoCapitalize="words"
            suggestions={BREED_SUGGESTIONS}
          />
          <FormTextField
            control={control}
            name="color"
            label="Color"
            suggestions={COLOR_SUGGESTIONS}
          />
          <FormDateField
            isOptional
            control={control}
            name="birthDate"
            label="Birth date"
            hint="An estimate is fine."
            maxDate={today}
          />
          <FormChipGroup
            control={control}
            name="sex"
            label="Sex"
            options={listOptions(SEX_LABELS)}
          />
        </SectionBody>
        <FormSwitchRow control={control} name="neutered" title="Neutered or spayed" />
      </Section>
      <Section
        isPadded
        color="health"
        icon="document-text"
        title="For vets and sitters"
        accessory="Optional"
      >
        <FormTextField
          control={control}
          name="microchip"
          label="Microchip"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          multiline
          control={control}
          name="notes"
          label="Notes"
          placeholder="Habits, allergies, favorite foods"
        />
      </Section>
    </>
  );
}

function ProfilePhotoField({ control, rabbitId, isNew }: RabbitFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'photoKey' });
  const [breed, color] = useWatch({ control, name: ['breed', 'color'] });
  return (
    <PhotoField
      isLabelHidden
      label="Profile photo"
      shape="circle"
      requestId={`rabbit:${isNew ? 'new' : rabbitId}`}
      value={field.value}
      onChange={field.onChange}
      placeholder={
        <RabbitAvatar
          rabbit={{ id: rabbitId, breed, color, photoKey: null }}
          size={CIRCLE_PHOTO_SIZE}
        />
      }
    />
  );
}
