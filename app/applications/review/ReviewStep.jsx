import { getRoutingRegionCode, hasFieldErrors, selectStepErrors } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components';
import { BranchCard } from '../../delivery/BranchCard';
import { useAttachments } from '../attachments/useAttachments';
import { ErasureNotice } from '../ErasureNotice';
import { StepScreen } from '../form/StepScreen';
import { AnswerRow } from './AnswerRow';
import { PacketPreview } from './PacketPreview';
import { ReviewWarnings } from './ReviewWarnings';
import { SendAction } from './SendAction';
import { summarizeAnswers } from './summarizeAnswers';
import { useReviewedPacket } from './useReviewedPacket';

export function ReviewStep({ draft, card, progress, fieldErrors, onCorrect }) {
  const { t } = useTranslation();
  const { attachmentKinds } = useAttachments(draft.id);
  const packetQuery = useReviewedPacket(draft, { isEnabled: !hasFieldErrors(fieldErrors) });
  // Only the server finds some errors, such as a character that the form's font cannot draw.
  const allErrors = { ...packetQuery.error?.fieldErrors, ...fieldErrors };
  const getErrorCode = (step) => Object.values(selectStepErrors(allErrors, step))[0];

  const footer = (
    <SendAction
      draft={draft}
      packetQuery={packetQuery}
      fieldErrors={allErrors}
      onCorrect={onCorrect}
    />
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
