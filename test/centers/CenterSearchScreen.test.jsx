import { screen } from '@testing-library/react-native';
import { LocationError } from '@/adapters/locationError';
import { CenterMapScreen } from '@/app/centers/search/CenterMapScreen';
import { CenterSearchScreen } from '@/app/centers/search/CenterSearchScreen';
import { buildCenter } from '@/server/dev/fixtures/centers';
import { createMockAdapters } from '../support/adapters';
import { buildCard } from '../support/fixtures';
import { buildList, respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const CENTER = buildCenter({ id: 'center-1', area: '효자동1가', distanceMeters: 1640 });
const POINT = { lat: 35.81, lng: 127.12, area: '효자동1가', distanceMeters: 1640, centerCount: 1 };
const SEARCH_HANDLERS = {
  'GET /cards': buildList([buildCard(), buildCard({ id: 'card-2', name: '박영호', lat: 37 })]),
  'GET /centers': buildList([CENTER]),
  'GET /center-points': buildList([POINT], { isComplete: true }),
};

async function renderSearch(handlers, adapters) {
  const result = await renderScreen(CenterSearchScreen, {
    adapters,
    handlers: { ...SEARCH_HANDLERS, ...handlers },
  });
  return {
    ...result,
    getLastSearch: () => result.api.listRequests('GET /centers').at(-1).params,
    async selectFilter(chipLabel, optionLabel) {
      await result.user.press(await findButton(chipLabel));
      await result.user.press(screen.getByRole('radio', { name: optionLabel }));
    },
  };
}

describe('search', () => {
  test.each([
    [{ isLocationExact: false }, 'About 1.6 km'],
    [{ isLocationExact: true }, '1.6 km'],
    [{ distanceMeters: 0 }, 'Nearby'],
    [{ rating: null }, 'Not rated'],
    [{ openSlots: 0 }, 'No open slots'],
  ])('shows %j as "%s"', async (overrides, expectedText) => {
    await renderSearch({ 'GET /centers': buildList([{ ...CENTER, ...overrides }]) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says nothing about unknown open slots', async () => {
    await renderSearch();

    expect(await findButton(/햇살/)).not.toHaveTextContent(/slot/);
  });

  test('sends every selected filter', async () => {
    const { user, selectFilter, getLastSearch } = await renderSearch();

    await selectFilter('Distance', 'Within 3 km');
    await selectFilter('Service', 'Home nursing');
    await selectFilter('Rating', 'B or better');
    await user.press(screen.getByRole('checkbox', { name: 'Partner only' }));
    await user.press(screen.getByRole('checkbox', { name: 'Open slots' }));

    expect(getLastSearch()).toMatchObject({
      lat: 35.806,
      radiusKm: 3,
      type: 'homeNursing',
      minRating: 'B',
      partnerOnly: true,
      openSlotsOnly: true,
    });
  });

  test('centers on a card that is selected after "near me"', async () => {
    const { selectFilter, getLastSearch } = await renderSearch();
    await selectFilter("김순자's home", 'Near me');

    await selectFilter('Near me', "박영호's home");

    expect(getLastSearch().lat).toBe(37);
  });

  test('falls back to the card when the location is denied', async () => {
    const { adapters, user, getLastSearch } = await renderSearch();
    adapters.location.getCurrentPoint.mockRejectedValue(new LocationError('location_denied'));

    await user.press(await findButton('Search near me'));

    expect(
      await screen.findByText("Showing centers near 김순자's home instead."),
    ).toBeOnTheScreen();
    expect(getLastSearch().lat).toBe(35.806);
  });

  test('searches near the device when the account has no card', async () => {
    const { user, getLastSearch } = await renderSearch({ 'GET /cards': buildList([]) });

    await user.press(await findButton('Search near me'));

    await findButton(/햇살/);
    expect(getLastSearch().lat).toBe(37.5);
  });

  test('keeps the filters and offers Retry when the search fails', async () => {
    const { api, user } = await renderSearch();
    await findButton(/햇살/);
    api.handlers['GET /centers'] = respondWithError(500, 'internal_error');

    await user.press(screen.getByRole('checkbox', { name: 'Partner only' }));

    expect(await findButton('Retry')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Partner only' })).toBeChecked();
  });

  test('offers the next radius when nothing matches', async () => {
    const { user, selectFilter, getLastSearch } = await renderSearch({
      'GET /centers': buildList([]),
    });
    await selectFilter('Distance', 'Within 3 km');

    await user.press(await findButton('Widen to 5 km'));

    expect(getLastSearch().radiusKm).toBe(5);
  });

  test("offers the insurer's website when no center is listed", async () => {
    const { user, adapters } = await renderSearch({ 'GET /centers': buildList([]) });

    await user.press(await findButton("Open the insurer's website"));

    expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://www.longtermcare.or.kr');
  });

  test('offers Retry on the full map when its pins fail to load', async () => {
    await renderScreen(CenterMapScreen, {
      params: { search: { lat: 35.8, lng: 127.1 } },
      handlers: { 'GET /center-points': respondWithError(500, 'internal_error') },
    });

    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  test('shows the list without mounting the map in a build with no Maps key', async () => {
    const map = { isAvailable: false, MapView: jest.fn() };

    await renderSearch({}, { ...createMockAdapters(), map });

    expect(await findButton(/햇살/)).toBeOnTheScreen();
    expect(map.MapView).not.toHaveBeenCalled();
  });

  test('opens a center from its pin on the full map', async () => {
    const { user, navigate } = await renderScreen(CenterMapScreen, {
      params: { search: { lat: 35.8, lng: 127.1 }, cardId: 'card-1' },
      handlers: SEARCH_HANDLERS,
    });

    await user.press(await findButton('1 center in 효자동1가'));
    await user.press(await findButton(/햇살/));

    expect(navigate).toHaveBeenCalledWith('CenterDetail', {
      centerId: 'center-1',
      cardId: 'card-1',
    });
  });
});
