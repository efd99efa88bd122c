import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/hooks/ui/useToast';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns a function that copies text to the clipboard and then shows `successMessage`. */
export function useCopyText(successMessage: string): (text: string) => void {
  const showToast = useToast();
  return useAsyncAction(async (text: string) => {
    await setStringAsync(text);
    showToast({ message: successMessage });
  }).runAction;
}
