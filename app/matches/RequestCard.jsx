import { countDaysBetween, getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Text, Touchable } from '@/components';
import { useToday } from '@/hooks/useToday';
import { formatDateTime } from '@/locales/format';
import {
  buildServiceOption,
  CallButton,
  FactLine,
  formatWeekdays,
  ResponseButtons,
  TitleRow,
} from '../shared';
import { buildMatchBadge } from './matchStatus';

const URGENT_DAY_COUNT = 2;

function useRequestBadge(match) {
  const { t } = useTranslation();
  const count = countDaysBetween(useToday(), getSeoulDate(match.expiresAt));
  if (match.status !== 'requested') return buildMatchBadge(match);
  return {
    label: count > 0 ? t('requests.daysLeft', { count }) : t('requests.dueToday'),
    tone: count <= URGENT_DAY_COUNT ? 'amber' : 'gray',
  };
}

export function RequestCard({ match, onOpen, onRespond }) {
  const { t } = useTranslation();
  const badge = useRequestBadge(match);
  const { recipient, status, note } = match;
  const service = buildServiceOption(match.serviceType);

  if (!recipient) {
    return (
      <Card spacing="compact" onPress={onOpen}>
        <TitleRow title={service.label} badge={badge} />
        <Text variant="secondary" color="gray">
          {t('requests.receivedAt', { date: formatDateTime(match.createdAt) })}
        </Text>
      </Card>
    );
  }

  const summary = [service.label, formatWeekdays(match.preferredDays)].filter(Boolean).join(' · ');
  return (
    <Card>
      <Touchable className="gap-1.5" onPress={onOpen}>
        <TitleRow title={t('common.personName', { name: recipient.name })} badge={badge} />
        <Text variant="secondary" color="gray">
          {`${t(`grades.${recipient.grade}`)} · ${recipient.area}`}
        </Text>
        <FactLine icon={service.icon} iconColor={service.tone} text={summary} />
        {status === 'accepted' && (
          <FactLine icon="location" iconColor="green" text={recipient.address} />
        )}
        {note ? <Text numberOfLines={3}>{note}</Text> : null}
      </Touchable>
      {status === 'requested' && <ResponseButtons onRespond={onRespond} />}
      <CallButton variant="secondary" phone={recipient.phone} label={t('requests.callFamily')} />
    </Card>
  );
}
