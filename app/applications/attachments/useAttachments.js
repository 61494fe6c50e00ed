import { useQuery } from '@tanstack/react-query';
import { useAccountStore } from '@/hooks/useAccountStore';
import { listAttachments } from '@/services/attachmentService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { isUploadPending, uploadStore } from './uploadStore';

/** The server does not know a draft that has not been synced yet. */
async function fetchAttachments(applicationId) {
  try {
    return (await listAttachments(applicationId)).items;
  } catch (error) {
    if (error.status === 404) return [];
    throw error;
  }
}

/**
 * Returns the query with `attachments` (on the server), `uploads` (pending on the phone),
 * `refusedUploads`, and the `attachmentKinds` of the first two.
 */
export function useAttachments(applicationId) {
  const query = useQuery({
    queryKey: ['attachments', applicationId],
    queryFn: () => fetchAttachments(applicationId),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const attachments = query.data ?? [];
  const localFiles = useAccountStore(uploadStore, (state) => state.uploads).filter(
    (upload) =>
      upload.applicationId === applicationId && !attachments.some(({ id }) => id === upload.id),
  );
  const uploads = localFiles.filter(isUploadPending);
  return {
    ...query,
    attachments,
    uploads,
    refusedUploads: localFiles.filter((upload) => !isUploadPending(upload)),
    attachmentKinds: [...attachments, ...uploads].map(({ kind }) => kind),
  };
}
