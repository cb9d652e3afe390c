import { describe, expect, test } from 'vitest';
import {
  getDeliveredQuality,
  getDeliveredType,
  getDownloadEligibility,
} from '../src/purchases/eligibility.ts';

const purchasedAt = new Date('2007-06-01T00:00:00Z');

describe.each`
  type                      | currentStore     | featurePhoneStore
  ${'single'}               | ${'multiDevice'} | ${'carryOver'}
  ${'hiResSingle'}          | ${'multiDevice'} | ${'none'}
  ${'album'}                | ${'multiDevice'} | ${'none'}
  ${'hiResAlbum'}           | ${'multiDevice'} | ${'none'}
  ${'fullRingtoneSong'}     | ${'multiDevice'} | ${'carryOver'}
  ${'fullPlusRingtoneSong'} | ${'multiDevice'} | ${'carryOver'}
  ${'videoClip'}            | ${'multiDevice'} | ${'none'}
  ${'shortRingtoneSong'}    | ${'none'}        | ${'none'}
`('$type', ({ type, currentStore, featurePhoneStore }) => {
  test.each`
    purchaseChannel   | multiDeviceEligible | carryOverEligible | expected
    ${'smartphone'}   | ${true}             | ${true}           | ${currentStore}
    ${'smartphone'}   | ${true}             | ${false}          | ${currentStore}
    ${'smartphone'}   | ${false}            | ${true}           | ${'none'}
    ${'smartphone'}   | ${false}            | ${false}          | ${'none'}
    ${'pc'}           | ${true}             | ${false}          | ${currentStore}
    ${'pc'}           | ${false}            | ${true}           | ${'none'}
    ${'console'}      | ${true}             | ${false}          | ${currentStore}
    ${'console'}      | ${false}            | ${true}           | ${'none'}
    ${'featurePhone'} | ${true}             | ${true}           | ${featurePhoneStore}
    ${'featurePhone'} | ${false}            | ${true}           | ${featurePhoneStore}
    ${'featurePhone'} | ${true}             | ${false}          | ${'none'}
    ${'featurePhone'} | ${false}            | ${false}          | ${'none'}
  `(
    'is $expected on $purchaseChannel with multiDeviceEligible $multiDeviceEligible and carryOverEligible $carryOverEligible',
    ({ expected, ...purchase }) => {
      expect(getDownloadEligibility({ type, purchasedAt, ...purchase })).toBe(expected);
    },
  );
});

test.each([
  ['featurePhone', '2005-10-31T23:59:59.999Z', 'none'],
  ['featurePhone', '2005-11-01T00:00:00.000Z', 'carryOver'],
  ['pc', '2005-10-31T23:59:59.999Z', 'multiDevice'],
] as const)('a single bought on %s at %s is %s', (purchaseChannel, time, expected) => {
  const eligibility = getDownloadEligibility({
    type: 'single',
    purchaseChannel,
    purchasedAt: new Date(time),
    multiDeviceEligible: true,
    carryOverEligible: true,
  });

  expect(eligibility).toBe(expected);
});

test.each([
  ['hiResSingle', 'hiRes', 'hiRes'],
  ['hiResSingle', 'k320', 'k320'],
  ['hiResAlbum', 'hiRes', 'hiRes'],
  ['hiResAlbum', 'k320', 'k320'],
  ['single', 'hiRes', 'k320'],
  ['album', 'hiRes', 'k320'],
  ['fullRingtoneSong', 'hiRes', 'k320'],
  ['fullPlusRingtoneSong', 'hiRes', 'k320'],
  ['videoClip', 'hiRes', 'video'],
  ['videoClip', 'k320', 'video'],
] as const)('a %s requested as %s is delivered as %s', (type, requestedQuality, expected) => {
  expect(getDeliveredQuality(type, requestedQuality)).toBe(expected);
});

test.each([
  ['fullRingtoneSong', 'carryOver', 'single'],
  ['fullRingtoneSong', 'multiDevice', 'fullRingtoneSong'],
  ['fullPlusRingtoneSong', 'carryOver', 'fullPlusRingtoneSong'],
] as const)('a %s with eligibility %s is delivered with type %s', (type, eligibility, expected) => {
  expect(getDeliveredType(type, eligibility)).toBe(expected);
});
