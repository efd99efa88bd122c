import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { RoutineRow } from '@/components/reminders/RoutineRow';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { ListRow } from '@/components/ui/ListRow';
import { Section, SectionBody } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import {
  listRabbitsWithoutRoutine,
  type Routine,
  type RoutinesFormValues,
} from '@/lib/reminders/routines';

const SECTIONS = [
  { frequency: 'daily', title: 'Every day', icon: 'sunny', color: 'today' },
  { frequency: 'weekly', title: 'Every week', icon: 'calendar', color: 'water' },
  { frequency: 'occasional', title: 'Less often', icon: 'stethoscope', color: 'health' },
] as const;

export function RoutineList({ control }: { control: Control<RoutinesFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'routines' });
  const rabbitIds = useWatch({ control, name: 'rabbitIds' });
  const reminders = useRecords('reminders').data ?? [];
  const now = useNow();

  function replaceRoutine(changed: Routine): void {
    field.onChange(
      field.value.map((routine) => (routine.title === changed.title ? changed : routine)),
    );
  }

  function renderRoutine(routine: Routine): ReactElement {
    const { title } = routine;
    if (
      rabbitIds.length > 0 &&
      listRabbitsWithoutRoutine(routine, rabbitIds, reminders).length === 0
    ) {
      return (
        <ListRow
          key={title}
          icon="checkmark-done"
          title={title}
          titleColor="onSurfaceVariant"
          subtitle="Already set up"
        />
      );
    }
    return <RoutineRow key={title} routine={routine} now={now} onChange={replaceRoutine} />;
  }

  return (
    <>
      {SECTIONS.map(({ frequency, ...sectionProps }) => (
        <Section key={frequency} {...sectionProps}>
          {field.value.filter((routine) => routine.frequency === frequency).map(renderRoutine)}
        </Section>
      ))}
      <SectionBody>
        <FieldMessage
          error={fieldState.error?.message}
          hint="Long coats and molting rabbits need brushing every day. Ask your vet which vaccines apply where you live."
        />
      </SectionBody>
    </>
  );
}
