import fc from 'fast-check';

import { getSchedulableTransfers } from './getSchedulableTransfers';
import { MAX_ACTIVE_TRANSFERS, planTransitions } from './planTransitions';
import { enqueueTransfer, failTransfer, retryTransfer, runTransfer } from './transitions';

const NOW = 1_000;
const TASK = { id: 'task-1', allowsMeteredConnection: true };

function buildBacklogTransfer(trackId) {
  return enqueueTransfer(undefined, { trackId, quality: 'k320', priority: 'backlog' }, 0);
}

const unstartedTransfers = fc.uuid().map(buildBacklogTransfer);
const anyTransfers = fc.oneof(
  { arbitrary: unstartedTransfers, weight: 20 },
  unstartedTransfers.map((transfer) => ({ ...transfer, priority: 'requested' })),
  unstartedTransfers.map((transfer) => runTransfer(transfer, TASK, NOW)),
  unstartedTransfers.map((transfer) => retryTransfer(transfer, NOW)),
  unstartedTransfers.map((transfer) => failTransfer(transfer, 'error')),
);

test('omits the products that wait behind MAX_ACTIVE_TRANSFERS unstarted transfers', () => {
  const lists = Array.from({ length: 100 }, (_, index) => [buildBacklogTransfer(`track-${index}`)]);

  expect(getSchedulableTransfers(lists)).toEqual(lists.flat().slice(0, MAX_ACTIVE_TRANSFERS));
});

test('leads to the same transitions as the whole queue', () => {
  const productLists = fc.array(anyTransfers, { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(fc.array(productLists, { minLength: 30 }), fc.boolean(), (lists, isWaiting) => {
      const conditions = { now: NOW, isWaiting, allowsMeteredConnection: true, canSave: true };

      expect(planTransitions(getSchedulableTransfers(lists), conditions)).toEqual(
        planTransitions(lists.flat(), conditions),
      );
    }),
    { seed: 1 },
  );
});
