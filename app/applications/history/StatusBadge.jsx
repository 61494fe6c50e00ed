import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

const TONES = {
  draft: 'gray',
  queued: 'amber',
  sending: 'blue',
  sent: 'green',
  filedElsewhere: 'green',
  failed: 'rose',
  granted: 'purple',
  refused: 'gray',
};

/** Shows the insurer's decision once there is one, and until then the status. */
export function StatusBadge({ application: { status, decision, filedElsewhereDate } }) {
  const { t } = useTranslation();
  const state = decision ?? (filedElsewhereDate ? 'filedElsewhere' : status);
  return <Badge tone={TONES[state]} label={t(`applications.statuses.${state}`)} />;
}
