import type { ReactElement } from 'react';

import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { DAY_MS } from '@/constants/durations';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useAttributionContext } from '@/hooks/alerts/useAttributionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { describeAuthorship } from '@/lib/alerts/alert-text';
import { selectLatestResolutions } from '@/lib/alerts/open-alerts';
import type { Rabbit } from '@/lib/api/types';

const DISPLAY_DURATION_MS = DAY_MS;

/** Says who recently resolved an alert for one of `rabbits`, for the members who were notified of it. */
export function ResolvedAlerts({ rabbits }: { rabbits: readonly Rabbit[] }): ReactElement[] {
  const { data: allResolutions = [] } = useRecords('alertResolutions');
  const { canModify } = usePermissions();
  const { runAction: undoResolutions } = useAsyncAction(useAlertActions().undoResolutions);
  const context = useAttributionContext();
  const now = useNow();

  return rabbits.flatMap((rabbit) => {
    const resolutions = selectLatestResolutions(allResolutions, rabbit.id);
    const [resolution] = resolutions;
    if (!resolution || now - Date.parse(resolution.at) > DISPLAY_DURATION_MS) return [];
    return (
      <Section key={rabbit.id} color="onSurfaceVariant">
        <ListRow
          hasDivider={false}
          leading={<RabbitAvatar rabbit={rabbit} size={36} />}
          title={`Earlier alert for ${rabbit.name}`}
          subtitle={`Resolved ${describeAuthorship(resolution, context)}`}
          actions={
            canModify('alertResolutions', resolution) && (
              <IconButton
                icon="arrow-undo-outline"
                label={`Undo resolving the alert for ${rabbit.name}`}
                onPress={() => undoResolutions(resolutions)}
              />
            )
          }
        />
      </Section>
    );
  });
}
