import type { QueryState } from '../components';

/** Returns one state for QueryBoundary, which has data once both queries do. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: second.error ?? first.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
