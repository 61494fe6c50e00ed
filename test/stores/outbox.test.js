import { configureApiClient } from '@/services/apiClient';
import { createAccountData } from '@/stores/accountData';
import { outboxStore } from '@/stores/outboxStore';
import { createOutboxFlusher } from '@/stores/outboxSync';
import { createMockAdapters } from '../support/adapters';
import { mockApi, respondWithError } from '../support/mockApi';

const cardWrite = { resource: 'cards', id: 'a', method: 'PUT', body: { name: 'first' } };
const resultWrite = { resource: 'test-results', id: 'b', method: 'PUT', body: { cardId: 'a' } };

function createOutbox(handlers, writes) {
  configureApiClient({
    baseUrl: 'http://127.0.0.1',
    getToken: () => 'token-1',
    onUnauthorized() {},
  });
  const adapters = createMockAdapters();
  const { getStore, secureStore } = createAccountData(adapters, 'account-1');
  const store = getStore(outboxStore);
  writes.forEach(store.getState().enqueueEntry);
  return {
    adapters,
    api: mockApi(handlers),
    store,
    secureStore,
    flushOutbox: createOutboxFlusher(store, secureStore),
  };
}

test('sends each entry once, in order, when flushes overlap', async () => {
  const { api, flushOutbox } = createOutbox({ 'PUT /cards/a': {}, 'PUT /test-results/b': {} }, [
    cardWrite,
    resultWrite,
  ]);

  await Promise.all([flushOutbox(), flushOutbox()]);

  expect(api.listRequests('PUT').map(({ route }) => route)).toEqual([
    'PUT /cards/a',
    'PUT /test-results/b',
  ]);
});

test('sends an edit that was made while the previous revision was in flight', async () => {
  const { api, store, flushOutbox } = createOutbox({}, [cardWrite]);
  api.handlers['PUT /cards/a'] = jest
    .fn()
    .mockImplementationOnce(() =>
      store.getState().enqueueEntry({ ...cardWrite, body: { name: 'second' } }),
    );

  await flushOutbox();

  expect(api.listRequests('PUT').map(({ body }) => body.name)).toEqual(['first', 'second']);
});

test.each([401, 429, 503])('keeps an entry pending after a %i', async (status) => {
  const { store, flushOutbox } = createOutbox({ 'PUT /cards/a': respondWithError(status, 'any') }, [
    cardWrite,
  ]);

  await expect(flushOutbox()).rejects.toMatchObject({ status });

  expect(store.getState().entries).toMatchObject([{ id: 'a', rejection: null }]);
});

test('sends neither a rejected card again nor the records that depend on it', async () => {
  const { api, flushOutbox } = createOutbox(
    { 'PUT /cards/a': respondWithError(400, 'validation_failed') },
    [cardWrite, resultWrite],
  );

  await flushOutbox();
  await flushOutbox();

  expect(api.listRequests('PUT')).toHaveLength(1);
});

test('acknowledges the deletion of a record that the server never had', async () => {
  const { store, flushOutbox } = createOutbox(
    { 'DELETE /cards/a': respondWithError(404, 'not_found') },
    [{ resource: 'cards', id: 'a', method: 'DELETE' }],
  );

  await flushOutbox();

  expect(store.getState().entries).toEqual([]);
});

test('merges the secure item into the request body', async () => {
  const write = { ...cardWrite, body: { person: { name: 'first' } }, secureKey: 'secret' };
  const { api, secureStore, flushOutbox } = createOutbox({ 'PUT /cards/a': {} }, [write]);
  await secureStore.setItem('secret', JSON.stringify({ person: { number: '1' } }));

  await flushOutbox();

  expect(api.listRequests('PUT')[0].body).toEqual({ person: { name: 'first', number: '1' } });
});

test('restores the entries for the same account only', () => {
  const { adapters } = createOutbox({}, [cardWrite]);

  const countEntries = (accountId) =>
    createAccountData(adapters, accountId).getStore(outboxStore).getState().entries.length;

  expect([countEntries('account-1'), countEntries('account-2')]).toEqual([1, 0]);
});
