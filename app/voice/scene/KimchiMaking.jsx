import { Ellipse, Path } from 'react-native-svg';
import { palette } from './palette';
import { Person } from './Person';
import { Group, Shadow, Stroke } from './shapes';

function Jar(transform) {
  return (
    <Group {...transform}>
      <Path d="M-22 0q-28-50-2-76h48q26 26 2 76z" fill={palette.darkWood} />
      <Stroke d="M-26-79h52" width={11} />
      <Stroke d="M-24-46q8-9 16 0t16 0 16 0" color={palette.wood} width={3} />
    </Group>
  );
}

function Cabbage({ leafColor = palette.leaf, ...transform }) {
  return (
    <Group {...transform}>
      <Path d="M0 24q-24-4-20-34-2-14 10-14 10-10 20 0 12 0 10 14 4 30-20 34z" fill={leafColor} />
      <Path d="M0 25q-17-3-14-25l7 4q0-12 7-18 7 6 7 18l7-4q3 22-14 25z" fill={palette.paleLeaf} />
      <Stroke d="M-7 4q0 12 4 18M7 4q0 12-4 18" color={leafColor} width={1.5} />
    </Group>
  );
}

export function KimchiMaking() {
  return (
    <>
      <Shadow x={48} y={732} radius={36} />
      <Jar x={48} y={732} scale={0.9} />
      <Shadow x={140} y={778} radius={92} />
      <Person
        x={144}
        y={724}
        head={{ hairstyle: 'bun', hairColor: palette.grayHair, expression: 'smiling', angle: 6 }}
        arms={[
          [-38, -20, -22, 2],
          [38, -20, 24, 0],
        ]}
        legs={[
          [-44, 0, -46, 26],
          [44, 0, 46, 26],
        ]}
        shirtColor={palette.blue}
        trouserColor={palette.purple}
        handColor={palette.pink}
      >
        <Path d="M-60 16H60l-10 36q-50 10-100 0z" fill={palette.darkRed} />
        <Ellipse
          cy={16}
          rx={60}
          ry={14}
          fill={palette.red}
          stroke={palette.darkRed}
          strokeWidth={4}
        />
        <Cabbage y={2} angle={-80} leafColor={palette.orange} />
        <Stroke d="M-2 0h4M10 8h4M12-3h3M-42 17h8M32 19h10" color={palette.darkRed} width={3.5} />
      </Person>
      <Cabbage x={34} y={764} angle={-30} />
      <Cabbage x={68} y={768} angle={14} />
    </>
  );
}
