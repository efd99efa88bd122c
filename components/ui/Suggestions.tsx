import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { matchesQuery, normalizeSearchText } from '@/lib/format/search';

interface SuggestionsProps {
  candidates: readonly string[];
  query: string;
  onSelect: (suggestion: string) => void;
}

const MAX_SUGGESTION_COUNT = 8;

/** A row of the candidates that match `query`. It disappears once `query` equals one of them. */
export function Suggestions({
  candidates,
  query,
  onSelect,
}: SuggestionsProps): ReactElement | null {
  const matches = candidates.filter((candidate) => matchesQuery(candidate, query));
  const isComplete = matches.map(normalizeSearchText).includes(normalizeSearchText(query));
  if (matches.length === 0 || isComplete) return null;

  return (
    <ChipRow isScrollable>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}
