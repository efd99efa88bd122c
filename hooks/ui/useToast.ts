import { createContext, type Dispatch, type SetStateAction } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { describeError } from '@/lib/api/describe-error';

export interface ToastAction {
  label: string;
  /** A rejected promise is reported in another toast. */
  onPress: () => unknown;
}

export interface ToastOptions {
  message: string;
  /** At most two. */
  actions?: readonly ToastAction[];
  isError?: boolean;
}

export type ShowToast = (options: ToastOptions) => void;

export interface ToastController {
  showToast: ShowToast;
  hideToast: () => void;
  setBottomOffset: Dispatch<SetStateAction<number>>;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToastController(): ToastController {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function useToast(): ShowToast {
  return useToastController().showToast;
}

/** Returns a rejection handler that explains the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: describeError(error), isError: true });
}
