import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Divider, Heading } from '@/components';
import { useApplications } from '@/hooks/useApplications';
import { ApplicationRow } from './history/ApplicationRow';
import { getApplicationRoute } from './presentation';

/** A card with a grade shows this section even when empty, because it leads to a change request. */
export function CardApplications({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data = [] } = useApplications();
  const applications = data.filter(({ cardId }) => cardId === card.id);
  const isEmpty = applications.length === 0;
  if (isEmpty && card.grade === 'none') return null;

  return (
    <Card spacing="compact">
      <Heading
        title={t('applications.history.sectionTitle')}
        description={isEmpty && t('applications.history.changeHint')}
      />
      <View>
        {applications.map((application) => (
          <Fragment key={application.id}>
            <ApplicationRow
              application={application}
              onPress={() => navigation.navigate(...getApplicationRoute(application))}
            />
            <Divider />
          </Fragment>
        ))}
      </View>
      <Button
        variant="text"
        icon="add"
        label={t('applications.history.start')}
        onPress={() => navigation.navigate('ApplicationStart', { cardId: card.id })}
      />
    </Card>
  );
}
