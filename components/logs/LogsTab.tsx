import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditLogSheet } from '@/components/logs/EditLogSheet';
import { LogActionSheet } from '@/components/logs/LogActionSheet';
import { LogList } from '@/components/logs/LogList';
import { QuickLogSheet } from '@/components/logs/QuickLogSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { LOG_TYPE_DETAILS, LOG_TYPES } from '@/constants/log-types';
import { SPACING } from '@/constants/spacing';
import { useLogPages } from '@/hooks/logs/useLogPages';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { usePermissions } from '@/hooks/usePermissions';
import type { LogEntry, LogType, Rabbit } from '@/lib/api/types';

type LogFilter = LogType | 'all';

const FILTER_OPTIONS: { value: LogFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...LOG_TYPES.map((type) => ({ value: type, label: LOG_TYPE_DETAILS[type].label })),
];

export function LogsTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  const { canCreate } = usePermissions();
  const { activeRabbits } = useRabbits();
  const [filter, setFilter] = useState<LogFilter>('all');
  const [isAdding, setIsAdding] = useState(false);
  const type = filter === 'all' ? null : filter;
  const canAdd = canCreate('logs') && !rabbit.archived;

  return (
    <>
      <View style={styles.filter}>
        <ChipGroup
          isScrollable
          isLabelHidden
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FilteredLogs
        key={filter}
        rabbit={rabbit}
        type={type}
        onAdd={canAdd ? () => setIsAdding(true) : undefined}
      />
      {isAdding && (
        <QuickLogSheet
          rabbits={activeRabbits}
          initialType={type ?? 'feeding'}
          initialRabbitId={rabbit.id}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

interface FilteredLogsProps {
  rabbit: Rabbit;
  type: LogType | null;
  onAdd?: () => void;
}

function FilteredLogs({ rabbit, type, onAdd }: FilteredLogsProps): ReactElement {
  const { query, loadNextPage } = useLogPages(rabbit.id, type);
  const [selectedLog, setSelectedLog] = useState<LogEntry | null>(null);
  const [editedLog, setEditedLog] = useState<LogEntry | null>(null);
  const addAction = onAdd && ({ label: 'Add log', icon: 'add', onPress: onAdd } as const);

  return (
    <>
      <QueryState query={query}>
        {(logs) =>
          logs.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                illustration="logs"
                message={`No ${type ? `${type} logs` : 'logs'} for ${rabbit.name} yet.`}
                action={addAction}
              />
            </ScreenScrollView>
          ) : (
            <>
              <LogList logs={logs} onLogPress={setSelectedLog} onEndReached={loadNextPage} />
              {addAction && <FloatingButton {...addAction} />}
            </>
          )
        }
      </QueryState>
      {selectedLog && (
        <LogActionSheet
          log={selectedLog}
          onEdit={() => setEditedLog(selectedLog)}
          onClose={() => setSelectedLog(null)}
        />
      )}
      {editedLog && <EditLogSheet log={editedLog} onClose={() => setEditedLog(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
