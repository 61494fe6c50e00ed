import { createVoiceDraft } from '@naranhi/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/AdaptersContext';
import { hasRecordings } from '@/stores/voiceDraftStore';
import { PermissionDeniedStep } from '../PermissionDeniedStep';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { ConsentStep } from './ConsentStep';
import { PersonStep } from './PersonStep';
import { SpeechFactorsStep } from './SpeechFactorsStep';

/** The steps before recording: person, consent, microphone permission and speech factors. */
export function VoiceCheckScreen({ navigation, route }) {
  const { i18n } = useTranslation();
  const { recorder } = useAdapters();
  const { drafts, addDraft, discardDraft } = useVoiceDrafts();
  const [step, setStep] = useState('person');
  const [cardId, setCardId] = useState(route.params?.cardId ?? null);
  const existingDraft = drafts.find((draft) => draft.cardId === cardId);

  function openDraft(draftId) {
    navigation.replace('VoiceRecording', { draftId });
  }

  function confirmPerson() {
    if (existingDraft && hasRecordings(existingDraft)) openDraft(existingDraft.id);
    else setStep('consent');
  }

  async function requestPermission() {
    const isGranted = await recorder.requestPermission();
    setStep(isGranted ? 'speechFactors' : 'permissionDenied');
  }

  function startDraft(speechFactors) {
    if (existingDraft) discardDraft(existingDraft.id);
    const id = randomUUID();
    addDraft(createVoiceDraft({ id, cardId, speechFactors, language: i18n.language }));
    openDraft(id);
  }

  switch (step) {
    case 'person':
      return (
        <PersonStep
          cardId={cardId}
          onChange={setCardId}
          onOpenDraft={openDraft}
          onNext={confirmPerson}
        />
      );
    case 'consent':
      return (
        <ConsentStep cardId={cardId} onNext={requestPermission} onBack={() => setStep('person')} />
      );
    case 'permissionDenied':
      return <PermissionDeniedStep onRetry={requestPermission} onBack={() => setStep('person')} />;
    default:
      return <SpeechFactorsStep onNext={startDraft} onBack={() => setStep('consent')} />;
  }
}
