import { getEventEntryStatus } from '@naranhi/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, QueryState, Screen } from '@/components';
import { getEvent, joinEvent } from '@/services/eventService';
import { queryClient } from '@/services/queryClient';
import { EventFacts } from './EventFacts';
import { ReadContentButton } from './ReadContentButton';
import { Reader } from './Reader';

const NOTICES_BY_STATUS = {
  joined: { tone: 'green', icon: 'checkmark-circle' },
  upcoming: { tone: 'blue', icon: 'time' },
  full: { tone: 'amber', icon: 'people' },
  ended: { tone: 'amber', icon: 'flag' },
};

function EntryControls({ event }) {
  const { t } = useTranslation();
  const status = getEventEntryStatus(event);
  const statusText = status === 'open' ? null : t(`events.notices.${status}`);
  const join = useMutation({
    mutationFn: () => joinEvent(event.id),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['events'] }),
    onSuccess: (joinedEvent) => queryClient.setQueryData(['events', event.id], joinedEvent),
  });

  if (statusText) return <Notice role="status" title={statusText} {...NOTICES_BY_STATUS[status]} />;
  return (
    <>
      <ErrorNotice error={join.error} />
      <Button
        icon="gift"
        label={t('events.join')}
        isLoading={join.isPending}
        onPress={join.mutate}
      />
    </>
  );
}

export function EventScreen({ route }) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['events', eventId], queryFn: () => getEvent(eventId) });

  return (
    <Screen
      title={t('content.sections.events')}
      headerAction={query.data && <ReadContentButton content={query.data} />}
      onRefresh={query.refetch}
      footer={query.data && <EntryControls event={query.data} />}
    >
      <QueryState query={query}>
        {(event) => (
          <Reader category="event" {...event}>
            <EventFacts event={event} />
            <Notice message={t('events.terms')} />
          </Reader>
        )}
      </QueryState>
    </Screen>
  );
}
