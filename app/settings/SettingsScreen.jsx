import { LANGUAGES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, RowGroup, Screen, SegmentedControl, Text } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { TEXT_SCALES, useSettingsStore } from '@/stores/settingsStore';
import { NotificationSettings } from '../push/NotificationSettings';
import { SignOutRow } from './SignOutRow';

function DisplaySettings() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Card>
      <SegmentedControl
        label={t('settings.textSize')}
        options={Object.entries(TEXT_SCALES).map(([name, value]) => ({
          value,
          label: t(`settings.textSizes.${name}`),
        }))}
        value={settings.textScale}
        onChange={(textScale) => useSettingsStore.setState({ textScale })}
      />
      <View className="rounded-2xl bg-purple-50 p-4">
        <Text>{t('settings.textSample')}</Text>
      </View>
      <SegmentedControl
        label={t('settings.language')}
        options={['system', ...LANGUAGES].map((value) => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={settings.language}
        onChange={(language) => useSettingsStore.setState({ language })}
      />
    </Card>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useAdapters();
  return (
    <Screen title={t('tabs.SettingsTab')}>
      <DisplaySettings />
      <NotificationSettings />
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          tone="green"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="library"
          tone="teal"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash"
          tone="rose"
          title={t('accountDeletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="secondary" color="gray" className="text-center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
