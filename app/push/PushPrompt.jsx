import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ListRow } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAccountStore } from '@/hooks/useAccountStore';
import { usePushPermission } from './usePushPermission';

const promptStore = {
  name: 'pushPrompt',
  version: 1,
  initialState: { dismissedReasons: [] },
  createActions: (set, get) => ({
    dismissPrompt: (reason) => set({ dismissedReasons: [...get().dismissedReasons, reason] }),
  }),
};

/**
 * Offers the system permission where the user starts to wait for news, since the system asks only
 * once. `reason` is a key of `push.prompt.reasons`.
 */
export function PushPrompt({ reason }) {
  const { t } = useTranslation();
  const { notifyOn } = useAccount();
  const { permission, requestPermission } = usePushPermission();
  const { dismissedReasons, dismissPrompt } = useAccountStore(promptStore);

  if (permission !== 'requestable' || !notifyOn || dismissedReasons.includes(reason)) return null;
  return (
    <Card spacing="rows">
      <ListRow
        icon="notifications"
        tone="amber"
        title={t(`push.prompt.reasons.${reason}`)}
        description={t('push.prompt.privacy')}
      />
      <View className="gap-1 pt-1">
        <Button variant="secondary" label={t('push.allow')} onPress={requestPermission} />
        <Button
          variant="text"
          label={t('push.prompt.dismiss')}
          onPress={() => dismissPrompt(reason)}
        />
      </View>
    </Card>
  );
}
