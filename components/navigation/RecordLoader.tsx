import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@/lib/api/collections';
import type { ListableCollection } from '@/lib/sync/types';

interface RecordLoaderProps<Name extends ListableCollection> {
  collection: Name;
  /** Undefined for a form that creates a record. */
  recordId: string | undefined;
  /** The screen title while the record is loading or missing. */
  title: string;
  children: (record: RecordOf<Name> | undefined) => ReactElement;
}

/**
 * Gives a form its record as it was when the form opened. Later changes are withheld, so that
 * saving sends only the user's own edits and a remote deletion does not discard their input.
 */
export function RecordLoader<Name extends ListableCollection>({
  collection,
  recordId,
  title,
  children,
}: RecordLoaderProps<Name>): ReactElement {
  const query = useRecords(collection);
  const currentRecord = query.data?.find(({ id }) => id === recordId);
  const [initialRecord, setInitialRecord] = useState<RecordOf<Name>>();
  // A query that is refetching can still hold the version before the user's previous edit.
  if (!initialRecord && currentRecord && !query.isFetching) setInitialRecord(currentRecord);

  if (recordId === undefined || initialRecord) return children(initialRecord);
  return <MissingRecordScreen title={title} query={query} />;
}
