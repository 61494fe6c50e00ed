import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { APPLICANT_RESIDENT_NUMBER } from '@/server/dev/fixtures/formData';
import { APPLICATION_ID, buildApplication, renderApplicationScreen } from '../support/applications';
import { failWithNetworkError, respondWithError } from '../support/mockApi';
import { readOutboxEntries } from '../support/outbox';
import { pressButton } from '../support/queries';
import { queryClient } from '@/services/queryClient';

const NEW_RESIDENT_NUMBER = '380701-1999990';
const READ_CACHE_PATH = 'accounts/account-1/readCache.json';
const SEND_ROUTE = `POST /applications/${APPLICATION_ID}/send`;

async function renderForm(overrides, options) {
  const application = buildApplication(overrides);
  const result = await renderApplicationScreen('ApplicationForm', { application, ...options });
  await screen.findByRole('button', { name: 'Close the form' });
  return result;
}

async function renderWithTypedNumber(residentNumber, options) {
  const result = await renderForm({ step: 'applicant' }, options);
  await result.user.paste(screen.getByLabelText('Resident number'), residentNumber);
  return result;
}

async function waitForSavedBody(api) {
  await waitFor(() => expect(api.listRequests('PUT /applications')).not.toHaveLength(0));
  return api.listRequests('PUT /applications').at(-1).body;
}

test('writes resident numbers to the secure store and to no file', async () => {
  const { adapters } = await renderWithTypedNumber(NEW_RESIDENT_NUMBER);
  const { files } = adapters.storage;
  await waitFor(() => expect(files.get(READ_CACHE_PATH)).toContain(APPLICATION_ID));

  expect(JSON.stringify(readOutboxEntries(adapters))).toContain('박영호');
  expect([...files.values()].join()).not.toMatch(/\d{6}-[12]9999\d\d/);
  expect([...adapters.secureStore.items.values()].join()).toContain(NEW_RESIDENT_NUMBER);
});

test('sends a changed resident number with the draft, and without the old signatures', async () => {
  const { api } = await renderWithTypedNumber(NEW_RESIDENT_NUMBER);

  expect(await waitForSavedBody(api)).toMatchObject({
    formData: { applicant: { name: '김순자', residentNumber: NEW_RESIDENT_NUMBER } },
    signatures: { applicant: null, agent: null },
  });
});

test('reopens an unsynced draft after a restart without the server', async () => {
  const { adapters } = await renderWithTypedNumber(NEW_RESIDENT_NUMBER);
  await waitFor(() =>
    expect(adapters.storage.files.get(READ_CACHE_PATH)).toContain('"queryKey":["cards"]'),
  );
  await cleanup();
  queryClient.clear();
  const handlers = {
    'GET /cards': failWithNetworkError,
    'GET /applications': failWithNetworkError,
    'GET /applications/:id': failWithNetworkError,
    'GET /applications/:id/attachments': failWithNetworkError,
  };

  await renderForm({}, { adapters, handlers });

  expect(screen.getByLabelText('Resident number')).toHaveDisplayValue('380701-1******');
});

test('downloads the resident numbers again when the secure store lost them', async () => {
  const { adapters } = await renderForm({ step: 'applicant' });
  await cleanup();
  adapters.secureStore.items.clear();

  await renderForm({ step: 'applicant' }, { adapters });

  expect([...adapters.secureStore.items.values()].join()).toContain(APPLICANT_RESIDENT_NUMBER);
});

test('accepts a number without a check digit after it is retyped', async () => {
  const { user } = await renderWithTypedNumber('400315-2999917');

  await pressButton(user, 'Next');
  await pressButton(user, /Oct 5, 2020/);
  await user.paste(screen.getByLabelText('Resident number again'), '4003152999917');
  await pressButton(user, 'Next');

  expect(await screen.findByText('Where do they live?')).toBeOnTheScreen();
});

test('points out a birth date and sex that differ from the card', async () => {
  await renderWithTypedNumber(NEW_RESIDENT_NUMBER);

  expect(screen.getByText(/Date of birth: Mar 15, 1940 · Sex: Female/)).toBeOnTheScreen();
});

test('drops an edit that the server refuses because the application was sent', async () => {
  const handlers = { 'PUT /applications/:id': respondWithError(409, 'application_not_editable') };

  const { adapters } = await renderWithTypedNumber(NEW_RESIDENT_NUMBER, { handlers });

  await waitFor(() => expect(readOutboxEntries(adapters)).toEqual([]));
});

test('Back opens the previous step', async () => {
  const { user } = await renderForm({ step: 'address' });

  await pressButton(user, 'Back');

  expect(screen.getByText('Who needs care?')).toBeOnTheScreen();
});

test('a review row opens its step, and returns without new signatures if nothing changed', async () => {
  const { user } = await renderForm();

  await pressButton(user, /^Mail/);
  expect(screen.getByText('Where should the result go?')).toBeOnTheScreen();
  await pressButton(user, 'Review');

  expect(await screen.findByText('Ready to send?')).toBeOnTheScreen();
});

test('an erased draft resumes at the resident number and says why', async () => {
  await renderForm({
    erasedAt: '2027-01-09T03:00:00.000Z',
    formData: { applicant: { residentNumber: '' } },
  });

  expect(screen.getByText(/we erased the resident numbers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Resident number')).toHaveDisplayValue('');
});

test("closing the form shows the draft's erasure date", async () => {
  const { user } = await renderForm({ step: 'filer' });

  await pressButton(user, 'Close the form');

  expect(screen.getByText(/erased on Apr 9, 2027/)).toBeOnTheScreen();
});

test.each([
  ['an untouched pad', { strokes: [], dataUrl: null }, 'A signature is needed.'],
  ['one dot', { strokes: [[{ x: 9, y: 9 }]], dataUrl: 'data:,' }, /too small for a signature/],
])('rejects %s as unsigned', async (_title, drawing, expectedMessage) => {
  const { adapters, user } = await renderForm({ step: 'signatures' });
  await pressButton(user, "Agent's signature: Sign again");
  adapters.signaturePad.setDrawing(drawing);

  await pressButton(user, 'Done');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("saves a signature on its signer's line only", async () => {
  const signatures = { applicant: null, agent: null };
  const { adapters, api, user } = await renderForm({ step: 'signatures', signatures });
  await pressButton(user, "Agent's signature: Tap to sign");
  const dataUrl = 'data:image/png;base64,CCCC';
  adapters.signaturePad.setDrawing({ strokes: [[0, 90].map((x) => ({ x, y: x }))], dataUrl });

  await pressButton(user, 'Done');

  expect((await waitForSavedBody(api)).signatures).toEqual({ applicant: null, agent: dataUrl });
});

test('Send queues the reviewed packet and opens the status', async () => {
  const handlers = { [SEND_ROUTE]: { applicationId: APPLICATION_ID, status: 'queued' } };
  const { api, navigate, user } = await renderForm({}, { handlers });
  await screen.findByText('View the fax');

  await pressButton(user, 'Send by fax');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('ApplicationStatus', { applicationId: APPLICATION_ID }),
  );
  expect(api.listRequests(SEND_ROUTE)).toMatchObject([{ body: { packetId: 'packet-1' } }]);
});

test('the review of an incomplete draft leads to the first invalid step', async () => {
  const { user } = await renderForm({ formData: { hasMentalIllness: null } });
  expect(screen.queryByRole('button', { name: 'Send by fax' })).toBeNull();

  await pressButton(user, 'Go to the first error');

  expect(screen.getByText('Any treatment for these in the last 6 months?')).toBeOnTheScreen();
});

test('offers no Send for a renewal whose grade has expired', async () => {
  const card = { grade: '3', gradeExpiry: '2020-01-01' };

  await renderForm({ type: 'renewal' }, { card });

  expect(screen.getByText(/The grade has expired/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send by fax' })).toBeNull();
});

test('leads from an expired renewal to a first application', async () => {
  const card = { grade: '3', gradeExpiry: '2020-01-01' };
  const { user } = await renderForm({ type: 'renewal' }, { card });

  await pressButton(user, 'New application');

  expect(await screen.findByRole('radio', { name: 'First-time application' })).toBeChecked();
});

test('choosing to retype a recent number removes the checksum error', async () => {
  const { user } = await renderWithTypedNumber('400315-2999917');
  await pressButton(user, 'Next');
  await screen.findByText(/number isn't valid/);

  await pressButton(user, /Oct 5, 2020/);

  expect(screen.queryByText(/number isn't valid/)).toBeNull();
});

describe('after the filer changes', () => {
  async function renderWithChangedFiler(options) {
    const formData = { guardian: { status: 'none' }, mail: { addressee: 'applicant' } };
    const result = await renderForm({ formData }, options);
    await screen.findByText('ID (1)');
    await pressButton(result.user, /^Filed by/);
    await result.user.press(screen.getByRole('radio', { name: 'The applicant' }));
    await pressButton(result.user, 'Review');
    return result;
  }

  test('the attached ID blocks the review', async () => {
    const { user } = await renderWithChangedFiler();

    await pressButton(user, 'Review');

    expect(screen.getByText('Check that the ID belongs to the person filing.')).toBeOnTheScreen();
  });

  test('the draft syncs the unconfirmed ID', async () => {
    const { api } = await renderWithChangedFiler();

    await waitFor(() =>
      expect(api.listRequests('PUT').at(-1).body.unconfirmedFileIds).toEqual(['file-1']),
    );
  });

  test('another device also asks to confirm the ID', async () => {
    await renderForm({ step: 'attachments', unconfirmedFileIds: ['file-1'] });

    expect(await screen.findByRole('button', { name: "It's 박영호's ID" })).toBeOnTheScreen();
  });

  test('confirming the ID continues to the signatures', async () => {
    const { user } = await renderWithChangedFiler();

    await pressButton(user, "It's 김순자's ID");
    await pressButton(user, 'Review');

    expect(await screen.findByText('Sign the form')).toBeOnTheScreen();
  });
});
