import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, EmptyState, Notice, Screen } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';

/** Replaces the whole app, providers included, so it brings the two that Screen needs. */
export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <Screen footer={<Button icon="refresh" label={t('crash.restart')} onPress={onRestart} />}>
          <View className="grow justify-center gap-4 pt-3">
            <EmptyState
              illustration="error"
              title={t('crash.title')}
              description={t('crash.description')}
            >
              <Notice tone="green" icon="shield-checkmark" message={t('crash.draftsKept')} />
            </EmptyState>
            <Notice message={t('crash.help', { phone: INSURER_PHONE })} />
          </View>
        </Screen>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
