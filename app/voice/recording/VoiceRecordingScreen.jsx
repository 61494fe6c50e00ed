import { findMissingVoicePart, getVoiceDraftStep } from '@naranhi/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { AdviceStep } from './AdviceStep';
import { RecordingStep } from './RecordingStep';
import { ReferralStep } from './ReferralStep';
import { ReviewStep } from './ReviewStep';
import { UploadStep } from './UploadStep';
import { useVoiceUpload } from './useVoiceUpload';

/** The step follows from the stored draft, so a restart resumes where the user stopped. */
export function VoiceRecordingScreen({ route }) {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const { drafts } = useVoiceDrafts();
  const { startUpload, ...upload } = useVoiceUpload(draftId);
  const draft = drafts.find(({ id }) => id === draftId);
  const step = draft && getVoiceDraftStep(draft);

  useEffect(() => {
    if (step === 'upload') startUpload();
  }, [startUpload, step]);

  switch (step) {
    case 'recording': {
      const part = findMissingVoicePart(draft);
      return <RecordingStep key={part} draftId={draftId} part={part} />;
    }
    case 'review':
      return <ReviewStep draft={draft} />;
    case 'upload':
      return <UploadStep draftId={draftId} onRetry={startUpload} {...upload} />;
    case 'advice':
      return <AdviceStep draft={draft} />;
    case 'referral':
      return <ReferralStep draftId={draftId} />;
    default:
      // The draft was scored or discarded, and the screen is closing.
      return <Screen title={t('voice.title')} />;
  }
}
