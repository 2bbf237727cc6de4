import type {ReactNode} from 'react';

import {ErrorState} from '../molecules/ErrorState';
import {LoadingState} from '../molecules/LoadingState';

interface QueryContentProps<Data> {
  query: {data?: Data; error?: unknown; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** Renders the loading state, the error state with Retry, or the content of a query. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.error !== undefined) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
