import { getSeoulDate } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { formatDate } from '@/locales/format';
import { BAND_TONES, BandBadge } from '../BandBadge';
import { formatMeasurement } from './formatMeasurement';

export function VoiceResultRow({ result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, estimate, measurements, createdAt } = result;
  return (
    <ListRow
      icon="mic"
      tone={BAND_TONES[estimate]}
      title={formatDate(getSeoulDate(createdAt))}
      description={t('voice.history.summary', {
        meanPause: formatMeasurement(t, 'meanPauseSeconds', measurements.meanPauseSeconds),
        pauseRatio: formatMeasurement(t, 'pauseRatio', measurements.pauseRatio),
      })}
      onPress={() => navigation.push('VoiceResult', { resultId: id })}
    >
      <BandBadge estimate={estimate} />
    </ListRow>
  );
}
