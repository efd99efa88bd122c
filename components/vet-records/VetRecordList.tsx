import { type ReactElement, useDeferredValue, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { VetRecordCard } from '@/components/vet-records/VetRecordCard';
import { SPACING } from '@/constants/spacing';
import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { VetRecord } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';
import { searchVetRecords } from '@/lib/vet-records/search';

interface VetRecordListProps {
  records: readonly LocalRecord<VetRecord>[];
  hasFloatingButton: boolean;
}

export function VetRecordList({ records, hasFloatingButton }: VetRecordListProps): ReactElement {
  const { syncEngine } = useServices();
  const today = useToday();
  const paddingBottom = useContentBottomPadding({ hasFloatingButton });
  const refreshProps = usePullToRefresh(syncEngine.syncAll);
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);

  return (
    <>
      <SearchField
        label="Search vet records"
        placeholder="Search records and scans"
        value={typedText}
        onChange={setTypedText}
        style={styles.searchField}
      />
      <FlatList
        data={searchVetRecords(records, searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <VetRecordCard record={item} searchText={searchText} today={today} />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title="No matches"
            message="Try a medicine or a word from a scan."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
