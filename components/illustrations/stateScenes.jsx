import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

const STROKE_PROPS = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' };

function Sparkles() {
  return (
    <Path
      d="M206 36l3 9 9 3-9 3-3 9-3-9-9-3 9-3zM58 52l2 6 6 2-6 2-2 6-2-6-6-2 6-2z"
      fill={colors.amber[300]}
    />
  );
}

function Clipboard() {
  return (
    <>
      <Rect x={82} y={36} width={96} height={128} rx={12} fill={colors.purple[400]} />
      <Rect x={90} y={46} width={80} height={110} rx={7} fill={colors.white} />
      <Rect x={110} y={28} width={40} height={22} rx={8} fill={colors.purple[700]} />
      <Path
        d="M104 74h52M104 94h52M104 114h30"
        stroke={colors.purple[200]}
        strokeWidth={7}
        {...STROKE_PROPS}
      />
    </>
  );
}

function StatusMark({ color, path }) {
  return (
    <G transform="translate(178 128)">
      <Circle r={30} fill={color} stroke={colors.white} strokeWidth={5} />
      <Path d={path} stroke={colors.white} strokeWidth={7} {...STROKE_PROPS} />
    </G>
  );
}

export function EmptyScene() {
  return (
    <>
      <Sparkles />
      <Path d="M92 82h76l24 42H68z" fill={colors.purple[300]} />
      <G transform="rotate(-7 130 80)">
        <Rect x={100} y={40} width={62} height={84} rx={8} fill={colors.white} />
        <Path
          d="M131 84c-12-8-16-13-16-19a9 9 0 0 1 16-4 9 9 0 0 1 16 4c0 6-4 11-16 19z"
          fill={colors.rose[300]}
        />
      </G>
      <Path
        d="M68 120h36q4 14 26 14t26-14h36v32a12 12 0 0 1-12 12H80a12 12 0 0 1-12-12z"
        fill={colors.purple[600]}
      />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Sparkles />
      <Clipboard />
      <Path d="M186 132l22 24" stroke={colors.purple[700]} strokeWidth={12} {...STROKE_PROPS} />
      <Circle
        cx={168}
        cy={112}
        r={26}
        fill={colors.blue[100]}
        stroke={colors.purple[700]}
        strokeWidth={8}
      />
      <Path
        d="M155 110a14 14 0 0 1 11-12"
        stroke={colors.white}
        strokeWidth={4}
        {...STROKE_PROPS}
      />
    </>
  );
}

export function SuccessScene() {
  return (
    <>
      <Sparkles />
      <Clipboard />
      <StatusMark color={colors.green[700]} path="M-12 1l8 9 16-19" />
    </>
  );
}

export function WaitingScene() {
  return (
    <>
      <Sparkles />
      <Clipboard />
      <StatusMark color={colors.amber[500]} path="M0-14V1l10 7" />
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <Clipboard />
      <StatusMark color={colors.rose[500]} path="M0-13V2M0 14v.1" />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Circle cx={178} cy={56} r={20} fill={colors.amber[200]} />
      <Path
        d="M88 132a27 27 0 0 1-2-54 42 42 0 0 1 81-7 31 31 0 0 1 3 61z"
        fill={colors.white}
        stroke={colors.purple[300]}
        strokeWidth={4}
      />
      <Path
        d="M104 94q6 6 12 0M136 94q6 6 12 0M121 111h10"
        stroke={colors.purple[700]}
        strokeWidth={3.5}
        {...STROKE_PROPS}
      />
      <StatusMark color={colors.purple[600]} path="M-9-9L9 9M9-9L-9 9" />
    </>
  );
}
