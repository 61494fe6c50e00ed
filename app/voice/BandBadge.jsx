import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

export const BAND_TONES = { low: 'green', moderate: 'amber', elevated: 'rose' };

export function BandBadge({ estimate }) {
  const { t } = useTranslation();
  return <Badge tone={BAND_TONES[estimate]} label={t(`voice.bands.${estimate}`)} />;
}
