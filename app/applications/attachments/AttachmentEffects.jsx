import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useApplications } from '@/hooks/useApplications';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApplication } from '@/services/applicationService';
import { outboxStore } from '@/stores/outboxStore';
import { enqueuePickedFiles, removeUpload } from './uploadQueue';
import { uploadStore } from './uploadStore';
import { useFlushUploads } from './useFlushUploads';

const SEND_DELAYS_MS = { waiting: 0, failed: 30_000 };

function useAutomaticSending(upload) {
  const isOnline = useIsOnline();
  const flushUploads = useFlushUploads();

  useEffect(() => {
    if (!isOnline || upload.status === 'refused') return undefined;
    // A failure is recorded on the upload, which schedules the next attempt.
    const attemptFlush = () => flushUploads(upload.id).catch(() => {});
    const timeoutId = setTimeout(attemptFlush, SEND_DELAYS_MS[upload.status]);
    return () => clearTimeout(timeoutId);
  }, [flushUploads, isOnline, upload]);
}

/** The list omits follow-ups and can be stale, so the server is asked about an unlisted draft. */
function useIsSentOrDiscarded(applicationId) {
  const { data: applications } = useApplications();
  const listedApplication = applications?.find(({ id }) => id === applicationId);
  const isDiscardQueued = useAccountStore(outboxStore, ({ entries }) =>
    entries.some(({ id, method }) => id === applicationId && method === 'DELETE'),
  );
  const statusQuery = useQuery({
    queryKey: ['applications', applicationId, 'status'],
    queryFn: async () => (await getApplication(applicationId)).status,
    enabled: applications !== undefined && listedApplication?.status !== 'draft',
    gcTime: 0,
  });

  if (listedApplication?.status === 'draft') return false;
  const isSent = statusQuery.isSuccess && statusQuery.data !== 'draft';
  return isSent || isDiscardQueued || statusQuery.error?.status === 404;
}

function UploadEffects({ upload }) {
  const session = useSession();
  const isObsolete = useIsSentOrDiscarded(upload.applicationId);
  useAutomaticSending(upload);

  useEffect(() => {
    if (isObsolete) removeUpload(session, upload);
  }, [isObsolete, session, upload]);

  return null;
}

/** Queues the photo of a picker that was still open when the app was terminated. */
function usePickerRecovery() {
  const session = useSession();
  const { pickers } = useAdapters();
  const { showError } = useToast();

  useEffect(() => {
    const { pickerTarget } = session.getStore(uploadStore).getState();
    if (!pickerTarget) return;
    enqueuePickedFiles(session, pickerTarget, pickers.recoverPhotos).catch(showError);
  }, [pickers, session, showError]);
}

/** Sends the picked files, and deletes those whose application was sent or discarded. */
export function AttachmentEffects() {
  const uploads = useAccountStore(uploadStore, (state) => state.uploads);
  usePickerRecovery();

  return uploads.map((upload) => <UploadEffects key={upload.id} upload={upload} />);
}
