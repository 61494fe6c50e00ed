import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateDistanceMeters, formatAddress } from '../index.js';

const LOCAL_ADDRESS_CASES = [
  ['역삼동', '737', '역삼동 737'],
  ['역삼동', '역삼동 737', '역삼동 737'],
  ['역삼동', '737 역삼동 빌라', '역삼동 737 역삼동 빌라'],
  ['역삼동', '테헤란로 152', '테헤란로 152 (역삼동)'],
  ['역삼동', '테헤란로 152 (역삼동, 햇살빌딩)', '테헤란로 152 (역삼동, 햇살빌딩)'],
  ['다동', '을지로 5 다동 101호', '을지로 5 다동 101호 (다동)'],
  ['간성읍', '간성로 39', '간성읍 간성로 39'],
  [null, '간성로 39', '간성로 39'],
];

for (const [neighborhood, streetLine, expectedAddress] of LOCAL_ADDRESS_CASES) {
  test(`formatAddress joins ${neighborhood} and "${streetLine}"`, () => {
    assert.equal(formatAddress({ neighborhood, streetLine }), expectedAddress);
  });
}

test('estimateDistanceMeters shortens a degree of longitude with the latitude', () => {
  const distanceMeters = estimateDistanceMeters({ lat: 60, lng: 127 }, { lat: 60, lng: 127.02 });

  assert.equal(Math.round(distanceMeters), 1112);
});
