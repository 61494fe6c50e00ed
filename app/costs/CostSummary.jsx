import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, DetailRow, ProgressBar, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { formatOutOfPocketTotal, listCostRows } from './costText';

/** Its height is the same for every cost, so the steppers below do not move while being pressed. */
export function CostSummary({ cost }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();

  return (
    <Card isHero spacing="compact">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text color="white">{t('costs.outOfPocketTotal')}</Text>
          {cost.isPriced ? (
            <Badge label={t(`costs.feeBadges.${cost.feeStatus}`, { year: cost.feeYear })} />
          ) : (
            <Badge tone="amber" label={t('costs.seeReason')} />
          )}
        </View>
        <Text variant={isStacked ? 'title' : 'display'} role="heading" color="white">
          {formatOutOfPocketTotal(t, cost)}
        </Text>
      </View>
      <ProgressBar
        isOnPrimary
        label={t('costs.outOfPocketFraction')}
        fraction={cost.isPriced ? cost.outOfPocketTotal / cost.uncappedFee : 0}
      />
      <View className="pt-1">
        {listCostRows(t, cost).map((row) => (
          <DetailRow key={row.label} isInline color="white" {...row} />
        ))}
      </View>
    </Card>
  );
}

/** Keeps the headline amount in view while CostSummary is scrolled away. */
export function CostBar({ cost }) {
  const { t } = useTranslation();
  return (
    <View className="rounded-2xl bg-purple-700 px-5 py-3.5">
      <DetailRow
        isInline
        color="white"
        label={t('costs.perMonth')}
        value={formatOutOfPocketTotal(t, cost)}
      />
    </View>
  );
}
