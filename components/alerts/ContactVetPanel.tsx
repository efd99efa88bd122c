import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CallVetButtons } from '@/components/vet-contacts/CallVetButtons';
import { FindVetButton } from '@/components/vet-contacts/FindVetButton';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHasHousehold } from '@/hooks/useHousehold';

interface ContactVetPanelProps {
  /** Continues the sentence that the heading begins. */
  message: string;
  /** Uses a larger heading that adjoins the screen's header. */
  isScreenTitle?: boolean;
}

export function ContactVetPanel({
  message,
  isScreenTitle = false,
}: ContactVetPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const hasHousehold = useHasHousehold();
  return (
    <View
      style={[
        styles.panel,
        isScreenTitle && styles.belowHeader,
        { backgroundColor: colors.errorContainer },
      ]}
    >
      <View>
        <Text role="heading" variant={isScreenTitle ? 'screenTitle' : 'heading'} color="error">
          Contact a vet now
        </Text>
        <Text>{message}</Text>
      </View>
      {hasHousehold ? <CallVetButtons /> : <FindVetButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
  belowHeader: { paddingTop: 0 },
});
