import { useMutation, useQuery } from '@tanstack/react-query';
import { confirmBranchRoute, listBranchRoutes } from '@/services/branchRouteService';
import { queryClient } from '@/services/queryClient';

/** `data` is `selectRoutes(routes)`, where `routes` holds every district. */
export function useBranchRoutes(selectRoutes) {
  return useQuery({
    queryKey: ['branchRoutes'],
    queryFn: listBranchRoutes,
    select: ({ items }) => selectRoutes(items),
  });
}

/** `data` is null if there is no such district. */
export function useBranchRoute(regionCode) {
  return useBranchRoutes(
    (routes) => routes.find((route) => route.regionCode === regionCode) ?? null,
  );
}

export function useConfirmBranchRoute(regionCode) {
  return useMutation({
    mutationFn: (fields) => confirmBranchRoute(regionCode, fields),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['faxes'] });
      return queryClient.invalidateQueries({ queryKey: ['branchRoutes'] });
    },
  });
}
