import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, StaleDataNotice } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { queryClient } from '@/services/queryClient';
import { ErasureNotice } from '../../applications/ErasureNotice';
import { getDocumentName } from '../deliveryText';
import { StatusHero } from './StatusHero';

export function RecordButton({ applicationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('delivery.viewApplication')}
      onPress={() => navigation.navigate('ApplicationRecord', { applicationId })}
    />
  );
}

/** With large text, `secondaryButton` scrolls with the content, so the footer stays short. */
export function StatusLayout({
  deliveryQuery,
  followUp,
  primaryButton,
  secondaryButton,
  children,
}) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const delivery = deliveryQuery.data;
  const footerSecondaryButton = !isStacked && secondaryButton;

  return (
    <Screen
      title={t('delivery.title', {
        name: delivery.cardName,
        documentName: getDocumentName(delivery, t),
      })}
      onRefresh={() => queryClient.invalidateQueries()}
      footer={
        (primaryButton || footerSecondaryButton) && (
          <>
            {primaryButton}
            {footerSecondaryButton}
          </>
        )
      }
    >
      <StaleDataNotice query={deliveryQuery} />
      {delivery.isCardDeleted && (
        <Notice tone="blue" icon="archive" message={t('delivery.readOnly')} />
      )}
      <StatusHero delivery={delivery} followUp={followUp} />
      {children}
      {isStacked && secondaryButton}
      <ErasureNotice application={delivery} />
    </Screen>
  );
}
