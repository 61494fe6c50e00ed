import { getTabRoute } from '../navigation/tabRoute';
import { CenterClaimScreen } from './CenterClaimScreen';
import { CenterPinScreen } from './CenterPinScreen';
import { CenterProfileEditorScreen } from './CenterProfileEditorScreen';
import { CenterProfileScreen } from './CenterProfileScreen';
import { CenterRegistrationScreen } from './CenterRegistrationScreen';
import { ClaimSearchScreen } from './ClaimSearchScreen';
import { PartnersScreen } from './PartnersScreen';

const reviewNotification = { role: 'center', getRoute: () => getTabRoute('CenterProfileTab') };

export const partnersFeature = {
  screens: {
    ClaimSearch: ClaimSearchScreen,
    CenterClaim: CenterClaimScreen,
    CenterRegistration: CenterRegistrationScreen,
    CenterProfileEditor: CenterProfileEditorScreen,
    CenterPin: CenterPinScreen,
  },
  tabScreens: { CenterProfileTab: CenterProfileScreen, PartnersTab: PartnersScreen },
  notificationTypes: {
    claimSubmitted: {
      role: 'operator',
      icon: 'business',
      tone: 'amber',
      getRoute: () => getTabRoute('PartnersTab', { status: 'pending' }),
    },
    claimApproved: { ...reviewNotification, icon: 'ribbon', tone: 'green' },
    claimRejected: { ...reviewNotification, icon: 'close-circle', tone: 'rose' },
    claimRevoked: { ...reviewNotification, icon: 'remove-circle', tone: 'rose' },
  },
};
