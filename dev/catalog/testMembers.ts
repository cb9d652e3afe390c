import type { Schemas } from './adminClient';
import { getTimestampDaysAgo } from './relativeDates';

type TestPurchase = Schemas['PurchaseInput'] & { productId: string };

export interface TestMember {
  memberId: string;
  email: string;
  password: string;
  displayName: string;
  clubMember: boolean;
  description: string;
  purchases: TestPurchase[];
  registeredDeviceIds: string[];
}

const TEST_PASSWORD = 'otodana-demo';

function buildRecentPurchase(
  productId: string,
  daysAgo: number,
  purchaseChannel: TestPurchase['purchaseChannel'] = 'smartphone',
): TestPurchase {
  return { productId, purchasedAt: getTimestampDaysAgo(daysAgo), purchaseChannel };
}

function buildFeaturePhonePurchase(productId: string, date: string): TestPurchase {
  return { productId, purchasedAt: `${date}T12:00:00.000Z`, purchaseChannel: 'featurePhone' };
}

const CARRY_OVER_PURCHASES = [
  buildFeaturePhonePurchase('call-me-after-nine', '2007-06-16'),
  buildFeaturePhonePurchase('side-effects', '2007-11-09'),
  buildFeaturePhonePurchase('marmalade-morning', '2008-03-21'),
];

export const MEMBER_WITH_PURCHASES: TestMember = {
  memberId: '4820-1173',
  email: 'haruka@example.com',
  password: TEST_PASSWORD,
  displayName: 'Haruka Mizuno',
  clubMember: true,
  description: 'Purchases of every type; one other phone registered',
  purchases: [
    buildRecentPurchase('room-504', 0),
    buildRecentPurchase('late-checkout', 6, 'pc'),
    buildRecentPurchase('cherry-fm', 15),
    buildRecentPurchase('harbour-lights', 24, 'pc'),
    buildRecentPurchase('low-orbit', 40, 'console'),
    buildRecentPurchase('august-wires', 58),
    buildRecentPurchase('yuzu-season', 75),
    buildRecentPurchase('after-the-last-train', 110, 'pc'),
    buildRecentPurchase('tide-tables', 180),
    buildRecentPurchase('phase-drift', 320),
    ...CARRY_OVER_PURCHASES,
    buildFeaturePhonePurchase('voicemail-waltz', '2007-05-27'),
    // One day before the carry-over period begins.
    buildFeaturePhonePurchase('fine-print', '2005-10-31'),
  ],
  registeredDeviceIds: ['previous-phone'],
};

export const MEMBER_WITHOUT_PURCHASES: TestMember = {
  memberId: '7305-2946',
  email: 'ren@example.com',
  password: TEST_PASSWORD,
  displayName: 'Ren Takeda',
  clubMember: false,
  description: 'No purchases',
  purchases: [],
  registeredDeviceIds: [],
};

export const MEMBER_AT_DEVICE_LIMIT: TestMember = {
  memberId: '1958-6402',
  email: 'mei@example.com',
  password: TEST_PASSWORD,
  displayName: 'Mei Kurosawa',
  clubMember: true,
  description: 'Two other phones registered for carry-over',
  purchases: [buildRecentPurchase('low-orbit', 12), ...CARRY_OVER_PURCHASES],
  registeredDeviceIds: ['previous-phone', 'work-phone'],
};

export const TEST_MEMBERS = [
  MEMBER_WITH_PURCHASES,
  MEMBER_WITHOUT_PURCHASES,
  MEMBER_AT_DEVICE_LIMIT,
];
