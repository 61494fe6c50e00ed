import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ListRow, ListScreen, Notice } from '@/components';
import { formatDateTime } from '@/locales/format';
import { useFeeTables } from '../useFeeTables';
import { AddYearButton } from './AddYearButton';
import { MissingFeesBadge } from './MissingFeesBadge';

const STATUS_TONES = { announced: 'blue', promulgated: 'green' };

function FeeTableCard({ feeTable: { year, status, fees, editedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = editedAt
    ? t('feeTables.editedAt', { time: formatDateTime(editedAt) })
    : t('feeTables.notEdited');

  return (
    <Card spacing="rows">
      <ListRow
        icon="calendar"
        tone={STATUS_TONES[status]}
        title={t('feeTables.yearTitle', { year })}
        description={description}
        onPress={() => navigation.navigate('FeeYear', { year })}
      >
        <View className="flex-row flex-wrap gap-1.5">
          <Badge tone={STATUS_TONES[status]} label={t(`feeTables.statuses.${status}`)} />
          <MissingFeesBadge fees={fees} />
        </View>
      </ListRow>
    </Card>
  );
}

/** The list is never empty, because the server installs the bundled years when it starts. */
export function FeeTablesScreen() {
  const { t } = useTranslation();
  const feeTablesQuery = useFeeTables();
  const latestTable = feeTablesQuery.data?.[0];

  return (
    <ListScreen
      title={t('feeTables.title')}
      query={feeTablesQuery}
      header={<Notice message={t('feeTables.notice')} />}
      footer={latestTable && <AddYearButton year={latestTable.year + 1} />}
      getItemKey={({ year }) => String(year)}
      renderItem={(feeTable) => <FeeTableCard feeTable={feeTable} />}
    />
  );
}
