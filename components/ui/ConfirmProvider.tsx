import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ConfirmContext, type ConfirmOptions } from '@/hooks/ui/useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  // A request that a later one replaces counts as canceled.
  useEffect(() => () => request?.resolve(false), [request]);

  function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }

  function handleClose(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={request !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && (
        <Portal>
          <ConfirmDialog key={request.options.title} {...request.options} onClose={handleClose} />
        </Portal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
