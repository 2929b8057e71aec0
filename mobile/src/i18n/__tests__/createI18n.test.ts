import { createI18n } from '../createI18n';

it('isolates an Arabic name in an English sentence', () => {
  expect(createI18n('en').t('help.needsHelp', { name: 'عائشة' })).toBe('\u200E\u2068عائشة\u2069 needs help');
});

it('isolates a Latin name in an Arabic sentence', () => {
  expect(createI18n('ar').t('help.needsHelp', { name: 'Aisha' })).toContain('\u200F\u2068Aisha\u2069');
});

it('leaves HTML characters in a name unchanged', () => {
  expect(createI18n('en').t('help.needsHelp', { name: "A'isha <&>" })).toBe("A'isha <&> needs help");
});
