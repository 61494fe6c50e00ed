import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="search"
      title={t('states.notFoundTitle')}
      description={t('errors.not_found')}
      action={{ variant: 'secondary', label: t('states.goBack'), onPress: navigation.goBack }}
    />
  );
}
