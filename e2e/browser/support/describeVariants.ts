import { createRequire } from 'node:module';

import { test } from './test';

// Playwright compiles mobile/ to CommonJS, whose named exports an import statement cannot resolve.
const { createI18n } = createRequire(import.meta.url)('@qafila/mobile/src/i18n/createI18n.ts');

const VARIANTS = {
  default: { locale: 'en' },
  dark: { locale: 'en', colorScheme: 'dark' },
  arabic: { locale: 'ar' },
  arabicDark: { locale: 'ar', colorScheme: 'dark' },
  turkishNarrow: { locale: 'tr', viewport: { width: 360, height: 720 } },
} as const;

interface Variant {
  /** Translates into the variant's language. */
  t: (key: string, variables?: object) => string;
  /** Prefix of the variant's screenshot names. */
  outputDirectory: string;
}

/** Defines the same screenshot tests once for each language, colour scheme or screen size in `variantNames`. */
export function describeVariants(
  featureName: string,
  variantNames: (keyof typeof VARIANTS)[],
  defineTests: (variant: Variant) => void,
): void {
  for (const variantName of variantNames) {
    test.describe(variantName, () => {
      test.use(VARIANTS[variantName]);
      defineTests({ t: createI18n(VARIANTS[variantName].locale).t, outputDirectory: `${featureName}/${variantName}` });
    });
  }
}

/** Matches the accessible name of a row, which is its title followed by its subtitle. */
export function matchRow(title: string): RegExp {
  return new RegExp(`^${title}`);
}
