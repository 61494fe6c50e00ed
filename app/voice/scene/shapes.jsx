import { Ellipse, G, Path } from 'react-native-svg';
import { palette } from './palette';

export function Stroke({ d, color = palette.ink, width = 2.5 }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Moves the origin of its children to (`x`, `y`). `angle` is in degrees, clockwise. */
export function Group({ x = 0, y = 0, angle = 0, scale = 1, children }) {
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

export function Shadow({ x = 0, y = 0, radius }) {
  return <Ellipse cx={x} cy={y} rx={radius} ry={9} fill={palette.shadow} />;
}
