import { JobPostDetailScreen } from './center/JobPostDetailScreen';
import { JobPostEditorScreen } from './center/JobPostEditorScreen';
import { JobPostsScreen } from './center/JobPostsScreen';
import { NewOfferScreen } from './center/NewOfferScreen';
import { JobPostOffersScreen } from './center/SentOfferList';
import { SentOfferScreen } from './center/SentOfferScreen';
import { WorkerDetailScreen } from './center/WorkerDetailScreen';
import { WorkersScreen } from './center/WorkersScreen';
import { OFFER_APPEARANCES } from './labels';
import { JobDetailScreen } from './worker/JobDetailScreen';
import { JobsScreen } from './worker/JobsScreen';
import { OffersScreen } from './worker/OffersScreen';
import { ReceivedOfferScreen } from './worker/ReceivedOfferScreen';
import { ResumeEditorScreen } from './worker/ResumeEditorScreen';
import { ResumePreviewScreen } from './worker/ResumePreviewScreen';
import { ResumeScreen } from './worker/ResumeScreen';

function defineNotification(role, appearance) {
  const routeName = role === 'worker' ? 'ReceivedOffer' : 'SentOffer';
  return { role, ...appearance, getRoute: ({ targetId }) => [routeName, { offerId: targetId }] };
}

export const hiringFeature = {
  screens: {
    JobPostDetail: JobPostDetailScreen,
    JobPostEditor: JobPostEditorScreen,
    JobPostOffers: JobPostOffersScreen,
    WorkerDetail: WorkerDetailScreen,
    NewOffer: NewOfferScreen,
    SentOffer: SentOfferScreen,
    JobDetail: JobDetailScreen,
    ReceivedOffer: ReceivedOfferScreen,
    ResumeEditor: ResumeEditorScreen,
    ResumePreview: ResumePreviewScreen,
  },
  tabScreens: {
    JobPostsTab: JobPostsScreen,
    WorkersTab: WorkersScreen,
    JobsTab: JobsScreen,
    OffersTab: OffersScreen,
    ResumeTab: ResumeScreen,
  },
  notificationTypes: {
    offerReceived: defineNotification('worker', OFFER_APPEARANCES.sent),
    offerWithdrawn: defineNotification('worker', OFFER_APPEARANCES.withdrawn),
    offerChanged: defineNotification('worker', { icon: 'create', tone: 'blue' }),
    offerAccepted: defineNotification('center', OFFER_APPEARANCES.accepted),
    offerDeclined: defineNotification('center', OFFER_APPEARANCES.declined),
    offerCancelled: defineNotification('center', OFFER_APPEARANCES.withdrawn),
  },
};
