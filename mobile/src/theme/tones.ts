import type { ColorName } from './tokens';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

/** The foreground colour and background class of each tone. */
export const TONES: Record<Tone, { color: ColorName; className: string }> = {
  primary: { color: 'primary', className: 'bg-primaryContainer' },
  success: { color: 'success', className: 'bg-successContainer' },
  warning: { color: 'warning', className: 'bg-warningContainer' },
  error: { color: 'error', className: 'bg-errorContainer' },
  neutral: { color: 'textMuted', className: 'bg-surfaceVariant' },
};
