import { isEqual, omit } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type Control, Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LOG_FIELD_COMPONENTS } from '@/components/logs/LogFields';
import { LogTimeAndNotes } from '@/components/logs/LogTimeAndNotes';
import { LogTypeBar } from '@/components/logs/LogTypeBar';
import { RabbitChips } from '@/components/rabbits/RabbitChips';
import { FormSheet } from '@/components/ui/FormSheet';
import { LOG_TYPE_DETAILS } from '@/constants/log-types';
import { SPACING } from '@/constants/spacing';
import { useLogForm } from '@/hooks/logs/useLogForm';
import { useLogHistory } from '@/hooks/logs/useLogHistory';
import { useSaveQuickLog } from '@/hooks/logs/useSaveQuickLog';
import { useUnits } from '@/hooks/units/useUnits';
import { useNow } from '@/hooks/useNow';
import type { LogEntry, LogType, Rabbit } from '@/lib/api/types';
import { createBlankLogValues, type LogFormValues } from '@/lib/logs/log-form-values';
import { findUsualMeal, selectDefaultRabbitIds } from '@/lib/logs/log-history';
import { describeRabbitSelection } from '@/lib/rabbits/describe-rabbit';

interface QuickLogSheetProps {
  /** The rabbits to choose from. */
  rabbits: readonly Rabbit[];
  initialType: LogType;
  initialRabbitId?: string;
  onClose: () => void;
}

const SELECTION_FIELD_NAMES = ['type', 'rabbitIds'] as const;

export function QuickLogSheet(props: QuickLogSheetProps): ReactElement | null {
  const history = useLogHistory();
  return history ? <QuickLogForm {...props} history={history} /> : null;
}

function QuickLogForm({
  rabbits,
  initialType,
  initialRabbitId,
  history,
  onClose,
}: QuickLogSheetProps & { history: LogEntry[] }): ReactElement {
  const allRabbitIds = rabbits.map((rabbit) => rabbit.id);
  const getDefaultRabbitIds = (logType: LogType): string[] =>
    initialRabbitId ? [initialRabbitId] : selectDefaultRabbitIds(history, logType, allRabbitIds);
  const form = useLogForm({
    ...createBlankLogValues(initialType, useUnits()),
    ...findUsualMeal(history, getDefaultRabbitIds('feeding'), useNow()),
    rabbitIds: getDefaultRabbitIds(initialType),
  });
  const { control, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  const hasInput = useHasInput(control);
  // `useController` would render the whole sheet between a press of Save and its toast.
  const rabbitIds = useWatch({ control, name: 'rabbitIds' });
  const { isSubmitted } = useFormState({ control });
  const [hasChosenRabbits, setHasChosenRabbits] = useState(initialRabbitId !== undefined);
  const saveLogs = useSaveQuickLog();
  const TypeFields = LOG_FIELD_COMPONENTS[type];

  function setRabbitIds(newRabbitIds: string[]): void {
    setValue('rabbitIds', newRabbitIds, { shouldValidate: isSubmitted });
  }

  function selectType(newType: LogType): void {
    const isSelectionValid =
      LOG_TYPE_DETAILS[newType].allowsMultipleRabbits || rabbitIds.length === 1;
    setValue('type', newType);
    if (hasChosenRabbits && isSelectionValid) return;
    setRabbitIds(selectDefaultRabbitIds(history, newType, allRabbitIds));
  }

  function selectRabbits(newRabbitIds: string[]): void {
    setHasChosenRabbits(true);
    setRabbitIds(newRabbitIds);
  }

  async function submitLogs(values: LogFormValues): Promise<boolean> {
    const isSaved = await saveLogs(values);
    if (!isSaved) selectRabbits([]);
    return isSaved;
  }

  return (
    <FormSheet
      form={form}
      title={`Log ${type}`}
      submitLabel={
        rabbitIds.length > 0 ? `Save for ${describeRabbitSelection(rabbits, rabbitIds)}` : 'Save'
      }
      hasUnsavedChanges={hasInput}
      onSubmit={submitLogs}
      onClose={onClose}
    >
      <View style={styles.typeBar}>
        <LogTypeBar selectedType={type} onSelect={selectType} />
      </View>
      <Controller
        control={control}
        name="rabbitIds"
        render={({ fieldState }) => (
          <RabbitChips
            isLabelHidden
            rabbits={rabbits}
            allowsMultiple={LOG_TYPE_DETAILS[type].allowsMultipleRabbits}
            value={rabbitIds}
            onChange={selectRabbits}
            error={fieldState.error?.message}
          />
        )}
      />
      <TypeFields control={control} history={history} />
      <LogTimeAndNotes control={control} />
    </FormSheet>
  );
}

/** Unlike `isDirty`, ignores the choice of type and rabbits. */
function useHasInput(control: Control<LogFormValues>): boolean {
  const { defaultValues = {} } = useFormState({ control });
  return useWatch({
    control,
    compute: (values: LogFormValues) =>
      !isEqual(omit(values, SELECTION_FIELD_NAMES), omit(defaultValues, SELECTION_FIELD_NAMES)),
  });
}

const styles = StyleSheet.create({
  typeBar: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
});
