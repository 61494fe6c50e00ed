import { useMutation, useQuery } from '@tanstack/react-query';
import { listFeeTables } from '@/services/feeService';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';

const queryKey = ['fee-tables'];

/** `data` is the server's fee tables, latest year first. */
export function useFeeTables(queryOptions) {
  return useQuery({
    queryKey,
    queryFn: async () => (await listFeeTables()).items,
    ...PERSISTED_QUERY_OPTIONS,
    ...queryOptions,
  });
}

/** `data` is null if `year` has no table. */
export function useFeeTable(year) {
  return useFeeTables({
    select: (feeTables) => feeTables.find((feeTable) => feeTable.year === year) ?? null,
  });
}

export function useFeeTableMutation(mutationFn) {
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}
