import { FEE_STATUSES, flattenFees, PRICED_SERVICE_TYPES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, QueryState, RowGroup, Screen, SegmentedControl } from '@/components';
import { SERVICE_APPEARANCES } from '@/constants/serviceAppearances';
import { useToast } from '@/contexts/ToastContext';
import { formatWon } from '@/locales/format';
import { updateFeeTable } from '@/services/feeService';
import { useFeeTable, useFeeTableMutation } from '../useFeeTables';
import { getSectionLabel } from './feeLabels';
import { MissingFeesBadge } from './MissingFeesBadge';

const SECTIONS = ['monthlyCap', ...PRICED_SERVICE_TYPES];
const SECTION_APPEARANCES = {
  monthlyCap: { icon: 'speedometer', tone: 'green' },
  ...SERVICE_APPEARANCES,
};

function formatAmountRange(sectionFees) {
  const amounts = Object.values(flattenFees(sectionFees)).filter((amount) => amount !== null);
  if (amounts.length === 0) return null;
  return `${formatWon(Math.min(...amounts))} – ${formatWon(Math.max(...amounts))}`;
}

function StatusField({ feeTable: { year, status } }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { mutate, isPending, variables } = useFeeTableMutation(updateFeeTable);

  function saveStatus(newStatus) {
    mutate(
      { year, status: newStatus },
      { onSuccess: () => showToast(t('feeTables.statusSaved')), onError: showError },
    );
  }

  return (
    <Card>
      <SegmentedControl
        label={t('feeTables.status')}
        hint={t('feeTables.statusHint')}
        options={FEE_STATUSES.map((value) => ({ value, label: t(`feeTables.statuses.${value}`) }))}
        value={isPending ? variables.status : status}
        onChange={saveStatus}
      />
    </Card>
  );
}

export function FeeYearScreen({ navigation, route }) {
  const { year } = route.params;
  const { t } = useTranslation();
  const feeTableQuery = useFeeTable(year);

  return (
    <Screen title={t('feeTables.yearTitle', { year })} onRefresh={feeTableQuery.refetch}>
      <QueryState query={feeTableQuery}>
        {(feeTable) => (
          <>
            <StatusField feeTable={feeTable} />
            <RowGroup>
              {SECTIONS.map((section) => (
                <ListRow
                  key={section}
                  {...SECTION_APPEARANCES[section]}
                  title={getSectionLabel(t, section)}
                  description={formatAmountRange(feeTable.fees[section])}
                  onPress={() => navigation.navigate('FeeEditor', { year, section })}
                >
                  <MissingFeesBadge fees={feeTable.fees[section]} />
                </ListRow>
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
