import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';

const INSURER_WEBSITE_URL = 'https://www.longtermcare.or.kr';

/** Returns `openInsurerWebsite()`. The site lists every center with its code and phone number. */
export function useInsurerWebsite() {
  const { linking } = useAdapters();
  const { showError } = useToast();
  return () => linking.openUrl(INSURER_WEBSITE_URL).catch(showError);
}
