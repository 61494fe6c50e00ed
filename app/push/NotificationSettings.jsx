import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, SwitchRow } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { useDeviceRegistration } from './useDeviceRegistration';
import { usePushPermission } from './usePushPermission';

function PhoneWarning({ message, action }) {
  return (
    <View className="gap-3 pb-3">
      <Notice tone="amber" icon="notifications-off" message={message} />
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

/** Says whether this phone can show a push, and offers the step that would let it. */
function PhoneStatus() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { permission, requestPermission } = usePushPermission();
  const { isUnavailable } = useDeviceRegistration();

  if (!permission) return null;
  if (permission === 'requestable') {
    const action = { label: t('push.allow'), onPress: requestPermission };
    return <PhoneWarning message={t('push.status.requestable')} action={action} />;
  }
  if (permission === 'blocked') {
    const action = { label: t('common.openSettings'), onPress: linking.openSettings };
    return <PhoneWarning message={t('push.status.blocked')} action={action} />;
  }
  if (isUnavailable) return <PhoneWarning message={t('push.status.unavailable')} />;
  return (
    <View className="pb-3">
      <Notice tone="green" icon="checkmark-circle" message={t('push.status.granted')} />
    </View>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const { permission, requestPermission } = usePushPermission();
  const { notifyOn } = updateAccount.isPending ? updateAccount.variables : account;

  function changeNotifyOn(value) {
    updateAccount.mutate({ notifyOn: value }, { onError: showError });
    if (value && permission === 'requestable') requestPermission();
  }

  return (
    <Card spacing="rows">
      <SwitchRow
        icon={notifyOn ? 'notifications' : 'notifications-off'}
        tone={notifyOn ? 'purple' : 'gray'}
        label={t('push.switchLabel')}
        description={notifyOn ? t(`push.topics.${account.role}`) : t('push.turnedOff')}
        value={notifyOn}
        onChange={changeNotifyOn}
      />
      {notifyOn && <PhoneStatus />}
    </Card>
  );
}
