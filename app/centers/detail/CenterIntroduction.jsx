import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Notice, Text } from '@/components';

/** What a partner says about itself. For another center, why it has no Request match button. */
export function CenterIntroduction({ center: { isPartner, introduction, highlights } }) {
  const { t } = useTranslation();
  if (!isPartner) return <Notice message={t('centers.detail.notPartner')} />;
  if (!introduction && highlights.length === 0) return null;

  return (
    <Card isHero spacing="compact">
      <Text variant="heading" role="heading" color="white">
        {t('centers.detail.introduction')}
      </Text>
      {introduction ? <Text color="white">{introduction}</Text> : null}
      {highlights.map((highlight, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" color="white" />
          <Text isBold color="white" className="flex-1">
            {highlight}
          </Text>
        </View>
      ))}
    </Card>
  );
}
