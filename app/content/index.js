import { ArticleScreen } from './ArticleScreen';
import { EventScreen } from './EventScreen';
import { NewsScreen } from './NewsScreen';
import { ArticleEditorScreen } from './publishing/ArticleEditorScreen';
import { EventEditorScreen } from './publishing/EventEditorScreen';
import { EventEntriesScreen } from './publishing/EventEntriesScreen';
import { PublishingScreen } from './publishing/PublishingScreen';

export const contentFeature = {
  tabScreens: { NewsTab: NewsScreen, ContentTab: PublishingScreen },
  screens: {
    Article: ArticleScreen,
    ArticleEditor: ArticleEditorScreen,
    Event: EventScreen,
    EventEditor: EventEditorScreen,
    EventEntries: EventEntriesScreen,
  },
};
