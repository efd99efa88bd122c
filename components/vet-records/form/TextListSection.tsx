import { difference } from 'es-toolkit';
import { Fragment, type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { IconButton } from '@/components/ui/IconButton';
import { SectionBody } from '@/components/ui/Section';
import { Suggestions } from '@/components/ui/Suggestions';
import { TextField } from '@/components/ui/TextField';
import { ListSection } from '@/components/vet-records/form/ListSection';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

interface TextListSectionProps {
  name: 'diagnoses' | 'procedures';
  itemLabel: string;
  suggestions: readonly string[];
}

export function TextListSection({
  name,
  itemLabel,
  suggestions,
}: TextListSectionProps): ReactElement {
  const { control } = useFormContext<VetRecordFormValues>();
  const {
    field,
    formState: { errors },
  } = useController({ control, name });
  const { value: items, onChange } = field;
  const [activeIndex, setActiveIndex] = useState<number | null>(null);

  function addItem(): void {
    const filledItems = items.filter(Boolean);
    onChange([...filledItems, '']);
    setActiveIndex(filledItems.length);
  }

  function replaceItem(index: number, text: string): void {
    onChange(items.map((item, otherIndex) => (otherIndex === index ? text : item)));
  }

  function removeItem(index: number): void {
    onChange(items.filter((_item, otherIndex) => otherIndex !== index));
    setActiveIndex(null);
  }

  return (
    <ListSection name={name} addLabel={`Add ${itemLabel.toLowerCase()}`} onAdd={addItem}>
      {items.length > 0 && (
        <SectionBody isBelowHeader>
          {items.map((item, index) => {
            const label = items.length > 1 ? `${itemLabel} ${index + 1}` : itemLabel;
            return (
              <Fragment key={index}>
                <TextField
                  label={label}
                  value={item}
                  error={errors[name]?.[index]?.message}
                  autoFocus={index === activeIndex}
                  autoCorrect={false}
                  onFocus={() => setActiveIndex(index)}
                  onChange={(text) => replaceItem(index, text)}
                  action={
                    <IconButton
                      icon="close"
                      label={`Remove ${label.toLowerCase()}`}
                      onPress={() => removeItem(index)}
                    />
                  }
                />
                {index === activeIndex && (
                  <Suggestions
                    candidates={difference(suggestions, items)}
                    query={item}
                    onSelect={(text) => replaceItem(index, text)}
                  />
                )}
              </Fragment>
            );
          })}
        </SectionBody>
      )}
    </ListSection>
  );
}
