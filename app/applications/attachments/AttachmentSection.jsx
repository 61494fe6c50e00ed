import { getAttachmentCapacityError } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  Field,
  Heading,
  Icon,
  Notice,
  Text,
  Touchable,
} from '@/components';
import { AttachmentRow } from './AttachmentRow';
import { SourceSheet } from './SourceSheet';
import { UploadRow } from './UploadRow';
import { useAttachments } from './useAttachments';

function RequirementBadge({ isRequired, isAttached }) {
  const { t } = useTranslation();
  if (isAttached) return <Badge tone="green" icon="checkmark" label={t('attachments.attached')} />;
  if (isRequired) return <Badge label={t('attachments.required')} />;
  return <Badge tone="gray" label={t('attachments.optional')} />;
}

function AddFileButton({ label, text, isProminent, hasError, onPress }) {
  const color = hasError ? 'rose' : 'purple';
  const colorClassName = hasError ? 'border-rose-700 bg-rose-50' : 'border-purple-400';
  const layoutClassName = isProminent ? 'gap-1 py-5' : 'flex-row gap-2 py-3';
  return (
    <Touchable
      label={label}
      className={`items-center justify-center rounded-2xl border-2 border-dashed px-3 ${layoutClassName} ${colorClassName}`}
      onPress={onPress}
    >
      <Icon name={isProminent ? 'camera' : 'add'} size={isProminent ? 34 : 22} color={color} />
      <Text isBold color={color} className="shrink text-center">
        {text}
      </Text>
    </Touchable>
  );
}

function ListPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.isFetching) {
    const className = 'h-20 rounded-2xl bg-purple-50';
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className={className} />
    );
  }
  if (!query.error) return null;
  return (
    <>
      <ErrorNotice error={query.error} />
      <Button variant="text" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </>
  );
}

/** The card in which the user attaches the files of one `kind` to a draft. */
export function AttachmentSection(props) {
  const { ref, applicationId, kind, title, description, isRequired, errorCode } = props;
  const { t } = useTranslation();
  const query = useAttachments(applicationId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const isOfKind = (file) => file.kind === kind;
  const attachments = query.attachments.filter(isOfKind);
  const uploads = [...query.uploads, ...query.refusedUploads].filter(isOfKind);
  const hasFile = query.attachmentKinds.includes(kind);
  const capacityErrorCode = getAttachmentCapacityError(query.attachments);

  function describeFile({ mimeType }, index) {
    const isPdf = mimeType === 'application/pdf';
    const nameKey = isPdf ? 'attachments.pdfName' : 'attachments.photoName';
    return { isPdf, name: t(nameKey, { number: index + 1 }) };
  }

  return (
    <Card>
      <Field ref={ref} errorCode={hasFile ? null : errorCode}>
        <View className="gap-2 pb-2">
          <RequirementBadge isRequired={isRequired} isAttached={attachments.length > 0} />
          <Heading title={title} description={description} />
        </View>
        {query.data === undefined && <ListPlaceholder query={query} />}
        {attachments.map((attachment, index) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            {...describeFile(attachment, index)}
          />
        ))}
        {uploads.map((upload, index) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            {...describeFile(upload, attachments.length + index)}
          />
        ))}
        {capacityErrorCode ? (
          <Notice message={t(`errors.${capacityErrorCode}`)} />
        ) : (
          <AddFileButton
            label={t('attachments.addTo', { title })}
            text={t(hasFile ? 'attachments.addAnother' : 'attachments.add')}
            isProminent={isRequired && !hasFile}
            hasError={Boolean(errorCode) && !hasFile}
            onPress={() => setIsChoosingSource(true)}
          />
        )}
      </Field>
      <SourceSheet
        isVisible={isChoosingSource}
        title={title}
        applicationId={applicationId}
        kind={kind}
        onClose={() => setIsChoosingSource(false)}
      />
    </Card>
  );
}
