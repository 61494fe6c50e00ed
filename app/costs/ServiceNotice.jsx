import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeRule } from './costText';

/** Explains why the service at `serviceIndex` is not priced, or what its price depends on. */
export function ServiceNotice({ cost, plan, serviceIndex }) {
  const { t } = useTranslation();
  const rules = cost.isPriced ? cost.conditions : cost.violations;
  const rule = rules.find((candidate) => candidate.serviceIndex === serviceIndex);
  const message = rule && describeRule(t, rule, plan);
  useAnnouncement(message);

  if (!rule) return null;
  if (cost.isPriced) return <Notice tone="blue" message={message} />;
  return <Notice role="alert" tone="amber" icon="alert-circle" message={message} />;
}
