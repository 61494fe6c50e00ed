import { skipVoiceReading, VOICE_METHOD } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Chip } from '@/components';
import { PermissionDeniedStep } from '../PermissionDeniedStep';
import { getProgress } from '../progress';
import { StepScreen } from '../StepScreen';
import { formatTopics, TopicRows } from '../TopicRows';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { Passage } from './Passage';
import { Picture } from './Picture';
import { RecordingControls } from './RecordingControls';
import { usePartRecorder } from './usePartRecorder';

const ROOM_TOPICS = [
  { messageKey: 'voice.room.devices', icon: 'tv', tone: 'blue' },
  { messageKey: 'voice.room.family', icon: 'people', tone: 'amber' },
  { messageKey: 'voice.room.distance', icon: 'phone-portrait', tone: 'green' },
];

/** Records `part`. `onClose` returns to the review when the user repeats a part from there. */
export function RecordingStep({ draftId, part, onClose }) {
  const { t, i18n } = useTranslation();
  const { savePart, updateDraft } = useVoiceDrafts();
  const partRecorder = usePartRecorder({
    maxSeconds: VOICE_METHOD.durations[part].maxSeconds,
    async onRecorded(recording) {
      await savePart(draftId, { ...recording, part, language: i18n.language });
      onClose?.();
    },
  });
  const { phase, startRecording, discardRecording } = partRecorder;
  if (phase === 'denied') return <PermissionDeniedStep onRetry={startRecording} onBack={onClose} />;

  function skipReading() {
    updateDraft(draftId, skipVoiceReading);
    onClose?.();
  }

  const isMicrophoneActive = phase === 'recording' || phase === 'busy';
  const controls = <RecordingControls part={part} {...partRecorder} />;
  // This replaces the read-aloud button, whose speech would be recorded.
  const restartChip = (
    <Chip label={t('voice.recording.restart')} onPress={() => discardRecording()} />
  );

  return (
    <StepScreen
      heading={t(`voice.parts.${part}.heading`)}
      description={t(`voice.parts.${part}.description`)}
      spokenText={part === 'ambientAudio' && formatTopics(t, ROOM_TOPICS)}
      progress={getProgress(part)}
      footer={controls}
      onBack={onClose}
      {...(isMicrophoneActive && { headerAction: restartChip })}
    >
      {part === 'ambientAudio' && <TopicRows topics={ROOM_TOPICS} />}
      {part === 'readingAudio' && <Passage />}
      {part === 'readingAudio' && !isMicrophoneActive && (
        <Button variant="text" label={t('voice.recording.skipReading')} onPress={skipReading} />
      )}
      {part === 'descriptionAudio' && <Picture controls={controls} />}
    </StepScreen>
  );
}
