import { expect, it } from 'vitest';

import { validateInput } from '../../input';
import { createCodeField, formatCode } from '../codes';

it.each([
  '7k2m-01xa-4tbe',
  ' 7K2M 01XA 4TBE ',
  '7K2M–01XA—4TBE',
  '٧K٢M٠١XA٤TBE',
  '7K2M-OIXA-4TBE',
  '7k2m-olxa-4tbe',
  '7K2M-0İXA-4TBE',
  '\u20667K2M-01XA-4TBE\u2069',
])('reads the typed code %s', (text) => {
  expect(validateInput(createCodeField(), text).value).toBe('7K2M01XA4TBE');
});

it('names the length for an incomplete code', () => {
  expect(validateInput(createCodeField(), '7K2M-01XA').issues).toEqual({ input: { code: 'invalidCode', limit: 12 } });
});

it('formats a code in groups of four', () => {
  expect(formatCode('7K2M01XA4TBE')).toBe('7K2M-01XA-4TBE');
});
