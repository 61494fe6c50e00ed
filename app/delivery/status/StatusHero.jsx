import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/locales/format';
import { StatusCard } from '@/components';
import { describeDeliveryState } from '../deliveryText';

function describeDecision({ decision, grade, gradeExpiry }, t) {
  if (decision === 'refused') {
    return {
      icon: 'mail-open',
      tone: 'amber',
      title: t('followUp.refused.title'),
      description: t('followUp.refused.description'),
    };
  }
  return {
    icon: 'ribbon',
    tone: 'green',
    title: t('followUp.granted.title', { grade: t(`grades.${grade}`) }),
    description: gradeExpiry
      ? t('followUp.granted.description', { date: formatDate(gradeExpiry) })
      : t('followUp.granted.descriptionWithoutExpiry'),
  };
}

export function StatusHero({ delivery, followUp }) {
  const { t } = useTranslation();
  const summary = followUp?.decision
    ? describeDecision(followUp, t)
    : describeDeliveryState(delivery, t);
  useAnnouncement(summary.title);

  return <StatusCard {...summary} />;
}
