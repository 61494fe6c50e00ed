import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { getErrorMessage } from '@/locales/errorMessages';

/** Shows why the phone could not be located. Renders nothing if `error` is null. */
export function LocationErrorNotice({ error, message }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  if (!error) return null;

  return (
    <Notice
      role="alert"
      tone="amber"
      icon="location-outline"
      title={getErrorMessage(error, t)}
      message={message}
    >
      {error.code === 'location_denied' && (
        <Button variant="inverse" label={t('common.openSettings')} onPress={linking.openSettings} />
      )}
    </Notice>
  );
}
