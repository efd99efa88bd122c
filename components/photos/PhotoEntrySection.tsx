import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { RemovableImage } from '@/components/media/RemovableImage';
import { FormDateTimeField, FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { RADII } from '@/constants/spacing';
import { useToday } from '@/hooks/useToday';
import type { PhotoFormValues } from '@/lib/photos/photo-form';

interface PhotoEntrySectionProps {
  control: Control<PhotoFormValues>;
  index: number;
  mediaKey: string;
  /** Omit it for a saved photo, whose image cannot change. */
  onRemove?: () => void;
}

export function PhotoEntrySection({
  control,
  index,
  mediaKey,
  onRemove,
}: PhotoEntrySectionProps): ReactElement {
  const today = useToday();
  const label = `Photo ${index + 1}`;
  return (
    <Section isPadded color="water" aria-label={label}>
      {onRemove ? (
        <RemovableImage
          mediaKey={mediaKey}
          label={label}
          onRemove={onRemove}
          style={styles.image}
        />
      ) : (
        <MediaImage mediaKey={mediaKey} style={styles.image} />
      )}
      <FormTextField
        control={control}
        name={`entries.${index}.caption`}
        label="Caption"
        placeholder="Optional"
      />
      <FormDateTimeField
        control={control}
        name={`entries.${index}.takenAt`}
        label="Taken"
        maxDate={today}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: 4 / 3, borderRadius: RADII.control } });
