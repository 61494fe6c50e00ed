import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconCircle, Notice, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { getBranchRoute } from '@/services/branchRouteService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';

/** The branch that receives faxes for `regionCode`, with a warning if its number is unconfirmed. */
export function BranchCard({ regionCode }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const routeQuery = useQuery({
    queryKey: ['branchRoutes', regionCode],
    queryFn: () => getBranchRoute(regionCode),
    enabled: Boolean(regionCode),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const route = routeQuery.data;

  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        {!isStacked && <IconCircle icon="print" tone="blue" size={48} />}
        <View className="flex-1">
          <Text variant="secondary" color="gray">
            {t('delivery.branch.label')}
          </Text>
          <Text isBold>
            {route
              ? t('delivery.branch.name', { branchName: route.branchName })
              : t('delivery.branch.genericName')}
          </Text>
        </View>
      </View>
      {route && !route.isConfirmed && (
        <Notice
          tone="amber"
          icon="time"
          title={t('delivery.branch.unconfirmedTitle')}
          message={t('delivery.branch.unconfirmedMessage')}
        />
      )}
      {!route && routeQuery.isError && (
        <Button
          variant="text"
          icon="refresh"
          label={t('delivery.branch.reload')}
          onPress={routeQuery.refetch}
        />
      )}
    </Card>
  );
}
