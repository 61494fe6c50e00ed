import { getEventEntryStatus, getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ProgressBar, Text } from '@/components';
import { formatMonthDay, formatNumber } from '@/locales/format';

const TONES_BY_STATUS = {
  open: 'purple',
  upcoming: 'blue',
  joined: 'green',
  full: 'amber',
  ended: 'gray',
};

export function EventFacts({ event }) {
  const { t } = useTranslation();
  const { maxEntries, remainingEntries } = event;
  const status = getEventEntryStatus(event);
  const [startDate, endDate] = [event.startsAt, event.endsAt].map((instant) =>
    formatMonthDay(getSeoulDate(instant)),
  );
  const entriesText = t(
    event.phase === 'ended' ? 'events.finalEntries' : 'events.remainingEntries',
    {
      total: formatNumber(maxEntries),
      remaining: formatNumber(remainingEntries),
      joined: formatNumber(maxEntries - remainingEntries),
    },
  );

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {event.publishedAt ? (
          <Badge tone={TONES_BY_STATUS[status]} label={t(`events.statuses.${status}`)} />
        ) : (
          <Badge tone="gray" icon="eye-off" label={t('publishing.unpublished')} />
        )}
        <Text variant="secondary" color="gray">
          {t('events.period', { startDate, endDate })}
        </Text>
      </View>
      <ProgressBar label={entriesText} fraction={1 - remainingEntries / maxEntries} />
      <Text variant="secondary" isBold color="purple">
        {entriesText}
      </Text>
    </View>
  );
}
