import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { FamilyScene } from './FamilyScene';
import {
  EmptyScene,
  ErrorScene,
  OfflineScene,
  SearchScene,
  SuccessScene,
  WaitingScene,
} from './stateScenes';

const SCENES = {
  family: FamilyScene,
  empty: EmptyScene,
  search: SearchScene,
  success: SuccessScene,
  waiting: WaitingScene,
  error: ErrorScene,
  offline: OfflineScene,
};

export function Illustration({ name, height = 168 }) {
  const Scene = SCENES[name];
  return (
    <View aria-hidden className="w-full">
      <Svg width="100%" height={height} viewBox="0 0 260 172">
        <Ellipse cx={130} cy={92} rx={112} ry={74} fill={colors.purple[100]} />
        <Path d="M38 164c-14-8-18-24-15-38 12 6 17 22 15 38z" fill={colors.green[300]} />
        <Path d="M41 164c-3-20 2-38 15-48 4 18-1 36-15 48z" fill={colors.green[300]} />
        <Scene />
        <Rect x={24} y={163} width={212} height={5} rx={2.5} fill={colors.purple[200]} />
      </Svg>
    </View>
  );
}
