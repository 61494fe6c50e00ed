import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { registerPushDevice } from '@/services/pushService';
import { queryClient } from '@/services/queryClient';
import { usePushPermission } from './usePushPermission';

const DEVICE_QUERY_KEY = ['push', 'device'];

/**
 * Registers the phone once the permission is granted, and again when its token changes. Both steps
 * are queries, so that a failed one repeats when the app returns or reconnects.
 */
export function useDeviceRegistration() {
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  const { data: device, isError: hasTokenError } = useQuery({
    queryKey: DEVICE_QUERY_KEY,
    queryFn: () => push.getDevice(),
    enabled: permission === 'granted',
    staleTime: Infinity,
  });
  useQuery({
    queryKey: ['push', 'registration', device],
    queryFn: () => registerPushDevice(device).then(() => true),
    enabled: Boolean(device),
    staleTime: Infinity,
  });

  useEffect(
    () =>
      push.subscribeToDevice((newDevice) => queryClient.setQueryData(DEVICE_QUERY_KEY, newDevice)),
    [push],
  );

  return { isUnavailable: hasTokenError && !device };
}
