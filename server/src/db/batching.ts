import DataLoader from 'dataloader';
import { DatabaseError } from 'pg';

/** SQLSTATE classes 22 (data exception) and 23 (constraint violation), which a single record can cause. */
const RECORD_ERROR_CODE_PATTERN = /^2[23]/;

/** DataLoader's default schedule dispatches after each socket's callback, before the next request is read. */
function scheduleBatch(dispatchBatch: () => void): void {
  setImmediate(dispatchBatch);
}

/**
 * Collects the keys of one event loop iteration into one call of `loadValues`, which returns a value for each key,
 * in order. Equal keys share a value. Nothing is cached: every value is read after it was requested. A rejection
 * reaches every caller, so validate a key before loading it.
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

/** Stores all of `records` or none, and returns a result for each, in order. */
type WriteRecords<Input, Result> = (records: readonly Input[]) => Promise<Result[]>;

/** One refused record rolls back its whole batch, so the records are then written one by one, in order. */
async function writeBatch<Input, Result>(
  writeRecords: WriteRecords<Input, Result>,
  records: readonly Input[],
): Promise<(Result | Error)[]> {
  try {
    return await writeRecords(records);
  } catch (error) {
    const isRecordError = error instanceof DatabaseError && RECORD_ERROR_CODE_PATTERN.test(error.code ?? '');
    if (!isRecordError || records.length === 1) throw error;
  }

  const results: (Result | Error)[] = [];
  for (const record of records) results.push(...(await writeRecords([record]).catch((error: Error) => [error])));
  return results;
}

/** Collects the records of one event loop iteration that have the same batch key into one call of `writeRecords`. */
export function createBatchWriter<Input, Result>(
  writeRecords: WriteRecords<Input, Result>,
  getBatchKey: (record: Input) => string = () => '',
): (record: Input) => Promise<Result> {
  const openBatches = new Map<string, DataLoader<Input, Result>>();

  function openBatch(batchKey: string): DataLoader<Input, Result> {
    const batch = new DataLoader<Input, Result>(
      (records) => {
        openBatches.delete(batchKey);
        return writeBatch(writeRecords, records);
      },
      { batchScheduleFn: scheduleBatch, cache: false },
    );
    openBatches.set(batchKey, batch);
    return batch;
  }

  return (record) => {
    const batchKey = getBatchKey(record);
    return (openBatches.get(batchKey) ?? openBatch(batchKey)).load(record);
  };
}
