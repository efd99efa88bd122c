import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section, SectionBody } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDeviceLocale } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { getFormatter } from '@/lib/format/formatter';
import { formatTimeZone, searchTimeZones } from '@/lib/household/time-zones';

interface TimeZoneSectionProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneSection({ value, onChange }: TimeZoneSectionProps): ReactElement {
  const deviceLocale = useDeviceLocale();
  const localTime = getFormatter({ ...deviceLocale, timeZone: value }).formatTime(useNow());
  const [query, setQuery] = useState('');
  const deviceOptions =
    deviceLocale.timeZone === value
      ? []
      : [{ timeZone: deviceLocale.timeZone, description: 'This phone’s time zone' }];
  const options = query === '' ? deviceOptions : searchTimeZones(query);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setQuery('');
  }

  return (
    <Section color="household" icon="globe" title="Time zone">
      <SectionBody isBelowHeader>
        <Text variant="bodySmall" color="onSurfaceVariant">
          Use the zone where the rabbits live. If you change it, reminders keep their time of day.
        </Text>
      </SectionBody>
      <ListRow
        title={formatTimeZone(value)}
        subtitle={`${localTime} now`}
        trailing={<Icon name="checkmark" color="primary" />}
      />
      <SectionBody>
        <SearchField label="Search by city or country" value={query} onChange={setQuery} />
        {query !== '' && options.length === 0 && (
          <Text color="onSurfaceVariant">No match. Try a large city nearby.</Text>
        )}
      </SectionBody>
      {options.map(({ timeZone, description }) => (
        <ListRow
          key={timeZone}
          title={formatTimeZone(timeZone)}
          subtitle={description}
          trailing={null}
          onPress={() => selectTimeZone(timeZone)}
        />
      ))}
    </Section>
  );
}
