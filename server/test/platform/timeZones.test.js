import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCard } from '../support/cards.js';
import { startTestServer } from '../support/testServer.js';

const client = await (await startTestServer()).createClient();

for (const timeZone of ['America/Los_Angeles', 'Asia/Seoul', 'Pacific/Kiritimati']) {
  test(`a server in ${timeZone} keeps a birth date`, async () => {
    process.env.TZ = timeZone;

    const { id } = await createCard(client, { birthDate: '1944-03-01' });

    assert.equal((await client.get(`/cards/${id}`)).json().birthDate, '1944-03-01');
  });
}
