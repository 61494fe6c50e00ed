import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/AdaptersContext';
import { queryClient } from '@/services/queryClient';
import { useAuthStore } from '@/stores/authStore';
import { useOpenNotification } from '../notifications/useOpenNotification';
import { useDeviceRegistration } from './useDeviceRegistration';

function refreshInbox() {
  queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export function PushEffects() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const channelName = t('push.channelName');

  useDeviceRegistration();
  useEffect(() => void push.createChannel(channelName), [channelName, push]);
  useEffect(() => push.subscribeToArrivals(refreshInbox), [push]);
  useEffect(() => push.subscribeToOpens(openNotification), [openNotification, push]);

  // An offline sign-out cannot tell the server, so the phone also unregisters its token.
  useEffect(
    () => () => {
      if (!useAuthStore.getState().account) push.unregister();
    },
    [push],
  );

  return null;
}
