import { useMutation } from '@tanstack/react-query';
import { updateAccount } from '@/services/accountService';
import { queryClient } from '@/services/queryClient';
import { replaceAccount, useAuthStore } from '@/stores/authStore';

export function useAccount() {
  return useAuthStore((state) => state.account);
}

export function useUpdateAccount() {
  return useMutation({
    mutationFn: updateAccount,
    scope: { id: 'account' },
    async onSuccess(account) {
      await queryClient.cancelQueries({ queryKey: ['account'] });
      queryClient.setQueryData(['account'], account);
      replaceAccount(account);
    },
  });
}
