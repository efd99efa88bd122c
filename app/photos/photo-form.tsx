import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';

import { ImageSourceChooser } from '@/components/media/ImageSourceChooser';
import { RecordLoader } from '@/components/navigation/RecordLoader';
import { PhotoEntrySection } from '@/components/photos/PhotoEntrySection';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/api/types';
import { formatCount } from '@/lib/format/text';
import type { ImportedImage } from '@/lib/media/types';
import {
  createPhotoEntry,
  MAX_PHOTOS_PER_FORM,
  photoFormSchema,
  type PhotoFormValues,
  toPhotoEntry,
  toPhotoFields,
} from '@/lib/photos/photo-form';

export function PhotoFormScreen({ route }: ScreenProps<'PhotoForm'>): ReactElement {
  const { rabbitId, photoId } = route.params;
  return (
    <RecordLoader collection="photos" recordId={photoId} title="Edit photo">
      {(photo) => <PhotoForm rabbitId={rabbitId} photo={photo} />}
    </RecordLoader>
  );
}

function PhotoForm({ rabbitId, photo }: { rabbitId: string; photo?: Photo }): ReactElement {
  const { clock } = useServices();
  const { createRecord, updateRecord } = useRecordWriter();
  const showToast = useToast();
  const form = useForm<PhotoFormValues>({
    resolver: yupResolver(photoFormSchema),
    defaultValues: { entries: photo ? [toPhotoEntry(photo)] : [] },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  const entriesError = useFormState({ control }).errors.entries;

  function appendEntries(images: ImportedImage[]): void {
    append(
      images.map((image) => createPhotoEntry(image, clock.now())),
      { shouldFocus: false },
    );
  }

  async function savePhotos({ entries }: PhotoFormValues): Promise<void> {
    for (const entry of entries) {
      const photoFields = toPhotoFields(entry);
      if (photo) await updateRecord('photos', photo, photoFields);
      else
        await createRecord('photos', {
          id: entry.photoId,
          key: entry.mediaKey,
          rabbitId,
          ...photoFields,
        });
    }
    showToast({
      message: photo ? 'Photo updated' : `${formatCount(entries.length, 'photo')} added`,
    });
  }

  return (
    <FormScreen form={form} title={photo ? 'Edit photo' : 'Add photos'} onSubmit={savePhotos}>
      {fields.map(({ id, mediaKey }, index) => (
        <PhotoEntrySection
          key={id}
          control={control}
          index={index}
          mediaKey={mediaKey}
          onRemove={photo ? undefined : () => remove(index)}
        />
      ))}
      {!photo && fields.length < MAX_PHOTOS_PER_FORM && (
        <Section isPadded color="water" title={fields.length > 0 ? 'Add more' : undefined}>
          {fields.length === 0 && (
            <EmptyState
              illustration="photos"
              message={`Take a photo, or choose up to ${MAX_PHOTOS_PER_FORM} at once.`}
            />
          )}
          <ImageSourceChooser
            requestId={`photos:${rabbitId}`}
            selectionLimit={MAX_PHOTOS_PER_FORM - fields.length}
            onImport={appendEntries}
          />
          <FieldMessage error={(entriesError?.root ?? entriesError)?.message} />
        </Section>
      )}
    </FormScreen>
  );
}
