import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

/** The empty state of a screen that needs a family card. */
export function NoCardState({ title, description }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="family"
      title={title}
      description={description}
      action={{
        icon: 'add',
        label: t('cards.add'),
        onPress: () => navigation.navigate('CardEditor'),
      }}
    />
  );
}
