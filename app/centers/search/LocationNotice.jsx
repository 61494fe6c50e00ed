import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useAnnouncedError } from '@/hooks/useAnnouncedError';

/** Shows that the phone is being located, or why it could not be. */
export function LocationNotice({ origin: { card, isLocating, locationError } }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const errorMessage = useAnnouncedError(locationError);

  if (isLocating)
    return <Notice role="status" tone="blue" icon="locate" title={t('centers.origin.locating')} />;
  if (!locationError) return null;
  return (
    <Notice
      role="alert"
      tone="amber"
      icon="location-outline"
      title={errorMessage}
      message={card && t('centers.origin.fallback', { name: card.name })}
    >
      {locationError.code === 'location_denied' && (
        <Button variant="inverse" label={t('common.openSettings')} onPress={linking.openSettings} />
      )}
    </Notice>
  );
}
