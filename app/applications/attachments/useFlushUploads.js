import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import { flushUploads } from './uploadQueue';

/** Returns `flushUploads(uploadId?)`, which resolves once the server has the drafts and files. */
export function useFlushUploads() {
  const session = useSession();
  // Mutations of one scope run one at a time, so no file is sent twice.
  const mutation = useMutation({
    scope: { id: 'attachmentUploads' },
    mutationFn: (uploadId) => flushUploads(session, uploadId),
  });
  return mutation.mutateAsync;
}
