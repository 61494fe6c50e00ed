import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Heading, Screen } from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { createPacket } from '@/services/packetService';
import { AttachmentSection } from '../../applications/attachments/AttachmentSection';
import { assertFilesUploaded } from '../../applications/attachments/uploadQueue';
import { useFlushUploads } from '../../applications/attachments/useFlushUploads';
import { PacketActions } from '../../applications/packet/PacketActions';
import { BranchCard } from '../BranchCard';
import { useSendApplication } from '../useSendApplication';

const STEP_COUNT = 2;

function NoteReview({ applicationId, packet, onBack, onSent }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const send = useSendApplication();

  // Next, on the first step, renders a new packet.
  function handleError(error) {
    if (error.code !== 'packet_outdated') return;
    showError(error);
    onBack();
  }

  return (
    <Screen
      title={t('followUp.doctorNote.title')}
      progress={{ current: 2, total: STEP_COUNT }}
      onBack={onBack}
      footer={
        <>
          <ErrorNotice error={send.error} />
          <Button
            icon="send"
            label={t('followUp.doctorNote.send')}
            isLoading={send.isPending}
            onPress={() =>
              send.mutate(
                { applicationId, packetId: packet.id },
                { onSuccess: onSent, onError: handleError },
              )
            }
          />
        </>
      }
    >
      <Heading
        variant="question"
        title={t('followUp.doctorNote.reviewQuestion')}
        description={t('followUp.doctorNote.reviewDescription')}
      />
      <BranchCard regionCode={packet.regionCode} />
      <PacketActions applicationId={applicationId} pageCount={packet.pageCount} />
    </Screen>
  );
}

/** `route.params.applicationId` is the id of the note, not of the application that it follows. */
export function DoctorNoteScreen({ navigation, route }) {
  const { applicationId } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const flushUploads = useFlushUploads();
  const review = useMutation({
    async mutationFn() {
      await flushUploads();
      assertFilesUploaded(session, applicationId);
      return createPacket(applicationId);
    },
  });
  const missingNoteErrorCode = review.error?.fieldErrors?.['attachments.doctorNote'];

  if (review.data) {
    return (
      <NoteReview
        applicationId={applicationId}
        packet={review.data}
        onBack={review.reset}
        onSent={() => navigation.replace('ApplicationStatus', { applicationId })}
      />
    );
  }
  return (
    <Screen
      title={t('followUp.doctorNote.title')}
      progress={{ current: 1, total: STEP_COUNT }}
      footer={
        <>
          {!missingNoteErrorCode && <ErrorNotice error={review.error} />}
          <Button label={t('common.next')} isLoading={review.isPending} onPress={review.mutate} />
        </>
      }
    >
      <Heading variant="question" title={t('followUp.doctorNote.attachQuestion')} />
      <AttachmentSection
        isRequired
        applicationId={applicationId}
        kind="doctorNote"
        title={t('followUp.doctorNote.title')}
        description={t('followUp.doctorNote.attachDescription')}
        errorCode={missingNoteErrorCode}
      />
    </Screen>
  );
}
