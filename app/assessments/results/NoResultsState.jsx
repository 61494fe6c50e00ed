import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { useSelectedCard } from '@/hooks/useCards';

export function NoResultsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardId = useSelectedCard().card?.id;

  return (
    <EmptyState
      title={t('tests.emptyTitle')}
      description={t('tests.emptyDescription')}
      action={{
        variant: 'secondary',
        label: t('tests.emptyAction'),
        onPress: () => navigation.navigate('QuickTest', { cardId }),
      }}
    />
  );
}
