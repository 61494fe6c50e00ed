import { QUICK_TEST_ITEMS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Heading } from '@/components';

/** The activities of a quick test that were answered yes. */
export function ReportedActivities({ answers }) {
  const { t } = useTranslation();
  const items = QUICK_TEST_ITEMS.filter(({ id }) => answers[id] === 1);
  if (items.length === 0) return null;

  return (
    <Card>
      <Heading title={t('testResult.activities')} />
      <View className="flex-row flex-wrap gap-2">
        {items.map(({ id }) => (
          <Badge key={id} icon="checkmark" label={t(`quickTest.items.${id}.label`)} />
        ))}
      </View>
    </Card>
  );
}
