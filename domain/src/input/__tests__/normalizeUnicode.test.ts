import { expect, it } from 'vitest';

import { createPasswordField } from '../../accounts/fields';
import { normalizeUnicode } from '../normalizeUnicode';
import { normalizeDigits } from '../text';

/** Normalisation would sort these marks by combining class. */
const UNSORTED_MARKS = '\u0301\u0316'.repeat(1000);

it('composes a letter and its accent', () => {
  expect(normalizeUnicode('S\u0327ule')).toBe('Şule');
});

it('does not reorder the marks of an oversized password', () => {
  expect(createPasswordField().cast(UNSORTED_MARKS)).toBe(UNSORTED_MARKS);
});

it('does not reorder the marks of an oversized number, date or identifier', () => {
  expect(normalizeDigits(UNSORTED_MARKS)).toBe(UNSORTED_MARKS);
});
