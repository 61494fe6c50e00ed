import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { Stroke } from './scene/shapes';

const WAVE_PATHS = {
  speaking: 'M14 64v12M32 52v36M50 36v68M68 56v28M232 54v32M250 34v72M268 50v40M286 64v12',
  quiet: 'M14 70v.1M32 70v.1M50 70v.1M68 70v.1M232 70v.1M250 70v.1M268 70v.1M286 70v.1',
};

/** A microphone. `variant` is `speaking`, `quiet` or `blocked`. */
export function VoiceIllustration({ variant, height = 140 }) {
  const isBlocked = variant === 'blocked';
  return (
    <View aria-hidden className="w-full">
      <Svg width="100%" height={height} viewBox="0 0 300 140">
        <Stroke
          d={WAVE_PATHS[isBlocked ? 'quiet' : variant]}
          color={colors.purple[300]}
          width={9}
        />
        <Circle cx={150} cy={70} r={66} fill={colors.purple[100]} />
        <Rect x={131} y={26} width={38} height={62} rx={19} fill={colors.purple[600]} />
        <Stroke d="M143 46h14M143 57h14" color={colors.purple[200]} width={4} />
        <Stroke
          d="M119 68a31 31 0 0 0 62 0M150 100v14m-15 0h30"
          color={colors.purple[800]}
          width={6}
        />
        {isBlocked ? (
          <>
            <Circle
              cx={198}
              cy={108}
              r={24}
              fill={colors.rose[500]}
              stroke={colors.white}
              strokeWidth={5}
            />
            <Stroke d="M188 108h20" color={colors.white} width={7} />
          </>
        ) : (
          <Path d="M206 8l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={colors.amber[300]} />
        )}
      </Svg>
    </View>
  );
}
