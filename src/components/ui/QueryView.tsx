import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorView, LoadingView } from './StateViews';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  /** Shown in place of the children when the data is null or an empty list. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

export function QueryView<Data>({ query, empty, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  if (data === undefined) return <LoadingView />;
  if (data === null) return empty;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
