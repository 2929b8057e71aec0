import type { ReactElement, ReactNode } from 'react';

import { FadeIn } from '../FadeIn';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

const FILL_STYLE = { flex: 1 };

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  /** Shown above the error state. */
  errorHeader?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders cached data even when a refetch has failed. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  errorHeader,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <FadeIn style={FILL_STYLE}>{children(query.data)}</FadeIn>;
  }
  if (!query.error) return skeleton;
  return (
    <>
      {errorHeader}
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    </>
  );
}
