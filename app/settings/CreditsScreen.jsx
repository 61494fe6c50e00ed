import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '@/components';
import { TopicCards } from './TopicCards';

const TOPICS = [
  { name: 'rules', icon: 'document-text', tone: 'purple' },
  { name: 'centers', icon: 'business', tone: 'blue' },
  { name: 'addresses', icon: 'map', tone: 'green' },
  { name: 'voice', icon: 'mic', tone: 'rose' },
  { name: 'fonts', icon: 'text', tone: 'amber' },
];

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('credits.title')}>
      <TopicCards section="credits" topics={TOPICS} />
      <Notice message={t('credits.notice')} />
    </Screen>
  );
}
