import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import { flushUploads } from './uploadQueue';

/** Returns a function that resolves once the server has the drafts and their pending files. */
export function useFlushUploads() {
  const session = useSession();
  // Mutations of one scope run one at a time, so no file is sent twice.
  const mutation = useMutation({
    scope: { id: 'attachmentUploads' },
    mutationFn: () => flushUploads(session),
  });
  return mutation.mutateAsync;
}
