import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldErrorViewsContext } from '@/components/ui/FieldErrorScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line below a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) return <FieldError message={error} />;
  if (!hint) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {hint}
    </Text>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  const viewRef = useRef<View>(null);
  const errorViews = useContext(FieldErrorViewsContext);
  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
