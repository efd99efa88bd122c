import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UploadFailureBanner } from '@/components/media/UploadFailureBanner';
import { TimelineEntry } from '@/components/milestones/TimelineEntry';
import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Milestone, Rabbit } from '@/lib/api/types';
import { formatCount } from '@/lib/format/text';
import { buildTimeline, type TimelineYear } from '@/lib/milestones/timeline';
import type { LocalRecord } from '@/lib/sync/types';

export function MilestonesTab({ rabbit }: { rabbit: Rabbit }): ReactElement {
  return (
    <QueryState query={useRecords('milestones')}>
      {(milestones) => <Timeline rabbit={rabbit} years={buildTimeline(milestones, rabbit.id)} />}
    </QueryState>
  );
}

interface TimelineProps {
  rabbit: Rabbit;
  years: readonly TimelineYear<LocalRecord<Milestone>>[];
}

function Timeline({ rabbit, years }: TimelineProps): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useServices();
  const canAdd = usePermissions().canCreate('milestones');
  const isEmpty = years.length === 0;
  const photoKeys = years.flatMap(({ milestones }) => milestones.map(({ photoKey }) => photoKey));
  const addAction: ButtonAction = {
    label: 'Add milestone',
    icon: 'add',
    onPress: () => navigation.navigate('MilestoneForm', { rabbitId: rabbit.id }),
  };

  return (
    <>
      <ScreenScrollView hasFloatingButton={canAdd && !isEmpty} onRefresh={syncEngine.syncAll}>
        <UploadFailureBanner mediaKeys={photoKeys} />
        {isEmpty && (
          <EmptyState
            illustration="milestones"
            title="No milestones yet"
            message={`${rabbit.name}’s big days go here, from coming home to the first binky.`}
            action={canAdd ? addAction : undefined}
          />
        )}
        {years.map(({ year, milestones }) => (
          <Section
            key={year}
            color="behavior"
            title={year}
            accessory={formatCount(milestones.length, 'milestone')}
          >
            {milestones.map((milestone, index) => (
              <TimelineEntry
                key={milestone.id}
                milestone={milestone}
                rabbit={rabbit}
                hasConnector={index < milestones.length - 1}
              />
            ))}
          </Section>
        ))}
      </ScreenScrollView>
      {canAdd && !isEmpty && <FloatingButton {...addAction} />}
    </>
  );
}
