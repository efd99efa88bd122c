import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useServices } from '@/hooks/useServices';
import { useWriteDescriptions } from '@/hooks/useWriteDescriptions';
import { REJECTION_MESSAGES } from '@/lib/format/describe-write';
import type { RejectedWrite } from '@/lib/sync/types';

export function RejectedWriteSection({ rejected }: { rejected: RejectedWrite }): ReactElement {
  const { syncEngine } = useServices();
  const confirm = useConfirm();
  const copyText = useCopyText('Copied');
  const describeWrite = useWriteDescriptions();
  const { title, content } = describeWrite(rejected.write);
  const { runAction: retryWrite } = useAsyncAction(() =>
    syncEngine.retryRejectedWrite(rejected.id),
  );
  const { runAction: dismissWrite } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Dismiss this change?',
      message: 'This phone has the only copy.',
      confirmLabel: 'Dismiss for good',
      isDestructive: true,
    });
    if (isConfirmed) await syncEngine.dismissRejectedWrite(rejected.id);
  });
  return (
    <Section isPadded color="error" aria-label={title}>
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={6}>
          {content}
        </Text>
      </View>
      <Badge tone="error" label={REJECTION_MESSAGES[rejected.reason]} />
      <View style={styles.actions}>
        {rejected.reason !== 'deleted' && (
          <Button isCompact variant="outlined" label="Retry" onPress={retryWrite} />
        )}
        <Button
          isCompact
          variant="text"
          label="Copy"
          onPress={() => copyText(`${title}\n${content}`)}
        />
        <Button isCompact variant="text" isDestructive label="Dismiss" onPress={dismissWrite} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
