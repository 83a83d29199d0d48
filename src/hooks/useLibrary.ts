import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { Library } from '@/services/recorder/Library';

import { useDataServices } from './DataProvider';

export type Query<Data> = UseQueryResult<Data>;
export type Mutation<Input, Output = void> = UseMutationResult<Output, Error, Input>;

export function useLibraryQuery<Data>(
  queryKey: QueryKey,
  read: (library: Library) => Promise<Data>,
): Query<Data> {
  const { library } = useDataServices();
  return useQuery({ queryKey, queryFn: () => read(library) });
}

/** Every list and result is read again afterwards. */
export function useLibraryMutation<Input = void, Output = void>(
  change: (library: Library, input: Input) => Promise<Output>,
): Mutation<Input, Output> {
  const { library } = useDataServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(library, input),
    // Not awaited: the refresh can unmount the caller, whose own callbacks would then never run.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.records }),
  });
}
