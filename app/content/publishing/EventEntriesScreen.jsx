import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, ListScreen, Notice, RowGroup } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatDateTime } from '@/locales/format';
import { listEventEntries } from '@/services/eventService';

export function EventEntriesScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: ['events', eventId, 'entries'],
    fetchPage: (cursor) => listEventEntries(eventId, cursor),
  });

  return (
    <ListScreen
      title={t('publishing.entrants')}
      query={query}
      header={<Notice icon="lock-closed-outline" message={t('publishing.entrantsNotice')} />}
      renderItem={({ phone, createdAt }) => (
        <RowGroup>
          <ListRow
            icon="person"
            title={formatPhone(phone)}
            description={formatDateTime(createdAt)}
          />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          title={t('publishing.noEntrants')}
          action={{ variant: 'secondary', label: t('states.goBack'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
