import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackdrop } from '@/components/ui/SheetBackdrop';
import { OpenSheetCountContext } from '@/components/ui/SheetProvider';
import { RADII, SPACING } from '@/constants/spacing';
import { useToastController } from '@/hooks/ui/useToast';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface SheetModalProps {
  canSwipeToDismiss: boolean;
  onDismiss: () => void;
  onBackdropPress: () => void;
  children: ReactNode;
}

export const SHEET_HANDLE_HEIGHT = 12;

const ANIMATION_CONFIG = { duration: 220 };

// Exceeds a scroll view's touch slop, so that scrolling the content takes precedence over dragging.
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-20, 20];

/** Presents the library's modal for as long as this component is mounted. */
export function SheetModal({
  canSwipeToDismiss,
  onDismiss,
  onBackdropPress,
  children,
}: SheetModalProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { hideToast } = useToastController();
  const setOpenSheetCount = useRequiredContext(OpenSheetCountContext, 'OpenSheetCountContext');
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    hideToast();
    modal?.present();
    setOpenSheetCount((count) => count + 1);
    return () => {
      modal?.dismiss();
      setOpenSheetCount((count) => count - 1);
    };
  }, [hideToast, setOpenSheetCount]);

  // Null after unmounting, so that a press during the closing animation is ignored.
  const backdropHandlerRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    backdropHandlerRef.current = onBackdropPress;
    return () => {
      backdropHandlerRef.current = null;
    };
  }, [onBackdropPress]);

  // The library uses this as a component type, so a new identity would remount it during a press.
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={() => backdropHandlerRef.current?.()} />
    ),
    [],
  );

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) onDismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The defaults make the sheet one element, which hides its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      enablePanDownToClose={canSwipeToDismiss}
      onDismiss={handleDismiss}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
      backdropComponent={renderBackdrop}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    width: 40,
    height: SHEET_HANDLE_HEIGHT - SPACING.sm,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
  },
});
