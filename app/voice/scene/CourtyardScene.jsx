import { memo } from 'react';
import Svg from 'react-native-svg';
import { Backdrop } from './Backdrop';
import { House } from './House';
import { KimchiMaking } from './KimchiMaking';
import { PersimmonHarvest } from './PersimmonHarvest';
import { YardAnimals } from './YardAnimals';
import { YardChores } from './YardChores';

const WIDTH = 720;
const HEIGHT = 800;
export const SCENE_ASPECT_RATIO = WIDTH / HEIGHT;

/** An autumn day in a hanok's courtyard. It is memoized, because the level meter renders often. */
export const CourtyardScene = memo(function CourtyardScene() {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Backdrop />
      <House />
      <PersimmonHarvest />
      <YardChores />
      <KimchiMaking />
      <YardAnimals />
    </Svg>
  );
});
