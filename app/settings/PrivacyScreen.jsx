import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { TopicCards } from './TopicCards';

const TOPICS = [
  { name: 'collection', icon: 'person', tone: 'purple' },
  { name: 'applications', icon: 'lock-closed', tone: 'blue' },
  { name: 'voice', icon: 'mic', tone: 'rose' },
  { name: 'disclosure', icon: 'business', tone: 'green' },
  { name: 'device', icon: 'phone-portrait', tone: 'teal' },
  { name: 'deletion', icon: 'trash', tone: 'amber' },
];

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <TopicCards section="privacy" topics={TOPICS} />
    </Screen>
  );
}
