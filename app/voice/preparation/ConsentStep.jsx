import { validateVoiceConsent } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, Checkbox, FormField } from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { getProgress } from '../progress';
import { StepScreen } from '../StepScreen';
import { formatTopics, TopicRows } from '../TopicRows';
import { usePersonName } from '../usePersonName';

const TOPICS = [
  { messageKey: 'voice.consent.purpose', icon: 'mic', tone: 'purple' },
  { messageKey: 'voice.consent.retention', icon: 'shield-checkmark', tone: 'green' },
  { messageKey: 'voice.consent.limits', icon: 'medkit', tone: 'rose' },
];

export function ConsentStep({ cardId, onNext, onBack }) {
  const { t } = useTranslation();
  const name = usePersonName(cardId);
  const { control, handleSubmit } = useDomainForm({
    defaultValues: { hasVoiceConsent: false },
    validate: validateVoiceConsent,
  });
  // The checkbox is in the footer, so that large text cannot push it out of view.
  const footer = (
    <>
      <Card spacing="none" className="px-3 py-2">
        <FormField
          control={control}
          name="hasVoiceConsent"
          as={Checkbox}
          label={t(cardId ? 'voice.consent.speakerAgrees' : 'voice.consent.userAgrees', { name })}
        />
      </Card>
      <Button label={t('voice.consent.submit')} onPress={handleSubmit(onNext)} />
    </>
  );

  return (
    <StepScreen
      heading={t('voice.consent.heading')}
      description={t('voice.consent.description')}
      spokenText={formatTopics(t, TOPICS)}
      progress={getProgress('consent')}
      footer={footer}
      onBack={onBack}
    >
      <TopicRows topics={TOPICS} />
    </StepScreen>
  );
}
