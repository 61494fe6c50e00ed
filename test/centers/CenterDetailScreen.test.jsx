import { SERVICE_TYPES } from '@naranhi/domain';
import { screen } from '@testing-library/react-native';
import { CenterDetailScreen } from '@/app/centers/detail/CenterDetailScreen';
import { Screen } from '@/components';
import { buildCenter } from '@/server/dev/fixtures/centers';
import { buildList } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const CENTER = buildCenter({ id: 'center-1', area: '효자동1가', distanceMeters: 1640 });
const OPEN_MATCH = { id: 'match-1', centerId: 'center-1', cardId: 'card-1', status: 'requested' };

function renderDetail(overrides, matches = [], screens) {
  return renderScreen(CenterDetailScreen, {
    screens,
    params: { centerId: 'center-1', cardId: 'card-1' },
    handlers: {
      'GET /centers/center-1': { ...CENTER, ...overrides },
      'GET /matches': buildList(matches),
    },
  });
}

describe('detail', () => {
  test('starts a match request with a partner', async () => {
    const { user, navigate } = await renderDetail({ isPartner: true });

    await user.press(await findButton('Request match'));

    expect(navigate).toHaveBeenCalledWith('MatchRequest', {
      centerId: 'center-1',
      cardId: 'card-1',
    });
  });

  test('offers no match request for a center that is not a partner', async () => {
    await renderDetail();

    await findButton('Call');
    expect(screen.queryByRole('button', { name: 'Request match' })).toBeNull();
  });

  test('opens the existing request instead of a second one', async () => {
    const { user, navigate } = await renderDetail({ isPartner: true }, [OPEN_MATCH]);

    await user.press(await findButton('View request'));

    expect(navigate).toHaveBeenCalledWith('MatchDetail', { matchId: 'match-1' });
  });

  test('offers a new request after returning from one that has been declined', async () => {
    const { api, user } = await renderDetail({ isPartner: true }, [OPEN_MATCH], {
      MatchDetail: () => <Screen title="Match request" />,
    });
    await user.press(await findButton('View request'));
    api.handlers['GET /matches'] = buildList([{ ...OPEN_MATCH, status: 'declined' }]);

    await user.press(await findButton('Back'));

    expect(await findButton('Request match')).toBeOnTheScreen();
  });

  test("opens the insurer's directory when the phone number is unknown", async () => {
    const { user, adapters } = await renderDetail({ phone: null });

    await user.press(await findButton('Look up the number'));

    expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://www.longtermcare.or.kr');
  });

  test('has a description for every service type', async () => {
    await renderDetail({ types: SERVICE_TYPES });

    await findButton('Call');
    expect(screen.queryByText(/^\w+\.\w+/)).toBeNull();
  });

  test('opens the cost calculator for the selected service', async () => {
    const { user, navigate } = await renderDetail();

    await user.press(await findButton('Calculate the cost: Home care'));

    expect(navigate).toHaveBeenCalledWith('CostCalculator', {
      cardId: 'card-1',
      serviceType: 'homeVisitCare',
    });
  });
});
