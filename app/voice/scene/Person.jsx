import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from './palette';
import { Group, Stroke } from './shapes';

const PARTED_FRINGE = 'M-23 0c-3-19 9-26 23-26s26 7 23 26c-6-5-17-8-23-15-6 7-17 10-23 15z';
const HAIRSTYLES = {
  short: { front: 'M-22-1c-5-18 7-27 22-27s27 9 22 27l-5-11c-10 3-24 1-32-2z' },
  balding: { front: 'M-23 2q-4-16 9-21 1 10-5 19zM23 2q4-16-9-21-1 10 5 19z' },
  bob: { front: PARTED_FRINGE, back: 'M-27-2a27 26 0 0 1 54 0v16q0 8-8 8h-38q-8 0-8-8z' },
  bun: { front: PARTED_FRINGE, back: 'M-12-29a12 11 0 1 1 24 0 12 11 0 1 1-24 0' },
  pigtails: {
    front: PARTED_FRINGE,
    back: 'M-19-13c-18-6-23 12-19 26 11-2 17-12 19-26zM19-13c18-6 23 12 19 26-11-2-17-12-19-26z',
  },
};
const OPEN_EYES = { eyes: 'M-8 1v1M8 1v1', eyeWidth: 5 };
const EXPRESSIONS = {
  smiling: { eyes: 'M-12 3q4-6 8 0M4 3q4-6 8 0', mouth: 'M-6 10h12a6 6 0 0 1-12 0' },
  attentive: { ...OPEN_EYES, mouth: 'M-5 11h10a5 4 0 0 1-10 0' },
  surprised: { ...OPEN_EYES, mouth: 'M-4 13a4 5 0 1 1 8 0 4 5 0 1 1-8 0' },
  asleep: { eyes: 'M-12 1q4 5 8 0M4 1q4 5 8 0', mouth: 'M-3 13a3 3 0 1 1 6 0 3 3 0 1 1-6 0' },
};

function Head({ hairstyle, hairColor = palette.ink, expression, angle }) {
  const { front, back } = HAIRSTYLES[hairstyle];
  const { eyes, eyeWidth, mouth } = EXPRESSIONS[expression];
  return (
    <Group y={-74} angle={angle}>
      {back && <Path d={back} fill={hairColor} />}
      <Stroke d="M-22 3h44" color={palette.skin} width={8} />
      <Circle r={22} fill={palette.skin} />
      <Path d={front} fill={hairColor} />
      <Stroke d="M-15 9h2M13 9h2" color={palette.blush} width={6} />
      <Stroke d={eyes} width={eyeWidth} />
      <Path d={mouth} fill={palette.darkRed} />
    </Group>
  );
}

function Limb({ origin, joints: [jointX, jointY, tipX, tipY], width, color, tipColor, tipRadius }) {
  return (
    <>
      <Stroke d={`M${origin}L${jointX} ${jointY} ${tipX} ${tipY}`} color={color} width={width} />
      <Ellipse cx={tipX} cy={tipY + 1} rx={tipRadius} ry={8} fill={tipColor} />
    </>
  );
}

/**
 * A figure whose origin is its hip. `arms` and `legs` each hold two `[jointX, jointY, tipX, tipY]`.
 * `children` are drawn over the torso and under the arms.
 */
export function Person({
  head,
  arms,
  legs,
  shirtColor,
  trouserColor,
  handColor = palette.skin,
  shoeColors = [palette.ink, palette.ink],
  children,
  ...transform
}) {
  const legProps = { width: 17, color: trouserColor, tipRadius: 12 };
  const armProps = { width: 13, color: shirtColor, tipColor: handColor, tipRadius: 8 };
  return (
    <Group {...transform}>
      <Limb origin="-10 0" joints={legs[0]} tipColor={shoeColors[0]} {...legProps} />
      <Limb origin="10 0" joints={legs[1]} tipColor={shoeColors[1]} {...legProps} />
      <Path d="M-22 3l1-42q1-15 21-15t21 15l1 42q-22 6-44 0z" fill={shirtColor} />
      <Path d="M-9-55l9 13 9-13z" fill={palette.white} />
      {children}
      <Limb origin="-17 -43" joints={arms[0]} {...armProps} />
      <Limb origin="17 -43" joints={arms[1]} {...armProps} />
      <Head {...head} />
    </Group>
  );
}
