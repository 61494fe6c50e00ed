import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Person } from './Person';
import { Group, Shadow, Stroke } from './shapes';

const FRUIT_POINTS = [
  { x: 512, y: 128 },
  { x: 556, y: 84 },
  { x: 566, y: 142 },
  { x: 604, y: 56 },
  { x: 608, y: 112 },
  { x: 562, y: 204 },
  { x: 694, y: 204 },
  { x: 606, y: 178 },
];

function Persimmon(point) {
  return (
    <Group {...point}>
      <Ellipse rx={13} ry={11} fill={palette.orange} />
      <Stroke d="M-6-9l6 2 6-2M0-7v-6" color={palette.darkWood} width={3.5} />
    </Group>
  );
}

function Tree() {
  return (
    <>
      <Path
        d="M520 196a52 52 0 0 1-14-102 56 56 0 0 1 62-52 62 62 0 0 1 100-4q40 0 52 24v160q-40 26-84 2-70 26-116-28z"
        fill={palette.darkLeaf}
      />
      <Path
        d="M530 160a36 36 0 0 1-2-66 44 44 0 0 1 50-38 50 50 0 0 1 82 2 50 50 0 0 1 10 94q-70 34-140 8z"
        fill={palette.leaf}
      />
      <Shadow x={672} y={420} radius={44} />
      <Path d="M648 422q14-110-2-210h26q4 110 22 210z" fill={palette.darkWood} />
      <Stroke
        d="M658 226q-8-44-26-78M656 250q-30-36-66-44M664 222q4-30 22-50"
        color={palette.darkWood}
        width={11}
      />
      {FRUIT_POINTS.map((point) => (
        <Persimmon key={point.x} {...point} />
      ))}
    </>
  );
}

function CaughtKite() {
  return (
    <Group x={666} y={92} angle={18}>
      <Rect x={-24} y={-32} width={48} height={64} fill={palette.white} />
      <Path d="M-12-32a12 12 0 0 0 24 0zM-24 32V14l18 18z" fill={palette.red} />
      <Path d="M24 32V14L6 32z" fill={palette.blue} />
      <Stroke d="M-24-32l48 64M24-32l-48 64" color={palette.stone} width={1.5} />
      <Circle r={10} fill={palette.darkLeaf} />
      <Stroke d="M0 32q-10 20 10 30t18 34" color={palette.white} />
    </Group>
  );
}

function ManOnLadder() {
  return (
    <>
      <Shadow x={506} y={446} radius={54} />
      <Stroke
        d="M486 352l-18 92M526 352l18 92M482 354h48M481 382h50M475 412h62"
        color={palette.darkWood}
        width={8}
      />
      <Person
        x={508}
        y={298}
        scale={0.88}
        head={{
          hairstyle: 'balding',
          hairColor: palette.white,
          expression: 'attentive',
          angle: -10,
        }}
        arms={[
          [-38, -30, -58, -38],
          [44, -62, 56, -94],
        ]}
        legs={[
          [-13, 26, -15, 51],
          [12, 26, 12, 51],
        ]}
        shirtColor={palette.yellow}
        trouserColor={palette.navy}
      >
        <Path d="M-22 3l2-48 10-8 10 18 10-18 10 8 2 48q-22 6-44 0z" fill={palette.darkWood} />
      </Person>
    </>
  );
}

function GirlWithBasket() {
  return (
    <>
      <Stroke d="M588 244v16M598 238v20M608 244v16" color={palette.white} width={3} />
      <Persimmon x={598} y={280} />
      <Shadow x={634} y={482} radius={34} />
      <Person
        x={634}
        y={442}
        scale={0.8}
        head={{ hairstyle: 'pigtails', expression: 'smiling', angle: 14 }}
        arms={[
          [-26, -16, -52, -12],
          [12, -20, -16, -32],
        ]}
        legs={[
          [-12, 22, -14, 44],
          [12, 22, 16, 44],
        ]}
        shirtColor={palette.pink}
        trouserColor={palette.white}
      >
        <Path d="M-22-4h44l10 28q-32 8-64 0z" fill={palette.purple} />
        <Persimmon x={-60} y={-54} />
        <Persimmon x={-38} y={-54} />
        <Path d="M-82-50h66q-2 34-33 34t-33-34z" fill={palette.darkStraw} />
        <Stroke d="M-82-50h66M-76-39h54M-70-28h42" color={palette.straw} width={4} />
      </Person>
    </>
  );
}

export function PersimmonHarvest() {
  return (
    <>
      <Tree />
      <CaughtKite />
      <ManOnLadder />
      <GirlWithBasket />
    </>
  );
}
