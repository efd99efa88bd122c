import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

interface MissingRecordScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** Replaces a screen whose record is not in `query`: it is loading, unreadable or deleted. */
export function MissingRecordScreen({ title, query }: MissingRecordScreenProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={{ ...query, data: query.isFetching ? undefined : query.data }}>
        {() => (
          <EmptyState
            illustration="search"
            title="No longer here"
            message="Someone in your household deleted this."
          />
        )}
      </QueryState>
    </Screen>
  );
}
