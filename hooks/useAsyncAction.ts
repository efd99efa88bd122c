import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/hooks/ui/useToast';
import { describeError } from '@/lib/api/describe-error';

interface AsyncAction<Input> {
  runAction: (input: Input) => void;
  isRunning: boolean;
}

/** Runs `action` from an event handler, and reports a failure in a toast. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (error) => showToast({ message: describeError(error), isError: true }),
  });
  return { runAction: mutate, isRunning: isPending };
}
