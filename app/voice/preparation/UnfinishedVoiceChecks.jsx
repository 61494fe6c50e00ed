import { getVoiceDraftStep } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ButtonRow, Card, Heading } from '@/components';
import { hasRecordings } from '@/stores/voiceDraftStore';
import { DiscardDraftButton } from '../DiscardDraftButton';
import { usePersonName } from '../usePersonName';
import { useVoiceDrafts } from '../useVoiceDrafts';

function DraftCard({ draft, onOpen }) {
  const { t } = useTranslation();
  const name = usePersonName(draft.cardId);
  const isUnsent = getVoiceDraftStep(draft) === 'upload';
  return (
    <Card spacing="compact">
      <Badge
        tone="amber"
        icon="mic"
        label={t(isUnsent ? 'voice.draft.unsent' : 'voice.draft.unfinished')}
      />
      <Heading title={t('voice.draft.title', { name })} description={t('voice.draft.kept')} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(isUnsent ? 'common.retry' : 'voice.draft.resume')}
          onPress={() => onOpen(draft.id)}
        />
        <DiscardDraftButton draftId={draft.id} />
      </ButtonRow>
    </Card>
  );
}

/** A card for each voice check whose recordings are still on the device. */
export function UnfinishedVoiceChecks({ onOpen }) {
  const { drafts } = useVoiceDrafts();
  return drafts
    .filter(hasRecordings)
    .map((draft) => <DraftCard key={draft.id} draft={draft} onOpen={onOpen} />);
}
