import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { FieldErrorScope } from '@/components/ui/FieldErrorScope';
import { SPACING } from '@/constants/spacing';

interface SheetScrollViewProps {
  isPadded: boolean;
  isKeyboardVisible: boolean;
  submitCount: number;
  children: ReactNode;
}

// The distance kept above the focused input, so that its label is visible too.
const LABEL_CLEARANCE = 64;

export function SheetScrollView({
  isPadded,
  isKeyboardVisible,
  submitCount,
  children,
}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks this view, which can leave the focused input outside it.
  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false}>
        <FieldErrorScope
          scrollViewRef={scrollViewRef}
          submitCount={submitCount}
          style={isPadded && styles.padded}
        >
          {children}
        </FieldErrorScope>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
