import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListScreen } from '@/components';
import { useApplications } from '@/hooks/useApplications';
import { useCards } from '@/hooks/useCards';
import { getApplicationRoute } from '../presentation';
import { ApplicationRow } from './ApplicationRow';

export function ApplicationHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const applicationsQuery = useApplications();
  const { data: cards } = useCards();

  const isCardDeleted = ({ cardId }) => cards?.every(({ id }) => id !== cardId);
  // The server lists a deleted card's drafts until that deletion has synced.
  const applications = applicationsQuery.data?.filter(
    (application) => application.status !== 'draft' || !isCardDeleted(application),
  );

  function openApplication(application) {
    if (isCardDeleted(application)) {
      navigation.navigate('ApplicationRecord', { applicationId: application.id });
    } else {
      navigation.navigate(...getApplicationRoute(application));
    }
  }

  return (
    <ListScreen
      title={t('applications.history.title')}
      query={{ ...applicationsQuery, data: applications }}
      renderItem={(application) => (
        <Card spacing="rows">
          <ApplicationRow
            showsName
            application={application}
            isCardDeleted={isCardDeleted(application)}
            onPress={() => openApplication(application)}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          title={t('applications.history.emptyTitle')}
          description={t('applications.history.emptyDescription')}
          action={{
            label: t('applications.history.start'),
            onPress: () => navigation.navigate('ApplicationStart'),
          }}
        />
      }
    />
  );
}
