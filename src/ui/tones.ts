import type { AppTheme } from './theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

interface ToneColors {
  readonly color: string;
  readonly backgroundColor: string;
}

/** The shapes differ, so that colour is never the only signal. */
export const TONE_ICONS: Record<Tone, string> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'close-octagon-outline',
};

export function getToneColors({ colors }: AppTheme, tone: Tone): ToneColors {
  const colorsByTone: Record<Tone, ToneColors> = {
    neutral: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceContainer },
    accent: { color: colors.onSecondaryContainer, backgroundColor: colors.secondaryContainer },
    success: { color: colors.success, backgroundColor: colors.successContainer },
    warning: { color: colors.warning, backgroundColor: colors.warningContainer },
    error: { color: colors.error, backgroundColor: colors.errorContainer },
  };
  return colorsByTone[tone];
}
