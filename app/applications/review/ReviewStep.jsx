import {
  findFirstInvalidStep,
  getRoutingRegionCode,
  hasFieldErrors,
  selectStepErrors,
} from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, RowGroup } from '@/components';
import { BranchCard } from '../../delivery/BranchCard';
import { useSendApplication } from '../../delivery/useSendApplication';
import { useAttachments } from '../attachments/useAttachments';
import { ErasureNotice } from '../ErasureNotice';
import { StepScreen } from '../form/StepScreen';
import { AnswerRow } from './AnswerRow';
import { PacketPreview } from './PacketPreview';
import { ReviewWarnings } from './ReviewWarnings';
import { summarizeAnswers } from './summarizeAnswers';
import { useReviewedPacket } from './useReviewedPacket';

/** `mutate()` queues the packet of `packetQuery`, and first waits for it if it is not ready. */
function useSendPacket(applicationId, packetQuery) {
  const { mutateAsync: sendApplication } = useSendApplication();

  async function getPacket() {
    if (packetQuery.isSuccess && !packetQuery.isFetching) return packetQuery.data;
    return (await packetQuery.refetch({ cancelRefetch: false, throwOnError: true })).data;
  }

  return useMutation({
    mutationFn: async () => sendApplication({ applicationId, packetId: (await getPacket()).id }),
    onError(error) {
      if (error.code === 'packet_outdated') packetQuery.refetch();
    },
  });
}

export function ReviewStep({ draft, card, progress, fieldErrors, onCorrect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attachmentKinds } = useAttachments(draft.id);
  const packetQuery = useReviewedPacket(draft, { isEnabled: !hasFieldErrors(fieldErrors) });
  const sendPacket = useSendPacket(draft.id, packetQuery);
  // Only the server finds some errors, such as a character that the form's font cannot draw.
  const allErrors = { ...packetQuery.error?.fieldErrors, ...fieldErrors };
  const getErrorCode = (step) => Object.values(selectStepErrors(allErrors, step))[0];
  const blockingErrorCode = getErrorCode('review');

  function sendOrCorrect() {
    const invalidStep = findFirstInvalidStep(allErrors);
    if (invalidStep && invalidStep !== 'review') {
      onCorrect(invalidStep, allErrors);
      return;
    }
    sendPacket.mutate(undefined, {
      onSuccess: () => navigation.replace('ApplicationStatus', { applicationId: draft.id }),
    });
  }

  const footer = (
    <>
      <ErrorNotice error={blockingErrorCode ? { code: blockingErrorCode } : sendPacket.error} />
      <Button
        icon="send"
        label={t('applications.review.send')}
        isLoading={sendPacket.isPending}
        onPress={sendOrCorrect}
      />
    </>
  );

  return (
    <StepScreen draft={draft} card={card} step="review" progress={progress} footer={footer}>
      <BranchCard regionCode={getRoutingRegionCode(draft.formData)} />
      <ReviewWarnings draft={draft} card={card} />
      <RowGroup>
        {summarizeAnswers({ ...draft, attachmentKinds }, t).map(({ step, lines }) => (
          <AnswerRow
            key={step}
            step={step}
            lines={lines}
            errorCode={getErrorCode(step)}
            onEdit={() => onCorrect(step, allErrors)}
          />
        ))}
      </RowGroup>
      {!hasFieldErrors(allErrors) && <PacketPreview applicationId={draft.id} query={packetQuery} />}
      <ErasureNotice application={{ status: 'queued' }} />
    </StepScreen>
  );
}
