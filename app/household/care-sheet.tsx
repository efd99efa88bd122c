// SHELL alerts
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/hooks/navigation/routes';

export function CareSheetScreen(_props: ScreenProps<'CareSheet'>): ReactNode {
  return null;
}
