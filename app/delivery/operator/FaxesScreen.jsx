import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, EmptyState, FilterChips, ListRow, ListScreen, Text } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatDateTime } from '@/locales/format';
import { listFaxes } from '@/services/deliveryService';
import { describeDeliveryState, getDocumentName } from '../deliveryText';
import { FaxSheet } from './FaxSheet';

const STATUS_FILTERS = [null, 'failed', 'queued', 'sending', 'sent'];
const POLL_INTERVAL_MS = 10_000;

function FaxListItem({ fax, onPress }) {
  const { t } = useTranslation();
  const { icon, tone, label } = describeDeliveryState(fax, t);

  return (
    <Card spacing="rows">
      <ListRow
        icon={icon}
        tone={tone}
        title={fax.insurerBranch}
        description={`${getDocumentName(fax, t)}\n${formatDateTime(fax.updatedAt)}`}
        onPress={onPress}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge tone={tone} label={label} />
          {fax.attempts > 0 && (
            <Text variant="caption" color="gray">
              {t('faxes.attemptCount', { count: fax.attempts })}
            </Text>
          )}
        </View>
      </ListRow>
    </Card>
  );
}

export function FaxesScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const [pressedFax, setPressedFax] = useState(null);
  const faxesQuery = usePagedQuery({
    queryKey: ['faxes', status],
    fetchPage: (cursor) => listFaxes({ status, cursor }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  // The sheet follows the polled list, and stays open if its fax leaves the filter.
  const selectedFax =
    faxesQuery.data?.find(({ applicationId }) => applicationId === pressedFax?.applicationId) ??
    pressedFax;
  const filterOptions = STATUS_FILTERS.map((value) => ({
    value,
    label: value ? t(`faxes.filters.${value}`) : t('common.all'),
  }));
  const emptyAction = status
    ? { label: t('faxes.showAll'), onPress: () => setStatus(null) }
    : { label: t('faxes.openBranches'), onPress: () => navigation.navigate('BranchNumbers') };

  return (
    <>
      <ListScreen
        title={t('tabs.FaxesTab')}
        query={faxesQuery}
        getItemKey={(fax) => fax.applicationId}
        header={
          <FilterChips
            label={t('faxes.filterLabel')}
            options={filterOptions}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(fax) => <FaxListItem fax={fax} onPress={() => setPressedFax(fax)} />}
        emptyState={
          <EmptyState
            title={t(status ? 'faxes.emptyFilterTitle' : 'faxes.emptyTitle')}
            description={t('faxes.emptyDescription')}
            action={{ variant: 'secondary', ...emptyAction }}
          />
        }
      />
      {selectedFax && <FaxSheet fax={selectedFax} onClose={() => setPressedFax(null)} />}
    </>
  );
}
