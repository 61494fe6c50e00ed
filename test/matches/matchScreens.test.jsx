import { screen, waitFor } from '@testing-library/react-native';
import { LocationError } from '@/adapters/locationError';
import { MatchRequestScreen } from '@/app/matches/MatchRequestScreen';
import { RequestsScreen } from '@/app/matches/RequestsScreen';
import { CenterClaimScreen } from '@/app/partners/CenterClaimScreen';
import { CenterPinScreen } from '@/app/partners/CenterPinScreen';
import { CenterRegistrationScreen } from '@/app/partners/CenterRegistrationScreen';
import { PartnersScreen } from '@/app/partners/PartnersScreen';
import { createMockAdapters } from '../support/adapters';
import { buildAccount, buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const center = { id: 'center-1', name: '햇살센터', address: '전주시', types: ['homeVisitCare'] };
const pendingClaim = {
  id: 'claim-1',
  status: 'pending',
  center,
  contactName: '오은주',
  contactPhone: '01000000002',
  centerPhone: '0630001234',
  createdAt: '2027-01-09T03:00:00.000Z',
};

const findConsent = (name) =>
  screen.findByRole('checkbox', { name: new RegExp(`${name}.*햇살센터`) });

function renderMatchRequest() {
  return renderScreen(MatchRequestScreen, {
    params: { centerId: center.id },
    handlers: {
      'GET /centers/center-1': center,
      'GET /cards': buildList([buildCard(), buildCard({ id: 'card-2', name: '박영호' })]),
      'GET /matches': buildList([]),
    },
  });
}

test('sends no match request without consent', async () => {
  const { api, user } = await renderMatchRequest();

  await user.press(await findButton('Send request'));

  expect(await screen.findByText('Your consent is needed to continue.')).toBeOnTheScreen();
  expect(api.listRequests('PUT /matches')).toEqual([]);
});

test('clears the consent when the recipient changes', async () => {
  const { user } = await renderMatchRequest();
  await user.press(await findConsent('김순자'));

  await user.press(await findButton(/^Who needs care/));
  await user.press(screen.getByRole('radio', { name: '박영호' }));

  expect(await findConsent('박영호')).not.toBeChecked();
});

test('repeats a match request with the same id after a network error', async () => {
  const { api, user } = await renderMatchRequest();
  await user.press(await findConsent('김순자'));
  await user.press(await findButton('Send request'));
  await screen.findByText("You're offline; we'll keep your draft.");

  await user.press(await findButton('Send request'));

  await waitFor(() => expect(api.listRequests('PUT /matches')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.listRequests('PUT /matches');
  expect(secondRequest.route).toBe(firstRequest.route);
});

test('requests no family data while the claim is pending', async () => {
  const { api } = await renderScreen(RequestsScreen, {
    account: buildAccount({ role: 'center' }),
    handlers: { 'GET /center-claim': { claim: pendingClaim } },
  });

  expect(await screen.findByText("We're reviewing your application")).toBeOnTheScreen();
  expect(api.listRequests('GET /partner')).toEqual([]);
});

test("saves the pin from the phone's location in a build without a map", async () => {
  const { api, user } = await renderScreen(CenterPinScreen, {
    account: buildAccount({ role: 'center' }),
    adapters: { ...createMockAdapters(), map: { isAvailable: false } },
    handlers: { 'GET /partner/profile': center, 'PUT /partner/pin': center },
  });

  await user.press(await findButton('Use my current location'));
  await user.press(await findButton('Save this location'));

  expect(await screen.findByText('Location saved.')).toBeOnTheScreen();
  expect(api.listRequests('PUT /partner/pin')[0].body).toEqual({ lat: 37.5, lng: 127.036 });
});

test("offers the phone's settings when the location for the pin is denied", async () => {
  const { adapters, user } = await renderScreen(CenterPinScreen, {
    account: buildAccount({ role: 'center' }),
    handlers: { 'GET /partner/profile': { ...center, lat: 35.8, lng: 127.1 } },
  });
  adapters.location.getCurrentPoint.mockRejectedValue(new LocationError('location_denied'));
  await user.press(await findButton('Use my current location'));

  await user.press(await findButton('Open phone settings'));

  expect(adapters.linking.openSettings).toHaveBeenCalled();
});

describe('applying again', () => {
  async function applyAgain(claimOverrides, handlers) {
    const claim = { ...pendingClaim, status: 'rejected', reason: 'unverified', ...claimOverrides };
    const result = await renderScreen(RequestsScreen, {
      account: buildAccount({ role: 'center' }),
      screens: { CenterClaim: CenterClaimScreen, CenterRegistration: CenterRegistrationScreen },
      handlers: { 'GET /center-claim': { claim }, ...handlers },
    });
    await result.user.press(await findButton('Apply again'));
    return result;
  }

  test('resends a rejected registration without retyping', async () => {
    const location = { address: center.address, regionCode: '52111', lat: 35.8, lng: 127.1 };
    const { api, user } = await applyAgain(
      { isRegistration: true, institutionCode: '34511100001' },
      { 'GET /addresses': buildList([{ ...location, neighborhood: '효자동1가' }]) },
    );

    await user.press(await findButton('Apply to be a partner'));

    await waitFor(() => expect(api.listRequests('PUT /center-claims')).toHaveLength(1));
    expect(api.listRequests('PUT /center-claims')[0].body).toEqual({
      ...location,
      name: '햇살센터',
      institutionCode: '34511100001',
      types: ['homeVisitCare'],
      contactName: '오은주',
      centerPhone: '063-000-1234',
    });
  });

  test('keeps the contact of a rejected claim of a listed center', async () => {
    await applyAgain({ centerId: center.id }, { 'GET /centers/center-1': center });

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('오은주');
  });
});

test("opens the insurer's website to verify a registered center", async () => {
  const { adapters, user } = await renderScreen(PartnersScreen, {
    account: buildAccount({ role: 'operator' }),
    handlers: { 'GET /center-claims': buildList([{ ...pendingClaim, isRegistration: true }]) },
  });

  await user.press(await findButton(/Verify on the insurer's site/));

  expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://www.longtermcare.or.kr');
});

test('rejects a claim only with a reason', async () => {
  const { api, user } = await renderScreen(PartnersScreen, {
    account: buildAccount({ role: 'operator' }),
    handlers: {
      'GET /center-claims': buildList([pendingClaim]),
      'POST /center-claims/claim-1/reject': pendingClaim,
    },
  });
  await user.press(await findButton('Reject'));

  await user.press(await findButton('Reject application'));
  await user.press(screen.getByRole('radio', { name: "We couldn't verify the contact" }));
  await user.press(await findButton('Reject application'));

  await screen.findByText('Application rejected.');
  expect(api.listRequests('POST')).toMatchObject([{ body: { reason: 'unverified' } }]);
});
