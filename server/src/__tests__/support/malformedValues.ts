import fc from 'fast-check';

/** Tried in every field. */
export const KNOWN_MALFORMED_VALUES = [
  null,
  'a\0b',
  'a\ud800b',
  '2099-02-30',
  '2024-02-30T10:00:00Z',
  2 ** 31,
  1e308,
  { toString: 1 },
  '00000000-0000-4000-8000-000000000000',
];

const boundaryValue = fc.constantFrom(
  ...[
    undefined,
    '',
    ' ',
    '%',
    '../..',
    '\\',
    "'; --",
    '__proto__',
    '\ufdfa'.repeat(100),
    'x'.repeat(5000),
    '9'.repeat(400),
  ],
  ...[-1, 0, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 53, -1e308, '1e999', 'NaN', true, [], [null], { constructor: null }],
  ...['0000-00-00', '1900-01-01', '2199-12-31', '9999-12-31', '2099-13', '24:00'],
  ...[
    '1900-01-01T00:00:00+14:59',
    '2199-12-31T23:59:59.999999-14:59',
    '2024-01-01T00:00:60Z',
    '+275760-09-13T00:00:00Z',
  ],
);

const malformedFragment = fc.constantFrom('\0', '\ud800', '\udfff', '\n', '\u202e', '_', '-', '٣', '9', 'F', '🕋');

export type Mutation = { value: unknown } | { fragment: string; index: number };

/** A replacement for a whole value, or for one character of it. */
export const mutationArbitrary: fc.Arbitrary<Mutation> = fc.oneof(
  fc.record({ value: boundaryValue }),
  fc.record({ value: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) }),
  fc.record({ fragment: malformedFragment, index: fc.nat(50) }),
);

function isContainer(value: unknown) {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
}

function listNestedPaths(value: unknown, path: string[]): string[][] {
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [[...path, key], ...listNestedPaths(child, [...path, key])]);
}

/** Returns the path of each URL parameter, of the body, and of each value in the body. */
export function listInputPaths({ params, query, body }): string[][] {
  return [
    ...listNestedPaths(params, ['params']),
    ...listNestedPaths(query, ['query']),
    ...(body ? listNestedPaths({ body }, []) : []),
  ];
}

/** Returns a copy of `input` in which the value at `path` is mutated. */
export function applyMutation(input, [key, ...remainingPath]: string[], mutation: Mutation) {
  if (key !== undefined) {
    const child = applyMutation(input[key], remainingPath, mutation);
    return Array.isArray(input) ? input.with(Number(key), child) : { ...input, [key]: child };
  }
  if ('value' in mutation) return mutation.value;
  const text = String(input);
  const index = mutation.index % (text.length + 1);
  return text.slice(0, index) + mutation.fragment + text.slice(index + 1);
}
