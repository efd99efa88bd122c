import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HouseholdSheet } from '@/components/household/HouseholdSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { MAX_FIXED_BAR_FONT_SCALE } from '@/constants/typography';
import { useHousehold } from '@/hooks/useHousehold';

/** The current household's name as a screen title that opens the list of households. */
export function HouseholdSwitcher(): ReactElement {
  const { name } = useHousehold();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${name}, switch household`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && <HouseholdSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.xs,
  },
  name: { flexShrink: 1 },
});
