import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { RecordLoader } from '@/components/navigation/RecordLoader';
import { RabbitFields } from '@/components/rabbits/RabbitFields';
import { RabbitRemovalSection } from '@/components/rabbits/RabbitRemovalSection';
import { FormScreen } from '@/components/ui/FormScreen';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToday } from '@/hooks/useToday';
import type { Rabbit } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import {
  buildRabbitFormSchema,
  type RabbitFormValues,
  toRabbitFields,
  toRabbitFormValues,
} from '@/lib/rabbits/rabbit-form';

export function RabbitFormScreen({ navigation, route }: ScreenProps<'RabbitForm'>): ReactElement {
  return (
    <RecordLoader collection="rabbits" recordId={route.params?.rabbitId} title="Rabbit">
      {(rabbit) => <RabbitForm navigation={navigation} rabbit={rabbit} />}
    </RecordLoader>
  );
}

interface RabbitFormProps extends Pick<ScreenProps<'RabbitForm'>, 'navigation'> {
  rabbit?: Rabbit;
}

function RabbitForm({ navigation, rabbit }: RabbitFormProps): ReactElement {
  const { createRecord, updateRecord } = useRecordWriter();
  const showToast = useToast();
  const [rabbitId] = useState(() => rabbit?.id ?? generateId());
  const form = useForm({
    defaultValues: toRabbitFormValues(rabbit),
    resolver: yupResolver(buildRabbitFormSchema(useToday())),
  });

  async function saveRabbit(values: RabbitFormValues): Promise<void> {
    const fields = toRabbitFields(values);
    if (rabbit) {
      await updateRecord('rabbits', rabbit, fields);
    } else {
      await createRecord('rabbits', { id: rabbitId, ...fields });
    }
    showToast({ message: `${fields.name} ${rabbit ? 'updated' : 'added'}` });
  }

  function handleDeleted(): void {
    form.reset();
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      title={rabbit ? `Edit ${rabbit.name}` : 'New rabbit'}
      onSubmit={saveRabbit}
    >
      <RabbitFields control={form.control} rabbitId={rabbitId} isNew={!rabbit} />
      {rabbit && (
        <RabbitRemovalSection
          rabbit={rabbit}
          onArchivedChange={() => navigation.popToTop()}
          onDeleted={handleDeleted}
        />
      )}
    </FormScreen>
  );
}
