import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SignInScene } from '@/components/illustrations/SignInScene';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { describeError } from '@/lib/api/describe-error';

function SignInNotice({ error }: { error: Error | null }): ReactElement | null {
  const isSessionExpired = useSyncStatus((state) => state.isSessionExpired);
  const hasInvite = useStore(
    useServices().links.store,
    (state) => state.pendingLink?.screen === 'join',
  );
  if (error)
    return <Banner isInset tone="error" title="Couldn’t sign in" message={describeError(error)} />;
  if (isSessionExpired) {
    return (
      <Banner
        isInset
        tone="warning"
        message="Please sign in again. Anything that hasn’t synced is kept on this phone."
      />
    );
  }
  if (hasInvite)
    return (
      <Banner
        isInset
        tone="primary"
        icon="mail-open"
        message="Sign in or create an account to accept your invite."
      />
    );
  return null;
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useServices();
  const insets = useSafeAreaInsets();
  const signIn = useMutation({ mutationFn: () => session.signIn() });
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, { paddingBottom: insets.bottom }]}
    >
      <SignInScene style={styles.scene} />
      <View style={styles.introduction}>
        <Text role="heading" variant="display" align="center">
          Hayloft
        </Text>
        <Text color="onSurfaceVariant" align="center">
          Every meal, dose and vet visit, shared with everyone who cares for your rabbits.
        </Text>
      </View>
      <View style={styles.actions}>
        <SignInNotice error={signIn.error} />
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
        <Button
          variant="text"
          isDestructive
          icon="medkit"
          label="Rabbit unwell? See urgent signs"
          onPress={() => navigation.navigate('Urgent')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  scene: { flexGrow: 2, flexBasis: 240 },
  introduction: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  actions: { gap: SPACING.sm, padding: SPACING.lg },
});
