import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { LocationErrorNotice } from '../../shared';

/** Shows that the phone is being located, or why it could not be. */
export function LocationNotice({ origin: { card, isLocating, locationError } }) {
  const { t } = useTranslation();
  if (isLocating)
    return <Notice role="status" tone="blue" icon="locate" title={t('centers.origin.locating')} />;
  return (
    <LocationErrorNotice
      error={locationError}
      message={card && t('centers.origin.fallback', { name: card.name })}
    />
  );
}
