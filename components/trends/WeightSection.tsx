import { type ReactElement, useState } from 'react';

import { QuickLogSheet } from '@/components/logs/QuickLogSheet';
import { WeightTrend } from '@/components/trends/WeightTrend';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import { usePermissions } from '@/hooks/usePermissions';
import { describeWeight } from '@/lib/trends/trend-text';
import type { Trends } from '@/lib/trends/trends';

interface WeightSectionProps {
  trends: Trends;
  /** Differs from the window of `trends` while a newly chosen period loads. */
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

const PERIOD_OPTIONS = [30, 90, 365].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} d`,
  'aria-label': `${dayCount} days`,
}));

export function WeightSection({
  trends,
  dayCount,
  onDayCountChange,
}: WeightSectionProps): ReactElement {
  const { rabbit } = trends.history;
  const [isLogging, setIsLogging] = useState(false);
  const canLog = usePermissions().canCreate('logs') && !rabbit.archived;
  const periodChips = (
    <ChipGroup
      isLabelHidden
      label="Period"
      options={PERIOD_OPTIONS}
      value={dayCount}
      onChange={onDayCountChange}
    />
  );

  return (
    <>
      <Section isPadded color="weight" icon="scale" title="Weight" accessory={periodChips}>
        {trends.weights.length > 0 ? (
          <WeightTrend trends={trends} />
        ) : (
          <NoWeights trends={trends} />
        )}
        {canLog && trends.weights.length < 2 && (
          <Button
            isCompact
            variant="outlined"
            icon="add"
            label="Add a weight"
            onPress={() => setIsLogging(true)}
          />
        )}
      </Section>
      {isLogging && (
        <QuickLogSheet
          rabbits={[rabbit]}
          initialType="weight"
          initialRabbitId={rabbit.id}
          onClose={() => setIsLogging(false)}
        />
      )}
    </>
  );
}

function NoWeights({ trends: { history, window } }: { trends: Trends }): ReactElement {
  const textContext = useTrendTextContext();
  const latestWeight = history.weights.at(-1);
  const message = latestWeight
    ? `No weigh-ins in the last ${window.dayCount} days. The latest was ${describeWeight(latestWeight, textContext)}.`
    : `No weights for ${history.rabbit.name} yet. A weekly weigh-in shows changes early.`;
  return <EmptyState isCompact illustration="trends" message={message} />;
}
