import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { buildLogFormSchema } from '@/lib/logs/log-form-schema';
import type { LogFormValues } from '@/lib/logs/log-form-values';

export function useLogForm(defaultValues: LogFormValues): UseFormReturn<LogFormValues> {
  const { clock } = useServices();
  return useForm<LogFormValues>({
    defaultValues,
    resolver: (values, context, options) =>
      yupResolver(buildLogFormSchema(values.type, clock.now()))(values, context, options),
  });
}
