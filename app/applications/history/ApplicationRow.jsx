import { getFormTitle, getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow } from '@/components';
import { formatDate } from '@/locales/format';
import { FORM_TITLE_ICONS } from '../presentation';
import { StatusBadge } from './StatusBadge';

export function ApplicationRow({ application, showsName = false, isCardDeleted = false, onPress }) {
  const { t } = useTranslation();
  const { applicantName, filedElsewhereDate, finishedAt, updatedAt } = application;
  const formTitle = getFormTitle(application);
  const details = [
    showsName && applicantName && t('common.personName', { name: applicantName }),
    formatDate(filedElsewhereDate ?? getSeoulDate(finishedAt ?? updatedAt)),
  ];

  return (
    <ListRow
      {...FORM_TITLE_ICONS[formTitle]}
      title={t(`applications.titles.${formTitle}`)}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <StatusBadge application={application} />
        {isCardDeleted && (
          <Badge tone="gray" icon="lock-closed" label={t('applications.history.cardDeleted')} />
        )}
      </View>
    </ListRow>
  );
}
