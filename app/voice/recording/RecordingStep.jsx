import { skipVoiceReading, VOICE_METHOD } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, IconButton } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { PermissionDeniedStep } from '../PermissionDeniedStep';
import { getProgress } from '../progress';
import { StepScreen } from '../StepScreen';
import { formatTopics, TopicRows } from '../TopicRows';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { VoiceIllustration } from '../VoiceIllustration';
import { Passage } from './Passage';
import { Picture } from './Picture';
import { RecordingControls } from './RecordingControls';
import { usePartRecorder } from './usePartRecorder';

const ROOM_TOPICS = [
  { messageKey: 'voice.room.devices', icon: 'tv', tone: 'blue' },
  { messageKey: 'voice.room.family', icon: 'people', tone: 'amber' },
  { messageKey: 'voice.room.distance', icon: 'phone-portrait', tone: 'green' },
];

function RoomGuide() {
  const isStacked = useIsStackedLayout();
  return (
    <>
      {!isStacked && (
        <Card>
          <VoiceIllustration variant="quiet" height={96} />
        </Card>
      )}
      <TopicRows topics={ROOM_TOPICS} />
    </>
  );
}

function RestartButton({ onPress }) {
  const { t } = useTranslation();
  const Control = useIsStackedLayout() ? IconButton : Chip;
  return <Control icon="refresh" label={t('voice.recording.restart')} onPress={onPress} />;
}

/** Records `part`. `onClose` returns to the review when the user repeats a part from there. */
export function RecordingStep({ draftId, part, onClose }) {
  const { t, i18n } = useTranslation();
  const isStacked = useIsStackedLayout();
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
  // With large text, the passage or the picture needs the whole screen during recording.
  const showsHeading = !(isMicrophoneActive && isStacked && part !== 'ambientAudio');
  const spokenTextByPart = {
    ambientAudio: formatTopics(t, ROOM_TOPICS),
    readingAudio: t('voice.recording.skipHint'),
  };
  const controls = <RecordingControls part={part} {...partRecorder} />;

  return (
    <StepScreen
      heading={showsHeading && t(`voice.parts.${part}.heading`)}
      description={t(`voice.parts.${part}.${isMicrophoneActive ? 'reminder' : 'description'}`)}
      spokenText={spokenTextByPart[part]}
      progress={showsHeading && getProgress(part)}
      footer={controls}
      onBack={onClose}
      // This replaces the read-aloud button, whose speech would be recorded.
      {...(isMicrophoneActive && {
        headerAction: <RestartButton onPress={() => discardRecording()} />,
      })}
    >
      {part === 'ambientAudio' && <RoomGuide />}
      {part === 'readingAudio' && <Passage />}
      {part === 'readingAudio' && !isMicrophoneActive && (
        <Button variant="text" label={t('voice.recording.skipReading')} onPress={skipReading} />
      )}
      {part === 'descriptionAudio' && <Picture controls={controls} />}
    </StepScreen>
  );
}
