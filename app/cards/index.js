import { CardDetailScreen } from './CardDetailScreen';
import { CardEditorScreen } from './CardEditorScreen';

export const cardsFeature = {
  screens: { CardDetail: CardDetailScreen, CardEditor: CardEditorScreen },
};
