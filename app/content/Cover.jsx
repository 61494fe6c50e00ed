import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, tones } from '@/constants/theme';
import { COVER_ART } from './coverArt';

/** The illustration of `category`: a wide banner, or a square if `isThumbnail`. */
export function Cover({ category, isThumbnail = false }) {
  const { tone, paths } = COVER_ART[category];
  const accentColor = colors[tone][300];
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-2xl ${isThumbnail ? 'h-20 w-20' : 'h-40'}`}
      style={{ backgroundColor: tones[tone].background }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
        {!isThumbnail && (
          <>
            <Path d="M0 122q70-34 160 4t160-14v48H0z" fill={accentColor} opacity={0.45} />
            <Path
              d="M52 34l4 11 11 4-11 4-4 11-4-11-11-4 11-4zM272 62l3 7 7 3-7 3-3 7-3-7-7-3 7-3z"
              fill={accentColor}
            />
            <Circle cx={252} cy={30} r={9} fill={colors.white} />
            <Circle cx={160} cy={80} r={70} fill={colors.white} opacity={0.85} />
          </>
        )}
        <G transform="translate(110 28)" strokeLinecap="round" strokeLinejoin="round">
          {paths.map((path) => (
            <Path key={path.d} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
