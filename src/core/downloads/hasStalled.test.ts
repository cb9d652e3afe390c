import { buildTask, buildTransfer } from '@test/downloads';

import { hasStalled } from './hasStalled';

test.each([
  ['data arrived 19 s ago', { dataAt: 81_000 }, false],
  ['data arrived 20 s ago', { dataAt: 80_000 }, true],
  ['the app returned to the foreground 19 s ago', { dataAt: 1_000, foregroundedAt: 81_000 }, false],
  ['no task has had an event for 60 s', { lastEventAt: 40_000 }, true],
  ['the task has no data while another runs', { lastEventAt: 99_000 }, false],
  [
    'the task was resumed and is held while another runs',
    { dataAt: 1_000, startedAt: 2_000, lastEventAt: 99_000 },
    false,
  ],
])(
  'when %s (%j), returns %s',
  (_title, { dataAt, startedAt = 0, lastEventAt = 0, foregroundedAt = 0 }, expected) => {
    const task = buildTask();
    const transfer = buildTransfer({ state: { status: 'running', task, startedAt } });
    const progressByTaskId = new Map(
      dataAt && [[task.id, { receivedBytes: 1, updatedAt: dataAt }]],
    );

    expect(hasStalled(transfer, { progressByTaskId, lastEventAt, foregroundedAt }, 100_000)).toBe(
      expected,
    );
  },
);
