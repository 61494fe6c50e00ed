import { getSeoulDate, parseEventForm, validateEventForm } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, DateField, FormField, ListRow, RowGroup } from '@/components';
import { formatDateInput, formatNumber } from '@/locales/format';
import { getEvent, saveEvent } from '@/services/eventService';
import { EventFacts } from '../EventFacts';
import { Reader } from '../Reader';
import { ContentEditor } from './ContentEditor';
import { TextFields } from './TextFields';

const countEntries = (event) => (event ? event.maxEntries - event.remainingEntries : 0);

function getFormValues(event) {
  if (!event) return { title: '', body: '', startsAt: '', endsAt: '', maxEntries: '' };
  return {
    title: event.title,
    body: event.body,
    startsAt: formatDateInput(getSeoulDate(event.startsAt)),
    endsAt: formatDateInput(getSeoulDate(event.endsAt)),
    maxEntries: String(event.maxEntries),
  };
}

function Fields({ control, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {record && (
        <RowGroup>
          <ListRow
            icon="people"
            title={t('publishing.entrants')}
            description={t('events.finalEntries', { joined: formatNumber(countEntries(record)) })}
            onPress={() => navigation.navigate('EventEntries', { eventId: record.id })}
          />
        </RowGroup>
      )}
      <Card>
        <TextFields control={control} />
      </Card>
      <Card>
        <FormField
          control={control}
          name="startsAt"
          as={DateField}
          label={t('publishing.startDate')}
          placeholder={t('common.example', { value: '20270301' })}
        />
        <FormField
          control={control}
          name="endsAt"
          as={DateField}
          label={t('publishing.endDate')}
          hint={t('publishing.endDateHint')}
        />
        <FormField
          control={control}
          name="maxEntries"
          icon="people-outline"
          inputMode="numeric"
          label={t('publishing.maxEntries')}
          hint={t('publishing.prizeRule')}
        />
      </Card>
    </>
  );
}

function Preview({ values, record }) {
  const event = { ...record, ...parseEventForm(values) };
  return (
    <Reader category="event" {...event}>
      <EventFacts
        event={{ ...event, remainingEntries: Math.max(0, event.maxEntries - countEntries(record)) }}
      />
    </Reader>
  );
}

const contentType = {
  resource: 'events',
  getRecord: getEvent,
  saveRecord: (eventId, values) => saveEvent(eventId, parseEventForm(values)),
  getFormValues,
  validate: validateEventForm,
  Fields,
  Preview,
};

export function EventEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <ContentEditor
      id={id}
      title={t(id ? 'publishing.editEvent' : 'publishing.create.events')}
      contentType={contentType}
    />
  );
}
