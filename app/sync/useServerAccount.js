import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAccount } from '@/services/accountService';
import { replaceAccount } from '@/stores/authStore';

/** Replaces the stored account with the server's, whose role can be set from outside the app. */
export function useServerAccount() {
  const query = useQuery({ queryKey: ['account'], queryFn: getAccount });

  useEffect(() => {
    if (query.data) replaceAccount(query.data);
  }, [query.data]);

  return query;
}
