import type { QueryState } from '../components';
import { ApiError } from '../services/api/ApiError';

/** Narrows a list query to its first matching record. A settled list without one becomes a NOT_FOUND error. */
export function selectRecord<Item>(
  { data, error, isFetching, refetch }: QueryState<Item[]> & { isFetching: boolean },
  isMatch: (item: Item) => boolean,
): QueryState<Item> {
  const record = data?.find(isMatch);
  if (record || !data || isFetching || error) return { data: record, error, refetch };
  return { data: undefined, error: new ApiError({ code: 'NOT_FOUND', message: 'No record matches' }), refetch };
}
