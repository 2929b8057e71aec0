import { expect, it, vi } from 'vitest';

import { createBatchLoader } from '../batching';

it('loads concurrent keys in one call, and equal keys once', async () => {
  const loadValues = vi.fn(async (keys) => keys.map(({ id }) => id * 10));
  const loadValue = createBatchLoader(loadValues);

  const values = await Promise.all([{ id: 1 }, { id: 2 }, { id: 1 }].map(loadValue));

  expect(values).toEqual([10, 20, 10]);
  expect(loadValues.mock.calls).toEqual([[[{ id: 1 }, { id: 2 }]]]);
});

it('does not answer a request from a read that started before it', async () => {
  const pendingReads = [];
  const loadValue = createBatchLoader(() => new Promise((resolve) => pendingReads.push(resolve)));
  const firstValue = loadValue('session');
  await vi.waitUntil(() => pendingReads.length === 1);

  const secondValue = loadValue('session');
  await vi.waitUntil(() => pendingReads.length === 2);
  pendingReads[0](['active']);
  pendingReads[1](['revoked']);

  expect([await firstValue, await secondValue]).toEqual(['active', 'revoked']);
});

it('loads a key again after a failure', async () => {
  const loadValue = createBatchLoader(vi.fn().mockRejectedValueOnce(new Error('Outage')).mockResolvedValue(['value']));
  await expect(loadValue('key')).rejects.toThrow('Outage');

  expect(await loadValue('key')).toBe('value');
});
