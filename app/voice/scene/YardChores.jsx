import { Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Person } from './Person';
import { Group, Shadow, Stroke } from './shapes';

const SHIRT_PATH = 'M-18 0h10q8 8 16 0h10l16 16-10 10-6-6v36h-36V20l-6 6-10-10z';

function BoilingCauldron() {
  return (
    <Group x={88} y={590}>
      <Shadow radius={76} />
      <Stroke
        d="M-34-114q-12-12 0-22t0-22M0-126q-12-10 0-18t0-18M34-114q-12-12 0-22t0-22"
        color={palette.white}
        width={7}
      />
      <Path d="M-50-88h100q8 52-50 52t-50-52z" fill={palette.ink} />
      <Stroke d="M-62-66H62" width={8} />
      <Path d="M-66 0l6-40q1-8 10-8H50q9 0 10 8l6 40z" fill={palette.wood} />
      <Path d="M-30 0v-14a30 28 0 0 1 60 0V0z" fill={palette.ink} />
      <Path d="M-20-2q-6-14 4-24l6 8q0-12 10-20 10 10 10 20l7-7q9 11 3 23z" fill={palette.orange} />
      <Path d="M-9-2q-2-10 9-19 11 9 9 19z" fill={palette.yellow} />
      <Stroke d="M-26 5l34-7M26 5l-34-7" color={palette.darkWood} width={7} />
      <Path
        d="M-52-88q4-10 20-6 30-16 62-8 22-2 22 16 0 6-8 6v20q-6 10-12 0v-14q-4-8-10-4-10-8-26-3v6q-6 10-12 0-2-10-16-6v12q-6 9-12 0v-11q-9-1-8-8z"
        fill={palette.white}
      />
      <Group y={-98} angle={-9}>
        <Path d="M-52 2q52-32 104 0zM-5-12v-10H5v10z" fill={palette.roof} />
      </Group>
    </Group>
  );
}

function Laundry() {
  return (
    <>
      <Shadow x={200} y={598} radius={18} />
      <Shadow x={408} y={610} radius={56} />
      <Stroke d="M200 596V456M446 606V456" color={palette.darkWood} width={7} />
      <Stroke d="M200 464q123 22 246 0" />
      <Group x={248} y={470} angle={-3}>
        <Path d={SHIRT_PATH} fill={palette.red} />
        <Stroke d="M-15-4v10M15-2v10" color={palette.yellow} width={5} />
      </Group>
      <Group x={314} y={474} angle={-7}>
        <Path d="M-20 0h40l6 72H6L0 24l-6 48h-20z" fill={palette.navy} />
        <Stroke d="M-14-6v10M14-2v10" color={palette.yellow} width={5} />
      </Group>
      <Group x={534} y={492} angle={38} scale={0.85}>
        <Path d={SHIRT_PATH} fill={palette.blue} />
      </Group>
      <Stroke
        d="M458 480q20-10 42-4M466 496q14-6 28-4M462 540q16 6 30 2"
        color={palette.rainCloud}
        width={3}
      />
      <Person
        x={396}
        y={558}
        scale={0.92}
        head={{ hairstyle: 'bob', expression: 'surprised', angle: 10 }}
        arms={[
          [-40, -60, -42, -90],
          [46, -42, 76, -48],
        ]}
        legs={[
          [-12, 26, -14, 52],
          [14, 26, 18, 52],
        ]}
        shirtColor={palette.purple}
        trouserColor={palette.roof}
      >
        <Path d="M-11-38h22l3 20 10 42q-24 6-48 0l10-42z" fill={palette.white} />
        <Rect x={-8} y={-4} width={16} height={13} rx={3} fill={palette.pink} />
      </Person>
    </>
  );
}

function OverflowingTap() {
  return (
    <Group x={630} y={616}>
      <Path
        d="M-70 0q-20-14 24-18h84q44 4 30 20-10 14-60 12-36 12-62 2-30-2-16-16z"
        fill={palette.paleBlue}
      />
      <Stroke d="M56-14v-80H12q-12 0-12 12" color={palette.rainCloud} width={11} />
      <Stroke d="M28-100v-8M18-109h20" color={palette.red} width={6} />
      <Path d="M-42-44h84l-9 42q-33 8-66 0z" fill={palette.teal} />
      <Ellipse cy={-44} rx={42} ry={10} fill={palette.paleBlue} />
      <Stroke d="M-38-42q-12 8-10 34M-12-38v26M24-38v36" color={palette.paleBlue} width={9} />
      <Stroke d="M0-74v28" color={palette.blue} width={7} />
      <Stroke d="M-12-54l-8-8M12-54l8-8M-52 4h18M30 6h16" color={palette.blue} width={3} />
    </Group>
  );
}

export function YardChores() {
  return (
    <>
      <BoilingCauldron />
      <Laundry />
      <OverflowingTap />
    </>
  );
}
