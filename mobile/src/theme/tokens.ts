/* The design tokens. They feed Tailwind (`bg-surface`, `rounded-card`), Paper and React Navigation. */

// JSON, because app.config.ts reads these too and cannot import TypeScript.
import brandColors from './brandColors.json';

const SHARED_COLORS = {
  heroStart: brandColors.primary,
  heroEnd: brandColors.deepNavy,
  onHero: '#FFFFFF',
  onHeroAccent: '#FDE3A0',
  onHeroInfo: '#B9E6FE',
  heroAlert: '#B42318',
  navy: '#263F69',
  progress: '#0EA5E9',
  gold: '#E9B949',
  scrim: '#0C111D',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F2F4F7',
  text: '#101828',
  textMuted: '#475467',
  divider: '#EAECF0',
  outline: '#D0D5DD',
  primary: brandColors.primary,
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F2FE',
  success: '#067647',
  successContainer: '#DCFAE6',
  warning: '#93370D',
  warningContainer: '#FEF0C7',
  error: '#B42318',
  errorContainer: '#FEE4E2',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0C111D',
  surface: '#182230',
  surfaceVariant: '#222D3E',
  text: '#F2F4F7',
  textMuted: '#B0B8C6',
  divider: '#263143',
  outline: '#475467',
  primary: brandColors.darkPrimary,
  onPrimary: '#062C41',
  primaryContainer: '#0B3A57',
  success: '#75E0A7',
  successContainer: '#074D31',
  warning: '#FEDF89',
  warningContainer: '#45300D',
  error: '#FDA29B',
  errorContainer: '#55160C',
};

export const RADII = { tile: 14, input: 16, card: 20, hero: 30 };

export const SPACING = { gutter: 20, gap: 14 };

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(16, 24, 40, 0.16)' },
};

export const MOTION = { pressedScale: 0.96, enterDurationMs: 350, enterOffset: 16 };

/** On a phone, each weight is its own font family. */
export const FONT_FAMILIES = {
  latin: { regular: 'DMSans_400Regular', semibold: 'DMSans_600SemiBold', bold: 'DMSans_700Bold' },
  arabic: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
};

export type FontWeight = keyof typeof FONT_FAMILIES.latin;

export const PRAYER_TEXT = { fontFamily: 'Amiri_400Regular', fontSize: 30, lineHeight: 68 };

export const TEXT_VARIANTS = {
  display: { fontSize: 42, lineHeight: 48, weight: 'bold' },
  title: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  item: { fontSize: 17, lineHeight: 23, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'regular' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Titles are large already, and a header never scrolls away, so the phone's text size enlarges both less. */
export const MAX_TITLE_FONT_SCALE = 1.25;

/** Arabic letters extend further above and below the line than Latin ones, and a phone clips them. */
export const ARABIC_MIN_LINE_HEIGHT_RATIO = 1.5;
