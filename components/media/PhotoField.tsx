import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageSourceChooser } from '@/components/media/ImageSourceChooser';
import { RemovableImage } from '@/components/media/RemovableImage';
import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { FieldGroup, type FieldGroupProps } from '@/components/ui/FieldGroup';
import { RADII, SPACING } from '@/constants/spacing';

export const CIRCLE_PHOTO_SIZE = 128;

interface PhotoFieldProps extends FieldGroupProps {
  /** Identifies the field across an app restart, such as `milestone:${rabbitId}`. */
  requestId: string;
  /** A media key. */
  value: string | null;
  onChange: (mediaKey: string | null) => void;
  shape?: 'circle' | 'rectangle';
  /** Shown instead of the photo while `value` is null. */
  placeholder?: ReactNode;
}

/** A form's optional photo. Saving `value` in a record queues the file for upload. */
export function PhotoField({
  requestId,
  value,
  onChange,
  shape = 'rectangle',
  placeholder,
  ...groupProps
}: PhotoFieldProps): ReactElement {
  const preview = value ? (
    <RemovableImage
      mediaKey={value}
      label={groupProps.label}
      onRemove={() => onChange(null)}
      style={styles[shape]}
    />
  ) : (
    placeholder
  );
  return (
    <FieldGroup {...groupProps}>
      <View style={styles.content}>
        {preview && <View style={shape === 'circle' && styles.centered}>{preview}</View>}
        <UploadFailureBanner isInset mediaKeys={[value]} />
        <ImageSourceChooser
          requestId={requestId}
          onImport={([image]) => onChange(image?.key ?? null)}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  centered: { alignSelf: 'center' },
  circle: { width: CIRCLE_PHOTO_SIZE, height: CIRCLE_PHOTO_SIZE, borderRadius: RADII.full },
  rectangle: { aspectRatio: 4 / 3, borderRadius: RADII.control },
});
