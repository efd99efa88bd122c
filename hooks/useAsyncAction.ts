import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/ui/useToast';

interface AsyncAction<Input> {
  runAction: (input: Input) => void;
  isRunning: boolean;
}

/** Runs `action` from an event handler, and reports a failure in a toast. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: showError,
  });
  return { runAction: mutate, isRunning: isPending };
}
