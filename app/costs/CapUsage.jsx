import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DetailRow, Heading, Notice, ProgressBar } from '@/components';
import { formatWon } from '@/locales/format';

export function CapUsage({ cost }) {
  const { t } = useTranslation();
  const { monthlyCap, uncappedFee, totalFee, overCapFee, capUpliftPercent } = cost;
  if (monthlyCap === null) return <Notice icon="infinite" message={t('costs.cap.none')} />;

  const title =
    overCapFee > 0
      ? t('costs.cap.exceeded')
      : t('costs.cap.used', { percent: Math.floor((uncappedFee * 100) / monthlyCap) });
  return (
    <Card>
      <Heading title={title} description={t('costs.cap.description')} />
      <View className="gap-2">
        <ProgressBar label={title} fraction={uncappedFee / monthlyCap} />
        <DetailRow label={t('costs.cap.amount')} value={formatWon(monthlyCap)} />
        <DetailRow label={t('costs.cap.remaining')} value={formatWon(monthlyCap - totalFee)} />
      </View>
      {capUpliftPercent > 0 && (
        <Notice
          tone="green"
          icon="trending-up"
          message={t('costs.cap.uplift', { percent: capUpliftPercent })}
        />
      )}
      {overCapFee > 0 && (
        <Notice
          tone="amber"
          icon="alert-circle"
          message={t('costs.cap.overCap', { amount: formatWon(overCapFee) })}
        />
      )}
    </Card>
  );
}
