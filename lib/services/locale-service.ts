import type { FormatterOptions } from '@/lib/format/formatter';

export interface LocaleService {
  /** Returns the phone's current locale, time zone and clock format. */
  getSettings(): FormatterOptions;
}
