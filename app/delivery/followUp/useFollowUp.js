import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import { getFollowUp, recordDecision, updateFollowUp } from '@/services/followUpService';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queryClient';

async function cacheFollowUp(followUp) {
  const queryKey = ['followUps', followUp.applicationId];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, followUp);
}

export function useFollowUp(applicationId) {
  return useQuery({
    queryKey: ['followUps', applicationId],
    queryFn: () => getFollowUp(applicationId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useUpdateFollowUp(applicationId) {
  return useMutation({
    mutationFn: (changes) => updateFollowUp(applicationId, changes),
    onSuccess: cacheFollowUp,
  });
}

export function useRecordDecision(applicationId) {
  const { flushOutbox } = useSession();
  return useMutation({
    async mutationFn(fields) {
      // A card edit that synced afterwards would overwrite the new grade.
      await flushOutbox();
      return recordDecision(applicationId, fields);
    },
    async onSuccess(followUp) {
      await cacheFollowUp(followUp);
      queryClient.invalidateQueries({ queryKey: ['cards'] });
      queryClient.invalidateQueries({ queryKey: ['applications'] });
    },
  });
}
