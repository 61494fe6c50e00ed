import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ProgressBar, Text } from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { FileRow } from './FileRow';
import { getUploadPath, removeUpload, retryUpload } from './uploadQueue';
import { useUploadProgress } from './uploadStore';

// Any other refusal concerns the file itself, and would recur.
const RETRYABLE_REFUSALS = [
  'too_many_attachments',
  'too_many_pages',
  'processing_timeout',
  'not_found',
];

function useUploadStatus({ id, status }) {
  const isOnline = useIsOnline();
  const { uploadId, fraction } = useUploadProgress();
  if (uploadId === id) return { status: fraction < 1 ? 'uploading' : 'converting', fraction };
  return { status: status === 'waiting' && !isOnline ? 'offline' : status, fraction: null };
}

/** A file that is still only on the phone. */
export function UploadRow({ upload, name, isPdf }) {
  const { t } = useTranslation();
  const session = useSession();
  const { status, fraction } = useUploadStatus(upload);
  const { data: fileUri } = useQuery({
    queryKey: ['uploadFileUris', upload.id],
    queryFn: () => session.storage.getFileUri(getUploadPath(upload)),
    enabled: !isPdf,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const hasError = ['failed', 'refused'].includes(status);
  const isRetryable = status === 'failed' || RETRYABLE_REFUSALS.includes(upload.errorCode);

  return (
    <FileRow
      name={name}
      isPdf={isPdf}
      thumbnailUri={fileUri}
      summary={
        <Text variant="secondary" color={hasError ? 'rose' : 'gray'}>
          {t(`attachments.statuses.${status}`, { percent: Math.round(fraction * 100) })}
        </Text>
      }
      onRemove={() => removeUpload(session, upload)}
    >
      {fraction !== null && (
        <ProgressBar label={t('attachments.uploadProgress', { name })} fraction={fraction} />
      )}
      {hasError && <ErrorNotice error={{ code: upload.errorCode }} />}
      {hasError && isRetryable && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryUpload(session, upload)}
        />
      )}
    </FileRow>
  );
}
