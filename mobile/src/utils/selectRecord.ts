import type { QueryState } from '../components';
import { ApiError, isAccessError } from '../services/api/ApiError';

/**
 * Narrows a list query to its first matching record. A settled list without one becomes a NOT_FOUND error.
 * A cached record is omitted once the server has withdrawn access to the list.
 */
export function selectRecord<Item>(
  { data, error, isFetching, refetch }: QueryState<Item[]> & { isFetching: boolean },
  isMatch: (item: Item) => boolean,
): QueryState<Item> {
  const record = isAccessError(error) ? undefined : data?.find(isMatch);
  if (record || !data || isFetching || error) return { data: record, error, refetch };
  return { data: undefined, error: new ApiError({ code: 'NOT_FOUND', message: 'No record matches' }), refetch };
}
