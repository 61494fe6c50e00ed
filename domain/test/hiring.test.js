import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateScheduledHours,
  formatShortDistrictName,
  getPayError,
  maskLicenceNo,
  parseLicenceNo,
  parsePay,
  parseShiftTime,
  validateJobPost,
} from '../index.js';

function testParser(parse, expectedValuesByText) {
  for (const [text, expected] of Object.entries(expectedValuesByText)) {
    test(`${parse.name} returns ${expected} for "${text}"`, () => {
      assert.equal(parse(text), expected);
    });
  }
}

testParser(parsePay, {
  '13,000': 13_000,
  '13000원': 13_000,
  ' 13,000 원 ': 13_000,
  '￦１３，０００': 13_000,
  '1만 3천 5백원': 13_500,
  '1.15만': 11_500,
  '230만원': 2_300_000,
  '13.000': null,
  '-13000': null,
  '13000~15000': null,
  원: null,
});

testParser(parseShiftTime, {
  9: '09:00',
  930: '09:30',
  130: '01:30',
  '0900': '09:00',
  '9:30': '09:30',
  '14시 30분': '14:30',
  '오후 2시': '14:00',
  '오후 12:30': '12:30',
  '오전 12시': '00:00',
  2400: '00:00',
  '오전 14시': null,
  '25:00': null,
  '9:60': null,
});

testParser(parseLicenceNo, {
  '제 2015-0012345 호': '2015-0012345',
  '２０１５ – 0012345': '2015-0012345',
  1234: null,
  없음: null,
});

testParser(maskLicenceNo, { '2015-0012345': '2015-*******', '전북-12345': '전북-*****' });

test('names the unit when a monthly amount is typed as hourly pay', () => {
  assert.equal(getPayError('230만원', 'hourly'), 'hourly_pay_out_of_range');
});

test('counts the hours of a shift that passes midnight', () => {
  const schedule = { weekdays: ['sat', 'sun'], startTime: '2200', endTime: '0700' };

  assert.equal(calculateScheduledHours(schedule), 18);
});

test('refuses more weekly hours than the schedule holds', () => {
  const post = {
    title: '오전 돌봄',
    serviceType: 'homeVisitCare',
    area: '52111',
    pay: '13,000',
    payUnit: 'hourly',
    weekdays: ['mon'],
    startTime: '9',
    endTime: '12',
    hoursPerWeek: '4시간',
  };

  assert.deepEqual(validateJobPost(post), { hoursPerWeek: 'hours_exceed_schedule' });
});

for (const [province, district, expected] of [
  ['서울특별시', '중구', '서울 중구'],
  ['부산광역시', '중구', '부산 중구'],
  ['전북특별자치도', '전주시 완산구', '전주시 완산구'],
  ['세종특별자치시', '', '세종특별자치시'],
]) {
  test(`formats the district ${expected}`, () => {
    assert.equal(formatShortDistrictName({ province, district }), expected);
  });
}
