import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastController } from '@/hooks/ui/useToast';

/** A view at the bottom of a screen. While that screen is focused, toasts appear above it. */
export function BottomBar(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const { setBottomOffset } = useToastController();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const occupiedHeight = isFocused ? height : 0;

  useEffect(() => {
    setBottomOffset((offset) => offset + occupiedHeight);
    return () => setBottomOffset((offset) => offset - occupiedHeight);
  }, [occupiedHeight, setBottomOffset]);

  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
