import { CenterDetailScreen } from './detail/CenterDetailScreen';
import { CenterMapScreen } from './search/CenterMapScreen';
import { CenterSearchScreen } from './search/CenterSearchScreen';

export const centersFeature = {
  screens: { CenterDetail: CenterDetailScreen, CenterMap: CenterMapScreen },
  tabScreens: { CentersTab: CenterSearchScreen },
};
