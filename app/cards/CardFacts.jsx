import { getRenewalWindow } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Heading } from '@/components';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/locales/format';

export function CardFacts({ card }) {
  const { t } = useTranslation();
  const renewalWindow = getRenewalWindow(card, useToday());
  return (
    <Card>
      <Heading title={t('cards.facts')} />
      <DetailRow label={t('cards.birthDate')} value={formatDate(card.birthDate)} />
      <DetailRow label={t('cards.grade')} value={t(`grades.${card.grade}`)} />
      {renewalWindow && (
        <DetailRow label={t('cards.gradeExpiry')} value={formatDate(card.gradeExpiry)} />
      )}
      {renewalWindow?.status === 'notOpen' && (
        <DetailRow label={t('cards.renewalOpens')} value={formatDate(renewalWindow.openingDate)} />
      )}
      <DetailRow label={t('cards.address')} value={card.address} />
    </Card>
  );
}
