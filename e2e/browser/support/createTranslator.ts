import { createRequire } from 'node:module';

// Playwright compiles mobile/ to CommonJS, whose named exports an import statement cannot resolve.
const { createI18n } = createRequire(import.meta.url)('@qafila/mobile/src/i18n/createI18n.ts');

export type Translator = (key: string, variables?: object) => string;

export function createTranslator(locale: string): Translator {
  return createI18n(locale).t;
}
