import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';

// One write can change several of these: a revocation changes them all. Only mounted queries refetch.
const RESOURCES = ['matches', 'partner', 'centers', 'jobPosts', 'resumes', 'offers'];

function invalidateResources() {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => RESOURCES.includes(queryKey[0]),
  });
}

/**
 * A mutation that refreshes the matching and hiring queries before it calls `onSuccess`. A refusal
 * refreshes them too, because it can mean that the other side has changed the record.
 */
export function useServerWrite({ mutationFn, onSuccess, onError }) {
  return useMutation({
    mutationFn,
    async onSuccess(result) {
      await invalidateResources();
      onSuccess?.(result);
    },
    onError(error) {
      if (!error.isTransient) invalidateResources();
      onError?.(error);
    },
  });
}
