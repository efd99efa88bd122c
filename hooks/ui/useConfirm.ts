import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null removes the button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Text that the user must type before confirming. */
  confirmationText?: string;
}

/** Resolves to false when the user cancels or dismisses the dialog. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export const DISCARD_CHANGES_OPTIONS: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
