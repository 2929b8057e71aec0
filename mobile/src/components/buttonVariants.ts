import type { ColorName } from '../theme/tokens';

interface ButtonAppearance {
  className: string;
  color: ColorName;
}

export const BUTTON_VARIANTS = {
  primary: { className: 'border-transparent bg-primary', color: 'onPrimary' },
  tonal: { className: 'border-transparent bg-primaryContainer', color: 'primary' },
  outline: { className: 'border-outline bg-surface', color: 'text' },
  surface: { className: 'border-divider bg-surface', color: 'text' },
  text: { className: 'border-transparent bg-surface/0', color: 'primary' },
  danger: { className: 'border-transparent bg-errorContainer', color: 'error' },
  onHero: { className: 'border-onHero/20 bg-onHero/10', color: 'onHero' },
  heroAlert: { className: 'border-transparent bg-onHero', color: 'heroAlert' },
} satisfies Record<string, ButtonAppearance>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export const DISABLED_BUTTON: ButtonAppearance = { className: 'border-transparent bg-divider', color: 'textMuted' };
