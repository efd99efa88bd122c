import { en, registerTranslation } from 'react-native-paper-dates';

import { useFormatter } from '@/hooks/useFormatter';

/** Returns the phone's locale, which the date pickers also use to look up their English labels. */
export function usePickerLocale(): string {
  const { locale } = useFormatter();
  // Idempotent. An effect would run too late, since a picker reads its labels while rendering.
  registerTranslation(locale, en);
  return locale;
}
