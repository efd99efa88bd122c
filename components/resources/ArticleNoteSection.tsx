import { type ReactElement, useState } from 'react';
import { ValidationError } from 'yup';

import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useArticleNotes } from '@/hooks/resources/useArticleNotes';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/api/describe-error';
import { LIMITS } from '@/lib/api/generated/limits';
import { buildOptionalTextSchema } from '@/lib/validation/text-schemas';

const noteSchema = buildOptionalTextSchema(LIMITS.ArticleNote.text.maxLength);

export function ArticleNoteSection({ articleId }: { articleId: string }): ReactElement {
  const { syncEngine } = useServices();
  const notesQuery = useArticleNotes();
  // Null until the user types, so a note that arrives from another device is shown until then.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const note = notesQuery.data?.[articleId];
  const savedLabel = note?.isPending ? 'Saved on this phone' : 'Saved';

  function saveText(text: string): void {
    setTypedText(text);
    noteSchema
      .validate(text)
      .then((validText) => syncEngine.saveArticleNote(articleId, validText))
      .then(
        () => setErrorMessage(undefined),
        (error: unknown) =>
          setErrorMessage(error instanceof ValidationError ? error.message : describeError(error)),
      );
  }

  return (
    <Section
      isPadded
      icon="create"
      title="Your note"
      accessory={note?.text && !errorMessage ? savedLabel : undefined}
    >
      <QueryState query={notesQuery}>
        {() => (
          <TextField
            multiline
            label="Note"
            placeholder="Anything to remember or ask your vet"
            hint="Only you can see this."
            value={typedText ?? note?.text ?? ''}
            error={errorMessage}
            onChange={saveText}
          />
        )}
      </QueryState>
    </Section>
  );
}
