import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components';
import {
  deleteAttachment,
  getAttachmentPage,
  getAttachmentThumbnail,
} from '@/services/attachmentService';
import { PageViewerSheet } from '../packet/PageViewerSheet';
import { FileRow } from './FileRow';
import { updateCachedAttachments } from './uploadQueue';

async function removeAttachment({ id: attachmentId, applicationId }) {
  await deleteAttachment(attachmentId).catch((error) => {
    if (error.status !== 404) throw error;
  });
  updateCachedAttachments(applicationId, (attachments) =>
    attachments.filter(({ id }) => id !== attachmentId),
  );
}

/** A file that the server has. It opens as the black and white pages that will be faxed. */
export function AttachmentRow({ attachment, name, isPdf }) {
  const { t } = useTranslation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { id, pageCount } = attachment;
  const { data: thumbnail } = useQuery({
    queryKey: ['attachmentThumbnails', id],
    queryFn: () => getAttachmentThumbnail(id),
    staleTime: Infinity,
  });

  return (
    <FileRow
      name={isPdf ? `${name} · ${t('packet.pageCount', { count: pageCount })}` : name}
      isPdf={isPdf}
      thumbnailUri={thumbnail?.dataUrl}
      summary={
        <Text variant="secondary" isBold color="purple">
          {t('attachments.faxPreview')}
        </Text>
      }
      openAction={{
        label: t('attachments.previewFile', { name }),
        onPress: () => setIsPreviewing(true),
      }}
      onRemove={() => removeAttachment(attachment)}
    >
      {isPreviewing && (
        <PageViewerSheet
          title={t('attachments.faxPreview')}
          hint={t('attachments.faxPreviewHint')}
          queryKey={['attachmentPages', id]}
          getPage={async (pageNumber) => ({
            ...(await getAttachmentPage(id, pageNumber)),
            pageCount,
          })}
          onClose={() => setIsPreviewing(false)}
        />
      )}
    </FileRow>
  );
}
