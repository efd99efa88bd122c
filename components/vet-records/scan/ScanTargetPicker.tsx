import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { SCAN_TARGET_LABELS, type ScanTarget } from '@/lib/vet-records/scan-fills';

const TARGET_GROUPS: Record<string, ScanTarget[]> = {
  Findings: ['diagnoses', 'procedures', 'notes'],
  Medication: ['medicine', 'dose', 'frequency', 'until'],
  Visit: ['date', 'clinic', 'vet', 'reason', 'followUpAt'],
  Vitals: ['weight', 'temperature', 'heartRate', 'respRate'],
};

interface ScanTargetPickerProps {
  target: ScanTarget;
  onChange: (target: ScanTarget) => void;
}

export function ScanTargetPicker({ target, onChange }: ScanTargetPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectTarget(selectedTarget: ScanTarget): void {
    setIsOpen(false);
    onChange(selectedTarget);
  }

  return (
    <View>
      <Touchable
        aria-label={`Field to fill: ${SCAN_TARGET_LABELS[target]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text>Tap a line to fill</Text>
        <Text variant="sectionTitle" color="primary">
          {SCAN_TARGET_LABELS[target]}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      <Text variant="caption" color="onSurfaceVariant">
        Check numbers against the scan.
      </Text>
      {isOpen && (
        <Sheet isPadded title="Field to fill" onClose={() => setIsOpen(false)}>
          {Object.entries(TARGET_GROUPS).map(([label, targets]) => (
            <ChipGroup
              key={label}
              label={label}
              options={targets.map((value) => ({ value, label: SCAN_TARGET_LABELS[value] }))}
              value={target}
              onChange={selectTarget}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    // Extends the touch target to 44 dp without spacing the two lines apart.
    paddingVertical: 11,
    marginVertical: -11,
    zIndex: 1,
  },
});
