import { SPEECH_FACTORS } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceList } from '@/components';
import { getProgress } from '../progress';
import { StepScreen } from '../StepScreen';

export function SpeechFactorsStep({ onNext, onBack }) {
  const { t } = useTranslation();
  const [speechFactors, setSpeechFactors] = useState([]);
  const heading = t('voice.factors.heading');
  const options = SPEECH_FACTORS.map((value) => ({
    value,
    label: t(`voice.factors.${value}.label`),
  }));
  const buttonLabel = t(speechFactors.length > 0 ? 'common.next' : 'voice.factors.none');

  return (
    <StepScreen
      heading={heading}
      description={t('voice.factors.description')}
      spokenText={options.map(({ label }) => label).join('. ')}
      progress={getProgress('speechFactors')}
      footer={<Button label={buttonLabel} onPress={() => onNext(speechFactors)} />}
      onBack={onBack}
    >
      <ChoiceList
        isMultiple
        accessibilityLabel={heading}
        options={options}
        value={speechFactors}
        onChange={setSpeechFactors}
      />
    </StepScreen>
  );
}
