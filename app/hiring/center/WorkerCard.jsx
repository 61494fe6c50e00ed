import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Card, Icon, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { buildServiceOption, FactLine } from '../../shared';
import { formatExperience } from '../labels';

export function WorkerCard({ resume, onPress }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <Card spacing="compact" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        {!isStacked && <Avatar name={resume.name} />}
        <View className="flex-1">
          <Text variant="heading">{t('common.personName', { name: resume.name })}</Text>
          <Text variant="secondary" isBold color="purple">
            {formatExperience(resume)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="gray" />
      </View>
      <FactLine icon="location-outline" text={resume.areaNames.join(', ')} />
      <View className="flex-row flex-wrap gap-2">
        {resume.serviceTypes.map(buildServiceOption).map(({ label, icon, tone }) => (
          <Badge key={label} label={label} icon={icon} tone={tone} />
        ))}
      </View>
    </Card>
  );
}
