import { getSeoulDate, VOICE_BANDS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Text } from '@/components';
import { colors, tones } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { formatDate } from '@/locales/format';
import { BAND_TONES } from '../BandBadge';

const ROW_HEIGHT = 52;
const ROW_GAP = 4;
const BANDS_FROM_TOP = [...VOICE_BANDS].reverse();

function Plot({ points }) {
  return (
    <Svg width="100%" height={ROW_HEIGHT * BANDS_FROM_TOP.length}>
      {BANDS_FROM_TOP.map((band, index) => (
        <Rect
          key={band}
          y={index * ROW_HEIGHT + ROW_GAP / 2}
          width="100%"
          height={ROW_HEIGHT - ROW_GAP}
          rx={12}
          fill={tones[BAND_TONES[band]].background}
        />
      ))}
      {points.slice(1).map(({ id, x, y }, index) => (
        <Line
          key={id}
          x1={points[index].x}
          y1={points[index].y}
          x2={x}
          y2={y}
          stroke={colors.gray[500]}
          strokeWidth={2.5}
        />
      ))}
      {points.map(({ id, x, y, estimate }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={10}
          fill={tones[BAND_TONES[estimate]].foreground}
          stroke={colors.white}
          strokeWidth={3}
        />
      ))}
    </Svg>
  );
}

function DateLabel({ date }) {
  const [year, month, day] = date.split('-').map(Number);
  return (
    <View className="flex-1 items-center">
      <Text variant="caption" isBold>{`${month}/${day}`}</Text>
      <Text variant="caption" color="gray">
        {year}
      </Text>
    </View>
  );
}

/** Plots the bands of the latest of `results` (newest first), from left to right in time. */
export function HistoryChart({ results }) {
  const { t } = useTranslation();
  const maxPointCount = useIsStackedLayout() ? 3 : 5;
  const plottedResults = results.slice(0, maxPointCount).reverse();
  const points = plottedResults.map(({ id, estimate, createdAt }, index) => ({
    id,
    estimate,
    date: getSeoulDate(createdAt),
    x: `${(100 * (index + 0.5)) / plottedResults.length}%`,
    y: (BANDS_FROM_TOP.indexOf(estimate) + 0.5) * ROW_HEIGHT,
  }));
  const label = points
    .map(({ date, estimate }) => `${formatDate(date)}: ${t(`voice.bands.${estimate}`)}`)
    .join('; ');

  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      <View>
        {BANDS_FROM_TOP.map((band) => (
          <View key={band} className="justify-center" style={{ height: ROW_HEIGHT }}>
            <Text variant="caption" isBold color={BAND_TONES[band]}>
              {t(`voice.bands.${band}`)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1">
        <Plot points={points} />
        <View className="flex-row">
          {points.map(({ id, date }) => (
            <DateLabel key={id} date={date} />
          ))}
        </View>
      </View>
    </View>
  );
}
