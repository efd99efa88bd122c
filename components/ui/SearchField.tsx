import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedTextInput } from '@/components/ui/ThemedTextInput';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  return (
    <FieldFrame style={style}>
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  input: { minHeight: MIN_TOUCH_TARGET },
});
