import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ErrorNotice,
  QueryState,
  Screen,
  Sheet,
  UnsavedChangesGuard,
} from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useDomainForm } from '@/hooks/useDomainForm';
import { queryClient } from '@/services/queryClient';

function ContentForm({ title, record, contentType }) {
  const { resource, saveRecord, getFormValues, validate, Fields, Preview } = contentType;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [id] = useState(() => record?.id ?? randomUUID());
  const [openSheet, setOpenSheet] = useState(null);
  const isSavedRef = useRef(false);
  const form = useDomainForm({ defaultValues: getFormValues(record), validate });
  const wasPublished = Boolean(record?.publishedAt);
  const closeSheet = () => setOpenSheet(null);

  const save = useMutation({
    mutationFn: (values) => saveRecord(id, values),
    onSuccess({ publishedAt }) {
      queryClient.invalidateQueries({ queryKey: [resource] });
      showToast(t(publishedAt ? 'publishing.publishedToast' : 'publishing.unpublishedToast'));
      isSavedRef.current = true;
      navigation.goBack();
    },
    onError: form.showFieldErrors,
  });

  function submitForm(isPublished) {
    closeSheet();
    return form.handleSubmit((values) => save.mutate({ ...values, isPublished }))();
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('publishing.preview')}
          onPress={form.handleSubmit(() => setOpenSheet('preview'))}
        />
        <Button
          label={t(wasPublished ? 'common.save' : 'publishing.publish')}
          isLoading={save.isPending}
          onPress={() => submitForm(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Fields control={form.control} record={record} />
      {wasPublished ? (
        <Button
          variant="destructiveText"
          icon="eye-off-outline"
          label={t('publishing.unpublish')}
          onPress={() => setOpenSheet('unpublish')}
        />
      ) : (
        <Button
          variant="text"
          icon="save-outline"
          label={t('publishing.saveUnpublished')}
          onPress={() => submitForm(false)}
        />
      )}
      <Sheet
        isFullHeight
        isVisible={openSheet === 'preview'}
        title={t('publishing.preview')}
        onClose={closeSheet}
      >
        {openSheet === 'preview' && <Preview values={form.getValues()} record={record} />}
      </Sheet>
      <ConfirmSheet
        isDestructive
        isVisible={openSheet === 'unpublish'}
        title={t('publishing.unpublishTitle')}
        message={t('publishing.unpublishMessage')}
        confirmLabel={t('publishing.unpublishConfirm')}
        onConfirm={() => submitForm(false)}
        onClose={closeSheet}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

/**
 * Edits the record `id`, or a new one. `contentType` is
 * `{ resource, getRecord, saveRecord, getFormValues, validate, Fields, Preview }`.
 */
export function ContentEditor({ id, title, contentType }) {
  // gcTime 0: the form must start from the server's current text, never from a cached one.
  const query = useQuery({
    queryKey: [contentType.resource, 'editor', id],
    queryFn: () => contentType.getRecord(id),
    enabled: Boolean(id),
    gcTime: 0,
  });

  if (id && !query.data)
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  return <ContentForm title={title} record={query.data} contentType={contentType} />;
}
