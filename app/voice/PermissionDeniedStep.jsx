import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { StepScreen } from './StepScreen';
import { VoiceIllustration } from './VoiceIllustration';

export function PermissionDeniedStep({ onRetry, onBack }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const isStacked = useIsStackedLayout();
  const instructions = t('voice.permission.instructions');
  const footer = (
    <>
      <Button
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={linking.openSettings}
      />
      <Button variant="text" label={t('voice.permission.retry')} onPress={onRetry} />
    </>
  );

  return (
    <StepScreen
      heading={t('voice.permission.heading')}
      description={t('voice.permission.description')}
      spokenText={instructions}
      footer={footer}
      onBack={onBack}
    >
      <Card>
        {!isStacked && <VoiceIllustration variant="blocked" />}
        <Text className="text-center">{instructions}</Text>
      </Card>
    </StepScreen>
  );
}
