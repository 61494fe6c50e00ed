import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Text, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { getTabRoute } from '../navigation/tabRoute';

function listShortcuts(cardId) {
  return [
    { name: 'tests', icon: 'clipboard', tone: 'purple', route: getTabRoute('TestsTab') },
    { name: 'apply', icon: 'document-text', tone: 'blue', route: ['ApplicationStart', { cardId }] },
    { name: 'centers', icon: 'location', tone: 'green', route: getTabRoute('CentersTab') },
    { name: 'costs', icon: 'calculator', tone: 'amber', route: ['CostCalculator', { cardId }] },
    {
      name: 'articles',
      icon: 'newspaper',
      tone: 'teal',
      route: getTabRoute('NewsTab', { section: 'articles' }),
    },
    {
      name: 'events',
      icon: 'gift',
      tone: 'rose',
      route: getTabRoute('NewsTab', { section: 'events' }),
    },
  ];
}

export function Shortcuts({ cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const widthClassName = useIsStackedLayout() ? 'w-1/2' : 'w-[33.3%]';

  return (
    <Card spacing="none" className="flex-row flex-wrap px-2 py-3">
      {listShortcuts(cardId).map(({ name, icon, tone, route }) => (
        <Touchable
          key={name}
          label={t(`home.shortcuts.${name}`)}
          onPress={() => navigation.navigate(...route)}
          className={`items-center gap-1.5 py-2 ${widthClassName}`}
        >
          <IconCircle icon={icon} tone={tone} size={56} />
          <Text variant="secondary" isBold className="text-center">
            {t(`home.shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
