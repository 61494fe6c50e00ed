import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { APPLICANT_RESIDENT_NUMBER } from '@/server/dev/fixtures/formData';
import { queryClient } from '@/services/queryClient';
import { APPLICATION_ID } from '../support/applications';
import { failWithNetworkError, respondWithError } from '../support/mockApi';
import { readOutboxEntries } from '../support/outbox';
import {
  NEW_RESIDENT_NUMBER,
  renderForm,
  renderWithTypedNumber,
  waitForSavedBody,
} from './formRendering';

const READ_CACHE_PATH = 'accounts/account-1/readCache.json';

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

test('drops an edit that the server refuses because the application was sent', async () => {
  const handlers = { 'PUT /applications/:id': respondWithError(409, 'application_not_editable') };

  const { adapters } = await renderWithTypedNumber(NEW_RESIDENT_NUMBER, { handlers });

  await waitFor(() => expect(readOutboxEntries(adapters)).toEqual([]));
});
