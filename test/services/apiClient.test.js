import { AxiosError, CanceledError } from 'axios';
import { configureApiClient, sendRequest, sendUpload } from '@/services/apiClient';
import { mockApi, respondWithError } from '../support/mockApi';

const onUnauthorized = jest.fn();

beforeEach(() =>
  configureApiClient({ baseUrl: 'http://127.0.0.1', getToken: () => 'token-1', onUnauthorized }),
);
afterEach(() => jest.useRealTimers());

async function startStalledUpload() {
  jest.useFakeTimers();
  const api = mockApi({
    'PUT /files': ({ config }) =>
      new Promise((_resolve, reject) =>
        config.signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  });
  const result = sendUpload({ url: '/files', formData: new FormData() }).catch(
    (error) => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { result, config: api.listRequests('PUT')[0].config };
}

test('sends the Bearer token with a 15 s timeout', async () => {
  const api = mockApi({ 'GET /cards': {} });

  await sendRequest({ url: '/cards' });

  expect(api.listRequests('GET')[0].config).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('maps a network error to offline and stays signed in', async () => {
  mockApi();

  await expect(sendRequest({ url: '/cards' })).rejects.toMatchObject({ code: 'offline' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('maps ECONNABORTED to timeout', async () => {
  mockApi({ 'GET /cards': () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')) });

  await expect(sendRequest({ url: '/cards' })).rejects.toMatchObject({ code: 'timeout' });
});

test('calls onUnauthorized on a 401', async () => {
  mockApi({ 'GET /cards': respondWithError(401, 'unauthorized') });

  await expect(sendRequest({ url: '/cards' })).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('times an upload out after 15 s without progress', async () => {
  const { result } = await startStalledUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('timeout');
});

test('continues an upload past 15 s while it progresses', async () => {
  const { config } = await startStalledUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  config.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_000);

  expect(config.signal.aborted).toBe(false);
});
