import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchAddresses, testAddressCases } from '../support/addresses.js';
import { importContent } from '../support/importFiles.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();
await importContent(server.database, {
  kind: 'roads',
  content: `region_code,road_name,neighborhood_names
    11680,나란히로,역삼동|삼성동
    11680,느티나무길,
    48170,초전북로,초전동|하대동
    48170,초전북로62번길,초전동
    48820,햇살로,고성읍
    51820,햇살로,간성읍
    51820,바닷가로,토성면
    11470,목동중앙로,신정동
    11470,중앙로,신월동
    11305,4.19로,수유동`,
});

testAddressCases(client, [
  ['진주시 초전북로 62번길 5', '경상남도 진주시 초전북로 62번길 5 (초전동)'],
  ['초전북로 62번길', '경상남도 진주시 초전북로 62번길 (초전동)'],
  ['진주초전북로62번길5', '경상남도 진주시 초전북로62번길5 (초전동)'],
  ['초전북로 62', '경상남도 진주시 초전북로 62'],
  ['나란히', '서울특별시 강남구 나란히로'],
  ['강원 고성군 햇살', '강원특별자치도 고성군 간성읍 햇살로'],
  ['역삼동나란히로1', '서울특별시 강남구 나란히로1 (역삼동)'],
  ['느티나무길 3', '서울특별시 강남구 느티나무길 3'],
  ['고성군 햇살로 1', '경상남도 고성군 고성읍 햇살로 1', '강원특별자치도 고성군 간성읍 햇살로 1'],
  ['고성군 바닷가로 1', '강원특별자치도 고성군 토성면 바닷가로 1'],
  ['목동중앙로 7', '서울특별시 양천구 목동중앙로 7 (신정동)'],
  ['4·19로 8', '서울특별시 강북구 4·19로 8 (수유동)'],
]);

test('asks for the neighborhood of a road that crosses several', async () => {
  const items = await searchAddresses(client, '나란히로 152');

  assert.deepEqual(
    items.map(({ regionCode, neighborhood }) => [regionCode, neighborhood]),
    [['11680', null]],
  );
});

test('offers only the neighborhoods that the road crosses', async () => {
  const query = encodeURIComponent('서울특별시 강남구 나란히로 152');

  const { items } = (await client.get(`/districts/11680/neighborhoods?query=${query}`)).json();

  assert.deepEqual(
    items.map(({ neighborhood }) => neighborhood),
    ['삼성동', '역삼동'],
  );
});
