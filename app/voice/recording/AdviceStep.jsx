import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Notice, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { StepScreen } from '../StepScreen';
import { useVoiceDrafts } from '../useVoiceDrafts';
import { VoiceIllustration } from '../VoiceIllustration';

/** Says what to change after a failed quality check. */
export function AdviceStep({ draft }) {
  const { t } = useTranslation();
  const { updateDraft } = useVoiceDrafts();
  const { part, reason } = draft.failure;
  const heading = t(`voice.advice.${reason}.title`);
  const advice = t(`voice.advice.${reason}.body`);
  useAnnouncement(heading);

  function repeatPart() {
    updateDraft(draft.id, () => ({ ...draft, failure: null }));
  }

  return (
    <StepScreen
      heading={heading}
      spokenText={advice}
      footer={<Button icon="mic" label={t('voice.repeatPart')} onPress={repeatPart} />}
    >
      <Card className="items-center">
        <VoiceIllustration variant="quiet" />
        <Badge tone="amber" icon="refresh" label={t(`voice.parts.${part}.name`)} />
        <Text className="text-center">{advice}</Text>
      </Card>
      <Notice icon="checkmark-circle-outline" message={t('voice.otherPartsKept')} />
    </StepScreen>
  );
}
