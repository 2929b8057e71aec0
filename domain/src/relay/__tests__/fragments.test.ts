import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createReassembler, RELAY_LIMITS, splitIntoFragments } from '..';

const BYTES = Uint8Array.from({ length: 50 }, (_, index) => index);
const FRAGMENTS = splitIntoFragments(BYTES, 23);

function addFragments(reassembler, fragments, centralId = 'central') {
  return fragments.map((fragment) => reassembler.addFragment(centralId, fragment)).filter(Boolean);
}

it('reassembles any bytes at any MTU', () => {
  const bytesArbitrary = fc.uint8Array({ minLength: 1, maxLength: RELAY_LIMITS.envelopeBytes, size: 'max' });
  const property = fc.property(bytesArbitrary, fc.integer({ min: 23, max: 517 }), (bytes, mtu) => {
    expect(addFragments(createReassembler(), splitIntoFragments(bytes, mtu))).toEqual([bytes]);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});

it.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('at MTU %i writes %i bytes', (mtu, expectedLength) => {
  expect(splitIntoFragments(new Uint8Array(1000), mtu)[0]).toHaveLength(expectedLength);
});

it('discards an interrupted transfer when the envelope is sent again', () => {
  expect(addFragments(createReassembler(), [...FRAGMENTS.slice(0, 2), ...FRAGMENTS])).toEqual([BYTES]);
});

it('ignores a transfer without its first fragment', () => {
  expect(addFragments(createReassembler(), FRAGMENTS.slice(1))).toEqual([]);
});

it('separates the interleaved writes of two centrals', () => {
  const reassembler = createReassembler();

  const results = FRAGMENTS.flatMap((fragment) => ['a', 'b'].map((id) => reassembler.addFragment(id, fragment)));

  expect(results.filter(Boolean)).toEqual([BYTES, BYTES]);
});

it('drops a transfer above the size limit', () => {
  const fragments = splitIntoFragments(new Uint8Array(RELAY_LIMITS.envelopeBytes + 1), 185);

  expect(addFragments(createReassembler(), fragments)).toEqual([]);
});

it('keeps only the 32 newest unfinished transfers', () => {
  const reassembler = createReassembler();
  const centralIds = Array.from({ length: 100 }, (_, index) => `central-${index}`);
  for (const centralId of centralIds) reassembler.addFragment(centralId, FRAGMENTS[0]);

  const completedIds = centralIds.filter((id) => addFragments(reassembler, FRAGMENTS.slice(1), id).length > 0);

  expect(completedIds).toEqual(centralIds.slice(-32));
});
