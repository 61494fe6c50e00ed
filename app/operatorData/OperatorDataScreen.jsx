import { useTranslation } from 'react-i18next';
import { Button, Card, Heading, IconCircle, Notice, Screen } from '@/components';

const DATA_SETS = [
  { name: 'branches', icon: 'print', tone: 'blue', routeName: 'BranchNumbers' },
  { name: 'fees', icon: 'calculator', tone: 'amber', routeName: 'FeeTables' },
];

export function OperatorDataScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.DataTab')}>
      {DATA_SETS.map(({ name, icon, tone, routeName }) => (
        <Card key={name}>
          <IconCircle icon={icon} tone={tone} />
          <Heading
            title={t(`operatorData.${name}.title`)}
            description={t(`operatorData.${name}.description`)}
          />
          <Button
            variant="secondary"
            label={t(`operatorData.${name}.action`)}
            onPress={() => navigation.navigate(routeName)}
          />
        </Card>
      ))}
      <Notice message={t('operatorData.notice')} />
    </Screen>
  );
}
