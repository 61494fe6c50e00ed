import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { describeRule } from './costText';

/** Explains why the service at `serviceIndex` is not priced, or what its price depends on. */
export function ServiceNotice({ cost, plan, serviceIndex }) {
  const { t } = useTranslation();
  const rules = cost.isPriced ? cost.conditions : cost.violations;
  const rule = rules.find((candidate) => candidate.serviceIndex === serviceIndex);
  if (!rule) return null;

  const message = describeRule(t, rule, plan);
  if (cost.isPriced) return <Notice role="status" tone="blue" message={message} />;
  return <Notice role="alert" tone="amber" icon="alert-circle" message={message} />;
}
