import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/locales/errorMessages';
import { useAnnouncement } from './useAnnouncement';

/** Returns the user's text for `error`, or null, and has the screen reader speak it. */
export function useAnnouncedError(error) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error, t) : null;
  useAnnouncement(message);
  return message;
}
