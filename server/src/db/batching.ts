import DataLoader from 'dataloader';

/** DataLoader's default schedule dispatches after each socket's callback, before the next request is read. */
function scheduleBatch(dispatchBatch: () => void): void {
  setImmediate(dispatchBatch);
}

/**
 * Collects the keys of one event loop iteration into one call of `loadValues`, which returns a value for each key,
 * in order. Equal keys share a value. Nothing is cached: every value is read after it was requested.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader: DataLoader<Key, Value, string> = new DataLoader(
    (keys) => {
      loader.clearAll();
      return loadValues(keys);
    },
    { batchScheduleFn: scheduleBatch, cacheKeyFn: (key) => JSON.stringify(key) },
  );
  return (key) => loader.load(key);
}

/**
 * Collects the records of one event loop iteration into one call of `writeRecords`, which returns a result, or a
 * promise of one, for each record, in order.
 */
export function createBatchWriter<Input, Result>(
  writeRecords: (records: readonly Input[]) => Promise<(Result | Promise<Result>)[]>,
): (record: Input) => Promise<Result> {
  const loader = new DataLoader(writeRecords, { batchScheduleFn: scheduleBatch, cache: false });
  return async (record) => loader.load(record);
}
