import { formatPhone } from '@naranhi/domain';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';

/** Returns `callPhone(phone)`. A device that cannot call shows the number instead. */
export function usePhoneCall() {
  const { linking } = useAdapters();
  const { showError } = useToast();

  return (phone) =>
    linking
      .callPhone(phone)
      .catch(() => showError({ code: 'call_unavailable', params: { phone: formatPhone(phone) } }));
}
