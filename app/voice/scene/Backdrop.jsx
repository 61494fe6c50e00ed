import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Group, Stroke } from './shapes';

const CLOUD_PATH = 'M0 0a20 20 0 0 1 4-40 30 30 0 0 1 56-10 25 25 0 0 1 40 12 19 19 0 0 1 0 38z';
const WALL_STONE_XS = [392, 440, 488, 536, 584, 632, 680];

function Sky() {
  return (
    <>
      <Rect width={720} height={400} fill={palette.sky} />
      <Group x={74} y={62}>
        <Circle r={26} fill={palette.yellow} />
        <Stroke
          d="M0-36v-9M0 36v9M-36 0h-9M36 0h9M26-26l6-6M-26 26l-6 6M26 26l6 6M-26-26l-6-6"
          color={palette.yellow}
          width={5}
        />
      </Group>
      <Group x={300} y={84}>
        <Path d={CLOUD_PATH} fill={palette.rainCloud} />
        <Stroke
          d="M10 12l-5 13M38 12l-5 13M66 12l-5 13M94 12l-5 13M44 36l-5 13M72 36l-5 13M98 36l-5 13"
          color={palette.blue}
          width={4}
        />
      </Group>
    </>
  );
}

function StoneWall() {
  return (
    <>
      <Rect x={370} y={312} width={350} height={74} fill={palette.clay} />
      {WALL_STONE_XS.map((x) => (
        <Stroke key={x} d={`M${x} 331h20m4 21h20m-44 21h20`} color={palette.plaster} width={14} />
      ))}
      <Rect x={370} y={300} width={350} height={17} fill={palette.roof} />
    </>
  );
}

/** Sun, an approaching shower, hills, the wall and the ground. */
export function Backdrop() {
  return (
    <>
      <Sky />
      <Path d="M0 250l300-10q100-110 190-20t230-10v190H0z" fill={palette.farHill} />
      <Path d="M0 290h380q70-60 160-20t180-14v144H0z" fill={palette.nearHill} />
      <Rect y={384} width={720} height={416} fill={palette.ground} />
      <StoneWall />
      <Stroke
        d="M440 400l-5-12m10 12v-16m5 16l6-12M28 634l-5-10m10 10v-14m5 14l6-10M516 652l-5-10m10 10v-14m5 14l6-10"
        color={palette.leaf}
        width={3.5}
      />
    </>
  );
}
