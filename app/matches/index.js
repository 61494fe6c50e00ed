import { MatchDetailScreen } from './MatchDetailScreen';
import { MatchRequestScreen } from './MatchRequestScreen';
import { MATCH_APPEARANCES } from './matchStatus';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestsScreen } from './RequestsScreen';

function defineNotification(role, status) {
  const routeName = role === 'family' ? 'MatchDetail' : 'RequestDetail';
  const getRoute = ({ targetId }) => [routeName, { matchId: targetId }];
  return { role, getRoute, ...MATCH_APPEARANCES[status] };
}

export const matchesFeature = {
  screens: {
    MatchRequest: MatchRequestScreen,
    MatchDetail: MatchDetailScreen,
    RequestDetail: RequestDetailScreen,
  },
  tabScreens: { RequestsTab: RequestsScreen },
  notificationTypes: {
    matchAccepted: defineNotification('family', 'accepted'),
    matchDeclined: defineNotification('family', 'declined'),
    matchExpired: defineNotification('family', 'expired'),
    matchEnded: defineNotification('family', 'cancelled'),
    matchRequested: defineNotification('center', 'requested'),
    matchCancelled: defineNotification('center', 'cancelled'),
    matchUnanswered: defineNotification('center', 'expired'),
  },
};
