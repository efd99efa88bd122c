import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  message: string;
  action?: ButtonAction;
  /** Uses a smaller illustration, for an empty part of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

const SHORT_WINDOW_HEIGHT = 700;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const illustrationWidth = isCompact || height < SHORT_WINDOW_HEIGHT ? 150 : 220;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={illustrationWidth} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        )}
        <Text color={title ? 'onSurfaceVariant' : 'onSurface'} align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, gap: SPACING.xs },
  action: { paddingHorizontal: SPACING.xl },
});
