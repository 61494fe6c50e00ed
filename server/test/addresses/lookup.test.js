import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAddress, MAX_ADDRESS_LENGTH } from '@naranhi/domain';
import fc from 'fast-check';
import { districts } from '../../src/modules/addresses/regions.js';
import * as service from '../../src/modules/addresses/service.js';
import { searchAddresses, testAddressCases } from '../support/addresses.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();

const GANGNAM = '서울특별시 강남구';
const WANSAN = '전북특별자치도 전주시 완산구';

testAddressCases(client, [
  ['역삼', `${GANGNAM} 역삼동`],
  ['역삼ㄷ', `${GANGNAM} 역삼동`],
  ['인천 미추', '인천광역시 미추홀구'],
  ['서초', '서울특별시 서초구', '서울특별시 서초구 서초동'],
  ['경기 분당 정자동', '경기도 성남시 분당구 정자동'],
  ['일산 백석동', '경기도 고양시 일산동구 백석동'],
  ['고성군', '경상남도 고성군', '강원특별자치도 고성군'],
  ['세종시 조치원읍 새내로 1', '세종특별자치시 조치원읍 새내로 1'],

  ['전라북도 전주시 완산구 효자동2가 1', `${WANSAN} 효자동2가 1`],
  ['광주 북구 용봉동 300', '전남광주통합특별시 북구 용봉동 300'],
  ['인천 중구 운서동 2850', '인천광역시 영종구 운서동 2850'],
  ['인천 서구', '인천광역시 서해구', '인천광역시 검단구'],
  ['청원군 오창읍', '충청북도 청주시 청원구 오창읍'],
  ['진천군 덕산면', '충청북도 진천군 덕산읍'],

  ['서울강남역삼동735-3', `${GANGNAM} 역삼동 735-3`],
  ['강남구테헤란로152(역삼동)', `${GANGNAM} 테헤란로152(역삼동)`],
  ['강원도고성군간성읍간성로39', '강원특별자치도 고성군 간성읍 간성로39'],
  ['강남구\u3000역삼동 ７３５－３', `${GANGNAM} 역삼동 735-3`],
  ['강남구 역삼동 735-3, 101동 202호', `${GANGNAM} 역삼동 735-3, 101동 202호`],
  ['대한민국 서울 강남구\n역삼동 테헤란로 152', `${GANGNAM} 테헤란로 152 (역삼동)`],
  ['(06236) 서울시 강남구 테헤란로 152 (역삼동)', `${GANGNAM} 테헤란로 152 (역삼동)`],
  ['주소: 강남구 역삼동 737 06236', `${GANGNAM} 역삼동 737`],
  ['강남구 역삼동 737 (우)06236', `${GANGNAM} 역삼동 737`],
  ['강남구 역삼동 135-180', `${GANGNAM} 역삼동 135-180`],

  ['서울 강남구 역삼1동', `${GANGNAM} 역삼동`],
  ['서대문구 홍제제1동', '서울특별시 서대문구 홍제동'],
  ['중계본동', '서울특별시 노원구 중계동'],
  ['산본1동', '경기도 군포시 산본동'],
  ['성수1가2동', '서울특별시 성동구 성수동1가'],
  ['청운효자동', '서울특별시 종로구 청운동', '서울특별시 종로구 효자동'],
  ['전주 효자1동', `${WANSAN} 효자동1가`, `${WANSAN} 효자동2가`, `${WANSAN} 효자동3가`],
  ['효자동 1가 12', `${WANSAN} 효자동1가 12`],

  ['강남대로 396'],
  ['다동 101호'],
  ["'; 100%"],
  [''],
]);

for (const query of [
  '서울 강남구 테헤란로 152',
  '서울 중구 을지로 5 다동 101호',
  '서울 중구 을지로 5, 다동',
  '서울 중구 을지로 5 (다동 101호)',
  '성동구 왕십리로 5 가동',
  '양천구 오목로 300 목동 하이페리온',
  '강남구 삼성동아아파트',
  '양천구 목동동로 100',
  '종로구 인사동5길 12',
]) {
  test(`asks for the neighborhood of "${query}"`, async () => {
    const items = await searchAddresses(client, query);

    assert.deepEqual(
      items.map(({ neighborhood }) => neighborhood),
      [null],
    );
  });
}

test('includes numbered neighborhoods for a plain name', async () => {
  const items = await searchAddresses(client, '효자동');

  const addresses = items.map(({ address }) => address);
  assert.ok(
    addresses.includes('서울특별시 종로구 효자동') && addresses.includes(`${WANSAN} 효자동1가`),
  );
});

test('completes a road address with each neighborhood of its district', async () => {
  const query = encodeURIComponent('서울 강남구 테헤란로 152');

  const { items } = (await client.get(`/districts/11680/neighborhoods?query=${query}`)).json();

  assert.ok(items.some(({ address }) => address === `${GANGNAM} 테헤란로 152 (역삼동)`));
});

test('refuses a query whose complete address would be too long for a card', async () => {
  const query = encodeURIComponent('역삼동 1 '.padEnd(MAX_ADDRESS_LENGTH, '호'));

  const response = await client.get(`/addresses?query=${query}`);

  assert.deepEqual(response.json().fieldErrors, { query: 'too_long' });
});

test('locates the lot address of every bundled neighborhood', async () => {
  for (const { regionCode, province, name: district, neighborhoods } of districts) {
    for (const { name } of neighborhoods) {
      const address = formatAddress({ province, district, neighborhood: name, streetLine: '12-3' });

      const location = await service.locateAddress(server, { address, regionCode });

      assert.equal(location.neighborhood, name, address);
    }
  }
});

test('locates every candidate of an arbitrary sequence of address words', async () => {
  const words =
    `서울 광주 세종 제주시 중구 종로 고성 동 구 로 다동 역삼1동 효자동 남면 세종로 중앙로 1가
    12 3-4 101호 06236 ( ) , 대한민국`.split(/\s+/);
  const queries = fc.array(fc.constantFrom(...words, ...words.map((word) => `${word} `)), {
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(queries, async (parts) => {
      for (const candidate of (
        await service.searchAddresses(server.database, parts.join(''))
      ).slice(0, 5)) {
        assert.equal(
          (await service.locateAddress(server, candidate)).regionCode,
          candidate.regionCode,
        );
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
