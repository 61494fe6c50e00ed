import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, EmptyState, ErrorNotice, ProgressBar, Screen } from '@/components';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DiscardDraftButton } from '../DiscardDraftButton';

function UploadProgress({ sentFraction }) {
  const { t } = useTranslation();
  const isSent = sentFraction >= 1;
  const title = t(isSent ? 'voice.upload.scoring' : 'voice.upload.sending');
  return (
    <Screen title={t('voice.title')}>
      <EmptyState illustration="waiting" title={title} description={t('voice.upload.description')}>
        {isSent ? (
          <ActivityIndicator size="large" color={colors.purple[600]} aria-label={title} />
        ) : (
          <ProgressBar label={title} fraction={sentFraction} />
        )}
      </EmptyState>
    </Screen>
  );
}

export function UploadStep({ draftId, sentFraction, error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (!error) return <UploadProgress sentFraction={sentFraction} />;

  const footer = (
    <>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <DiscardDraftButton draftId={draftId} onDiscard={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t('voice.title')} footer={footer}>
      {isOnline && <ErrorNotice error={error} />}
      <EmptyState
        illustration={error.code === 'offline' ? 'offline' : 'error'}
        title={t('voice.upload.failed')}
        description={t('voice.upload.failedDescription')}
      />
    </Screen>
  );
}
