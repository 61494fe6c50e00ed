import { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from './palette';
import { Person } from './Person';
import { Group, Shadow, Stroke } from './shapes';

const PEPPER_TRANSFORMS = [
  { x: -52, y: 4, angle: 10 },
  { x: -30, y: 22, angle: -20 },
  { x: -20, y: 2, angle: 30 },
  { x: 6, y: 24, angle: 8 },
  { x: 44, y: 16, angle: -34 },
];

function RunningBoy() {
  return (
    <>
      <Shadow x={296} y={772} radius={44} />
      <Stroke d="M236 680h22M228 696h20" color={palette.darkStraw} width={3} />
      <Person
        x={298}
        y={720}
        angle={12}
        scale={0.84}
        head={{ hairstyle: 'short', expression: 'surprised' }}
        arms={[
          [-40, -32, -42, -10],
          [42, -44, 66, -52],
        ]}
        legs={[
          [-20, 30, -48, 30],
          [34, 14, 36, 46],
        ]}
        shirtColor={palette.leaf}
        trouserColor={palette.navy}
        shoeColors={[palette.red, palette.skin]}
      >
        <Stroke d="M-18-28h36M-19-13h38" color={palette.white} width={5} />
      </Person>
    </>
  );
}

function DogWithShoe() {
  return (
    <Group x={428} y={736}>
      <Shadow y={38} radius={52} />
      <Stroke
        d="M-22 6l-14 14-14 2M-16 10l-4 20M22 8l16 16 12 2M16 10l2 20M-30-8q-20-14-4-28"
        color={palette.wood}
        width={10}
      />
      <Ellipse rx={36} ry={19} fill={palette.wood} />
      <Path d="M16-24l1-30 14 12h6l13-11 2 28q0 20-18 20T16-24z" fill={palette.wood} />
      <Ellipse cx={51} cy={-19} rx={15} ry={10} fill={palette.plaster} />
      <Stroke d="M39-29v1M64-23h.1" width={6} />
      <Stroke d="M17-15q6 11 18 11" color={palette.blue} width={5} />
      <Group x={52} y={-15} angle={20}>
        <Path d="M0 0q8 5 16-2l8 8q16 2 16 12H0z" fill={palette.red} />
        <Stroke d="M1 19h38" color={palette.white} width={5} />
        <Stroke d="M15 7l4-3M20 11l4-3" color={palette.white} width={2} />
      </Group>
    </Group>
  );
}

function Chick(point) {
  return (
    <Group {...point}>
      <Stroke d="M-2 8v8M5 8v8M-16-9h-4" color={palette.orange} width={3} />
      <Ellipse rx={13} ry={10} fill={palette.yellow} />
      <Circle cx={-8} cy={-9} r={8} fill={palette.yellow} />
      <Circle cx={-10} cy={-10} r={1.8} fill={palette.ink} />
    </Group>
  );
}

function HenOnPepperMat() {
  return (
    <Group x={622} y={742}>
      <Ellipse
        cy={8}
        rx={86}
        ry={36}
        fill={palette.straw}
        stroke={palette.darkStraw}
        strokeWidth={4}
      />
      {PEPPER_TRANSFORMS.map((transform) => (
        <Group key={transform.x} {...transform}>
          <Path d="M12-6Q0 0-18-4-4 10 13 4z" fill={palette.red} />
          <Stroke d="M13-1l7-3" color={palette.darkLeaf} width={4} />
        </Group>
      ))}
      <Stroke d="M4-20v18h-7M18-20v18h-7" color={palette.darkWood} width={3.5} />
      <Path d="M26-50q2-28 16-26 0 6 10 6-2 8 5 12-8 18-22 22z" fill={palette.darkWood} />
      <Stroke d="M-40-44l-5-4M-34-47l-1-7M-27-46l3-6M-31-21v3" color={palette.red} width={7} />
      <Path d="M-42-31l-7 15 15-8z" fill={palette.orange} />
      <Path
        d="M-42-34q2-16 22-12 26-18 60-8 4 38-30 38-18 0-30-12-20 12-22-6z"
        fill={palette.white}
        stroke={palette.clay}
        strokeWidth={1.5}
      />
      <Stroke d="M0-40q10 20 28-2" color={palette.clay} width={3} />
      <Circle cx={-33} cy={-35} r={2.4} fill={palette.ink} />
      <Chick x={72} y={-38} />
      <Chick x={-58} y={-64} />
    </Group>
  );
}

export function YardAnimals() {
  return (
    <>
      <RunningBoy />
      <DogWithShoe />
      <HenOnPepperMat />
    </>
  );
}
