import { getPauseBand, getSeoulDate, VOICE_BANDS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Text } from '@/components';
import { colors, tones } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { formatDate } from '@/locales/format';
import { BAND_TONES } from '../BandBadge';
import { usePersonName } from '../usePersonName';

export function getBandExplanation(t, { estimate, measurements }) {
  const isRaisedByReading = estimate === 'moderate' && getPauseBand(measurements) === 'low';
  return t(`voice.result.explanations.${isRaisedByReading ? 'slowReading' : estimate}`);
}

function BandScale({ estimate }) {
  const { t } = useTranslation();
  const activeColor = tones[BAND_TONES[estimate]].foreground;
  return (
    <View aria-hidden className="flex-row flex-wrap gap-1">
      {VOICE_BANDS.map((band) => (
        <View
          key={band}
          className="min-w-[30%] grow items-center rounded-xl p-2"
          style={{ backgroundColor: band === estimate ? activeColor : colors.gray[100] }}
        >
          <Text variant="caption" isBold color={band === estimate ? 'white' : 'gray'}>
            {t(`voice.bands.${band}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Large text omits the scale, which would push the notice out of view. */
export function BandCard({ result }) {
  const { t } = useTranslation();
  const name = usePersonName(result.cardId);
  const isStacked = useIsStackedLayout();
  const { estimate, createdAt } = result;
  return (
    <Card spacing={isStacked ? 'compact' : 'regular'}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" isBold>
          {name}
        </Text>
        <Text variant="secondary" color="gray">
          {formatDate(getSeoulDate(createdAt))}
        </Text>
      </View>
      <View accessible>
        <Text color="gray" className="text-center">
          {t('voice.result.signal')}
        </Text>
        <Text variant="display" role="heading" color={BAND_TONES[estimate]} className="text-center">
          {t(`voice.bands.${estimate}`)}
        </Text>
      </View>
      {!isStacked && <BandScale estimate={estimate} />}
      <Notice tone="purple" title={t('voice.notice')} />
      <Text>{getBandExplanation(t, result)}</Text>
    </Card>
  );
}
