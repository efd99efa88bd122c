import type { ColorToken } from '@/constants/colors';

export type Tone = 'neutral' | 'primary' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorToken; container: ColorToken }> = {
  neutral: { content: 'onSurfaceVariant', container: 'surfaceInset' },
  primary: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
