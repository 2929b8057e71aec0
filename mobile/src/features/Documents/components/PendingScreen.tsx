import type { ReactElement } from 'react';

import { QueryBoundary, Screen, type QueryState } from '../../../components';

/** The loading and error states of a screen whose header and footer depend on `query`. */
export function PendingScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
