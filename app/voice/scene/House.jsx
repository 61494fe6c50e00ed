import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Person } from './Person';
import { Group, Stroke } from './shapes';

const DOOR_XS = [48, 162, 276];
const ROOF_TILE_PATH = Array.from(
  { length: 13 },
  (_, index) => `M${78 + index * 20} 164Q${72 + index * 21} 196 ${36 + index * 27} 222`,
).join('');

function Building() {
  return (
    <>
      <Rect x={26} y={226} width={344} height={150} fill={palette.plaster} />
      {DOOR_XS.map((x) => (
        <Group key={x} x={x} y={260}>
          <Rect width={72} height={104} fill={palette.white} />
          <Stroke d="M18 0v104M54 0v104M0 21h72M0 42h72M0 63h72M0 84h72" color={palette.shadow} />
          <Stroke d="M0 0h72v104H0zM36 0v104" color={palette.clay} width={4} />
        </Group>
      ))}
      <Rect x={4} y={402} width={388} height={20} rx={5} fill={palette.stone} />
      <Rect x={26} y={380} width={344} height={22} fill={palette.ink} />
      <Stroke
        d="M26 240v158M141 240v158M255 240v158M370 240v158M26 243h344"
        color={palette.darkWood}
        width={12}
      />
      <Rect x={10} y={364} width={376} height={22} rx={4} fill={palette.wood} />
      <Path
        d="M66 154h264q24 44 84 46-14 36-70 36H52q-56 0-70-36 60-2 84-46z"
        fill={palette.roof}
      />
      <Stroke d={ROOF_TILE_PATH} color={palette.roofLine} width={5} />
      <Stroke d="M56 144q20 11 60 11h164q40 0 60-11" width={13} />
    </>
  );
}

function Magpie() {
  return (
    <Group x={190} y={126}>
      <Stroke d="M-2 10v13M7 10v13" />
      <Path d="M-14-4l-42-12 2 12 42 11z" fill={palette.navy} />
      <Ellipse rx={22} ry={14} fill={palette.white} />
      <Path d="M-23 0q4-17 30-15l15 8q1 10-5 15-3-11-10-11-12 9-30 3z" fill={palette.ink} />
      <Circle cx={17} cy={-16} r={11} fill={palette.ink} />
      <Path d="M25-21l14-2-10 7 10 4-14 1z" fill={palette.ink} />
      <Circle cx={19} cy={-18} r={2.2} fill={palette.white} />
      <Stroke d="M46-27l8-5M48-17h10M46-8l8 5" />
    </Group>
  );
}

function DozingMan() {
  return (
    <>
      <Person
        x={176}
        y={366}
        scale={0.88}
        head={{ hairstyle: 'short', expression: 'asleep', angle: -24 }}
        arms={[
          [-30, -20, -44, -2],
          [28, -18, 8, -6],
        ]}
        legs={[
          [-18, 18, -16, 52],
          [18, 18, 18, 52],
        ]}
        shirtColor={palette.teal}
        trouserColor={palette.roofLine}
      />
      <Stroke d="M204 286h11l-11 13h11M222 262h17l-17 19h17" color={palette.navy} width={4} />
      <Group x={88} y={362} angle={-12}>
        <Rect width={52} height={40} rx={2} fill={palette.white} stroke={palette.stone} />
        <Stroke d="M7 8h38" width={5} />
        <Stroke d="M28 18h17M28 25h17M7 33h38" color={palette.rainCloud} />
        <Rect x={6} y={16} width={16} height={12} fill={palette.rainCloud} />
      </Group>
    </>
  );
}

function CatStealingFish() {
  return (
    <Group x={282} y={368}>
      <Stroke d="M-32-24h62M-22-22q-8 10 0 22M20-22q8 10 0 22" color={palette.darkRed} width={7} />
      <Path d="M-26-35h44q-4 8-12 8h-20q-8 0-12-8z" fill={palette.teal} />
      <Stroke d="M88-22q26-4 18-34M48-14V0M80-14V0M44-24l-18-6" color={palette.orange} width={9} />
      <Ellipse cx={64} cy={-22} rx={28} ry={16} fill={palette.orange} />
      <Stroke d="M60-36v10M70-36v10M80-33v8" color={palette.darkWood} width={3.5} />
      <Path d="M20-54l1-23 12 10h8l12-10 1 23q0 18-17 18t-17-18z" fill={palette.orange} />
      <Stroke d="M29-56v1M43-56v1" width={4.5} />
      <Stroke d="M48-49l13-3M48-45l13 2M24-50l-12-4M34-49h4" width={1.8} />
      <Group x={14} y={-41} angle={-4}>
        <Path d="M-30 0q18-16 42-2l12-7v18l-12-7q-24 14-42-2z" fill={palette.blue} />
        <Circle cx={-20} cy={-1} r={2.4} fill={palette.white} />
      </Group>
    </Group>
  );
}

export function House() {
  return (
    <>
      <Building />
      <Magpie />
      <DozingMan />
      <CatStealingFish />
    </>
  );
}
