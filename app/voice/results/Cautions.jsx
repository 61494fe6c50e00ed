import { useTranslation } from 'react-i18next';
import { Card, Heading, Notice } from '@/components';

export function Cautions({ speechFactors }) {
  const { t } = useTranslation();
  if (speechFactors.length === 0) return null;
  return (
    <Card spacing="compact">
      <Heading
        title={t('voice.result.cautions')}
        description={t('voice.result.cautionsDescription')}
      />
      {speechFactors.map((factor) => (
        <Notice
          key={factor}
          tone="amber"
          icon="alert-circle"
          message={t(`voice.factors.${factor}.caution`)}
        />
      ))}
    </Card>
  );
}
