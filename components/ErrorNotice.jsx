import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/locales/errorMessages';
import { Notice } from './Notice';

/** Shows why a write failed. Renders nothing if `error` is null. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  if (!error) return null;

  const message = getErrorMessage(error, t);
  return error.code === 'offline' ? (
    <Notice role="alert" tone="amber" icon="cloud-offline" title={message} />
  ) : (
    <Notice role="alert" tone="rose" icon="alert-circle" title={message} />
  );
}
