import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();

async function searchAddresses(query) {
  return (await client.get(`/addresses?query=${encodeURIComponent(query)}`)).json().items;
}

const EXPECTED_ADDRESSES = {
  역삼: '서울특별시 강남구 역삼동',
  '서울 강남구 역삼1동': '서울특별시 강남구 역삼동',
  '강남구 역삼동 735-3, 101동 202호': '서울특별시 강남구 역삼동 735-3, 101동 202호',
  '(06236) 서울시 강남구 테헤란로 152 (역삼동)': '서울특별시 강남구 테헤란로 152 (역삼동)',
  '전라북도 전주시 완산구 효자동2가 1': '전북특별자치도 전주시 완산구 효자동2가 1',
  '광주 북구 용봉동 300': '전남광주통합특별시 북구 용봉동 300',
  '강원도 고성군 간성읍 간성로 39': '강원특별자치도 고성군 간성읍 간성로 39',
  '세종시 조치원읍 새내로 1': '세종특별자치시 조치원읍 새내로 1',
};

for (const [query, expectedAddress] of Object.entries(EXPECTED_ADDRESSES)) {
  test(`resolves "${query}" to one address`, async () => {
    const items = await searchAddresses(query);

    assert.deepEqual(
      items.map(({ address }) => address),
      [expectedAddress],
    );
  });
}

test('returns each district for an ambiguous name', async () => {
  const items = await searchAddresses('고성군');

  assert.deepEqual(
    items.map(({ province }) => province),
    ['경상남도', '강원특별자치도'],
  );
});

test('returns no neighborhood for a road address without one', async () => {
  const [candidate] = await searchAddresses('서울 강남구 테헤란로 152');

  assert.deepEqual([candidate.regionCode, candidate.neighborhood], ['11680', null]);
});

test('completes a road address with each neighborhood of its district', async () => {
  const query = encodeURIComponent('서울 강남구 테헤란로 152');

  const { items } = (await client.get(`/districts/11680/neighborhoods?query=${query}`)).json();

  assert.ok(items.some(({ address }) => address === '서울특별시 강남구 테헤란로 152 (역삼동)'));
});

test('returns nothing for text that names no region', async () => {
  assert.deepEqual(await searchAddresses("'; 100%"), []);
});
