import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/contexts/SessionContext';
import { clearCredentials } from '@/stores/authStore';

/** `mutate(sendServerRequest?)` awaits the request, then clears the account from the device. */
export function useEndSession() {
  const { secureStore } = useAdapters();
  const { eraseAll } = useSession();

  return useMutation({
    async mutationFn(sendServerRequest) {
      await sendServerRequest?.();
      await eraseAll();
      await clearCredentials(secureStore);
    },
  });
}
