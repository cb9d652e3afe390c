import { buildTask, buildTransfer } from '@test/downloads';

import { planTransitions } from './planTransitions';

const CONDITIONS = { now: 1_000, isWaiting: false, allowsMeteredConnection: false, canSave: true };
const buildState = (status) => ({ status, task: buildTask(), startedAt: 0 });

test.each([
  ['queued', {}, 'starting'],
  ['starting', { isWaiting: true }, 'queued'],
  ['running', { isWaiting: true }, 'paused'],
  ['running', { allowsMeteredConnection: true }, 'queued'],
  ['paused', {}, 'running'],
  ['paused', { allowsMeteredConnection: true }, 'queued'],
  ['received', { isWaiting: true }, 'saving'],
])('moves a %s transfer under %j to %s', (status, conditions, expectedStatus) => {
  const transfers = [buildTransfer({ state: buildState(status) })];

  expect(planTransitions(transfers, { ...CONDITIONS, ...conditions })).toMatchObject([
    { state: { status: expectedStatus } },
  ]);
});

test.each([
  ['queued', { isWaiting: true }],
  ['starting', {}],
  ['running', {}],
  ['paused', { isWaiting: true }],
  ['received', { canSave: false }],
  ['saving', { isWaiting: true }],
  ['failed', {}],
])('leaves a %s transfer unchanged under %j', (status, conditions) => {
  const transfers = [buildTransfer({ state: buildState(status) })];

  expect(planTransitions(transfers, { ...CONDITIONS, ...conditions })).toEqual([]);
});

test('skips a transfer in backoff', () => {
  const transfers = [
    buildTransfer({ trackId: 'waiting', nextAttemptAt: 1_001 }),
    buildTransfer({ trackId: 'due' }),
  ];

  expect(planTransitions(transfers, CONDITIONS)).toMatchObject([{ trackId: 'due' }]);
});

test('ends a backoff that a change of the clock has prolonged', () => {
  const transfers = [buildTransfer({ nextAttemptAt: 86_400_000 })];

  expect(planTransitions(transfers, CONDITIONS)).toMatchObject([{ state: { status: 'starting' } }]);
});

test('runs only two transfers of the backlog beside a requested one', () => {
  const backlog = ['first', 'second', 'third'].map((trackId) =>
    buildTransfer({ trackId, priority: 'backlog', state: buildState('running') }),
  );

  expect(
    planTransitions([...backlog, buildTransfer({ trackId: 'tapped' })], CONDITIONS),
  ).toMatchObject([
    { trackId: 'third', state: { status: 'paused' } },
    { trackId: 'tapped', state: { status: 'starting' } },
  ]);
});
