import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useToast } from '@/hooks/ui/useToast';
import { useUnits } from '@/hooks/units/useUnits';
import { useFormatter } from '@/hooks/useFormatter';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';
import {
  listScanFills,
  SCAN_TARGET_LABELS,
  type ScanFill,
  type ScanTarget,
} from '@/lib/vet-records/scan-fills';

type FieldName = keyof VetRecordFormValues;

interface FillOption {
  label: string;
  onPress(): void;
}

interface ScanFillState {
  usedLines: readonly string[];
  /** The readings of an ambiguous line, from which the user must choose. */
  fillOptions: FillOption[] | null;
  clearFillOptions(): void;
  fillFromLine(line: string): void;
}

/** Puts recognized lines into the `target` field of the enclosing form. */
export function useScanFill(target: ScanTarget): ScanFillState {
  const { getValues, setValue } = useFormContext<VetRecordFormValues>();
  const units = useUnits();
  const formatter = useFormatter();
  const showToast = useToast();
  const [usedLines, setUsedLines] = useState<readonly string[]>([]);
  const [fillOptions, setFillOptions] = useState<FillOption[] | null>(null);
  const targetLabel = SCAN_TARGET_LABELS[target];

  function setFields(changes: ScanFill['changes']): void {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as FieldName, value, { shouldDirty: true });
    }
  }

  function applyFill(line: string, { label, changes }: ScanFill): void {
    const previousValues = pick(getValues(), Object.keys(changes) as FieldName[]);
    function undoFill(): void {
      setFields(previousValues);
      setUsedLines(usedLines);
    }
    setFields(changes);
    setUsedLines([...usedLines, line]);
    showToast({
      message: `${targetLabel}: ${label}`,
      actions: [{ label: 'Undo', onPress: undoFill }],
    });
  }

  function fillFromLine(line: string): void {
    const fills = listScanFills(line, target, { values: getValues(), units, formatter });
    if (fills.length > 1) {
      setFillOptions(
        fills.map((fill) => ({ label: fill.label, onPress: () => applyFill(line, fill) })),
      );
    } else if (fills[0]) {
      applyFill(line, fills[0]);
    } else {
      showToast({
        message: `No ${targetLabel.toLowerCase()} in that line. Pick another, or type it in.`,
        isError: true,
      });
    }
  }

  return { usedLines, fillOptions, clearFillOptions: () => setFillOptions(null), fillFromLine };
}
