import { findFirstInvalidStep } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSendApplication } from '../../delivery/useSendApplication';

/** `mutate()` queues the packet of `packetQuery`, and first repeats that query if it failed. */
function useSendPacket(applicationId, packetQuery) {
  const { mutateAsync: sendApplication } = useSendApplication();

  return useMutation({
    async mutationFn() {
      const { data: packet } = packetQuery.isSuccess
        ? packetQuery
        : await packetQuery.refetch({ throwOnError: true });
      return sendApplication({ applicationId, packetId: packet.id });
    },
    onError(error) {
      if (error.code === 'packet_outdated') packetQuery.refetch();
    },
  });
}

/** While the screen's offline banner is visible, this says only what the banner does not. */
function SendErrorNotice({ error }) {
  const isOnline = useIsOnline();
  const repeatsBanner = error?.code === 'offline' && !isOnline;
  return <ErrorNotice error={repeatsBanner ? { code: 'fax_not_sent' } : error} />;
}

/** The review's footer. While the draft has `fieldErrors`, its button opens the first invalid step. */
export function SendAction({ draft, packetQuery, fieldErrors, onCorrect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendPacket = useSendPacket(draft.id, packetQuery);
  const invalidStep = findFirstInvalidStep(fieldErrors);
  const openStatus = () => navigation.replace('ApplicationStatus', { applicationId: draft.id });

  // The card's grade or expiry date excludes this type, and no step can correct that.
  if (fieldErrors.type) {
    return (
      <>
        <ErrorNotice error={{ code: fieldErrors.type }} />
        <Button
          label={t('applications.history.start')}
          onPress={() => navigation.replace('ApplicationStart', { cardId: draft.cardId })}
        />
        <Button
          variant="text"
          label={t('cards.editTitle')}
          onPress={() => navigation.navigate('CardEditor', { cardId: draft.cardId })}
        />
      </>
    );
  }
  if (invalidStep) {
    return (
      <>
        <ErrorNotice error={{ code: 'application_incomplete' }} />
        <Button
          label={t('applications.review.correct')}
          onPress={() => onCorrect(invalidStep, fieldErrors)}
        />
      </>
    );
  }
  // Send replaces the Review button. It is busy at first, so a double tap on Review sends nothing.
  return (
    <>
      <SendErrorNotice error={sendPacket.error} />
      <Button
        icon="send"
        label={t('applications.review.send')}
        isLoading={packetQuery.isFetching || sendPacket.isPending}
        onPress={() => sendPacket.mutate(undefined, { onSuccess: openStatus })}
      />
    </>
  );
}
