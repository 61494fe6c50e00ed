import { flattenFees } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

/** Counts the unknown amounts of a table's `fees`, or of one section. */
export function MissingFeesBadge({ fees }) {
  const { t } = useTranslation();
  const count = Object.values(flattenFees(fees)).filter((amount) => amount === null).length;
  return count > 0 && <Badge tone="amber" label={t('feeTables.missingCount', { count })} />;
}
