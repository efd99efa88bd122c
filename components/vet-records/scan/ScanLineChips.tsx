import { uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ScanTargetPicker } from '@/components/vet-records/scan/ScanTargetPicker';
import { useScanFill } from '@/hooks/vet-records/useScanFill';
import type { ScanTarget } from '@/lib/vet-records/scan-fills';

export function ScanLineChips({ lines }: { lines: readonly string[] }): ReactElement {
  const [target, setTarget] = useState<ScanTarget>('diagnoses');
  const { usedLines, fillOptions, clearFillOptions, fillFromLine } = useScanFill(target);
  return (
    <>
      <ScanTargetPicker target={target} onChange={setTarget} />
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chips}
      >
        <ChipRow>
          {uniq(lines).map((line) => {
            const isUsed = usedLines.includes(line);
            return (
              <Chip
                key={line}
                label={line}
                aria-label={isUsed ? `${line}, used` : line}
                icon={isUsed ? 'checkmark' : undefined}
                isSelected={isUsed}
                onPress={() => fillFromLine(line)}
              />
            );
          })}
        </ChipRow>
      </ScrollView>
      {fillOptions && (
        <ActionSheet
          title="Which one is right?"
          message="This line fits in more than one way."
          options={fillOptions}
          onClose={clearFillOptions}
        />
      )}
    </>
  );
}

// Five and a half rows: the scan stays on screen, and the cut row shows that the list scrolls.
const styles = StyleSheet.create({ chips: { maxHeight: 5.5 * 44 } });
