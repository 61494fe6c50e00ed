import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

const SKIN_COLOR = '#fcd9bd';
const HAIR_COLOR = '#3b2a4d';

function Face({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={22} fill={SKIN_COLOR} />
      <Circle cx={-13} cy={8} r={3.5} fill={colors.rose[300]} opacity={0.7} />
      <Circle cx={13} cy={8} r={3.5} fill={colors.rose[300]} opacity={0.7} />
      <Path
        d="M-12 2q4-5 8 0M4 2q4-5 8 0"
        stroke={HAIR_COLOR}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M-5 10q5 6 10 0"
        stroke={colors.rose[700]}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

/** A daughter and her mother, side by side. */
export function FamilyScene() {
  return (
    <>
      <Circle cx={212} cy={34} r={16} fill={colors.amber[200]} />
      <Path
        d="M140 38c-9-6-12-10-12-15a7 7 0 0 1 12-3 7 7 0 0 1 12 3c0 5-3 9-12 15z"
        fill={colors.rose[500]}
      />
      <Path d="M73 56a27 28 0 0 1 54 0v24q0 7-7 7H80q-7 0-7-7z" fill={HAIR_COLOR} />
      <Rect x={93} y={76} width={14} height={20} fill={SKIN_COLOR} />
      <Path d="M62 164v-40c0-21 14-34 38-34s38 13 38 34v40z" fill={colors.purple[600]} />
      <Path d="M90 90l10 12 10-12z" fill={SKIN_COLOR} />
      <Face x={100} y={60} />
      <Path
        d="M77 57c0-16 10-24 23-24s23 8 23 24c-9-2-17-7-21-14-5 8-14 13-25 14z"
        fill={HAIR_COLOR}
      />
      <Circle cx={174} cy={52} r={10} fill={colors.gray[300]} />
      <Path d="M128 164v-30c0-20 13-31 35-31s35 11 35 31v30z" fill={colors.rose[400]} />
      <Path d="M151 104l11 15 12-15z" fill={colors.white} />
      <Circle cx={162} cy={128} r={2} fill={colors.white} />
      <Face x={160} y={81} />
      <Path
        d="M137 81c-2-17 9-26 23-26s25 9 23 26c-6-4-16-7-23-14-7 7-17 10-23 14z"
        fill={colors.gray[300]}
      />
      <Path
        d="M84 122q12 22 44 22"
        stroke={colors.purple[700]}
        strokeWidth={14}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M182 130q-14 18-42 15"
        stroke={colors.rose[500]}
        strokeWidth={13}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={134} cy={144} r={9} fill={SKIN_COLOR} />
    </>
  );
}
