import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LOG_TYPE_DETAILS, LOG_TYPES } from '@/constants/log-types';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import type { LogType } from '@/lib/api/types';

interface LogTypeBarProps {
  /** When set, the bar is a row of tabs. Otherwise it is a row of buttons. */
  selectedType?: LogType;
  onSelect: (type: LogType) => void;
}

export function LogTypeBar({ selectedType, onSelect }: LogTypeBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role={selectedType ? 'tablist' : 'toolbar'}
      aria-label={selectedType ? 'Log type' : 'Quick log'}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      {LOG_TYPES.map((type) =>
        selectedType ? (
          <LogTypeTab
            key={type}
            type={type}
            isSelected={type === selectedType}
            onPress={() => onSelect(type)}
          />
        ) : (
          <Touchable
            key={type}
            aria-label={`Log ${type}`}
            onPress={() => onSelect(type)}
            style={styles.item}
          >
            <IconCircle icon={LOG_TYPE_DETAILS[type].icon} color={type} size={42} />
            <LogTypeLabel type={type} isSelected={false} />
          </Touchable>
        ),
      )}
    </ScrollView>
  );
}

interface LogTypeLabelProps {
  type: LogType;
  isSelected: boolean;
}

function LogTypeTab({
  type,
  isSelected,
  onPress,
}: LogTypeLabelProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.item}>
      <SelectionIndicator isSelected={isSelected}>
        <Icon name={LOG_TYPE_DETAILS[type].icon} color={type} size={21} />
      </SelectionIndicator>
      <LogTypeLabel type={type} isSelected={isSelected} />
    </Touchable>
  );
}

function LogTypeLabel({ type, isSelected }: LogTypeLabelProps): ReactElement {
  return (
    <Text
      variant="iconLabel"
      color={isSelected ? type : 'onSurfaceVariant'}
      maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
    >
      {LOG_TYPE_DETAILS[type].label}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1 },
  item: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 1,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
});
