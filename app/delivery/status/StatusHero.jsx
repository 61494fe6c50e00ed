import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/locales/format';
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
  const { icon, tone, title, description } = followUp?.decision
    ? describeDecision(followUp, t)
    : describeDeliveryState(delivery, t);
  useAnnouncement(title);

  return (
    <Card spacing="compact" className="items-center">
      <IconCircle icon={icon} tone={tone} size={76} />
      <View className="w-full gap-1">
        <Text variant="question" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" color="gray" className="text-center">
          {description}
        </Text>
      </View>
    </Card>
  );
}
