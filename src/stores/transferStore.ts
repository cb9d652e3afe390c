import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { getSchedulableTransfers } from '@/core/downloads/getSchedulableTransfers';
import {
  getTask,
  isPending,
  transferSchema,
  type ProgressByTaskId,
  type TaskProgress,
  type Transfer,
  type TransferRequest,
} from '@/core/downloads/transfer';
import { enqueueTransfer } from '@/core/downloads/transitions';

import type { PersistedRecords } from './persistence/createPersistence';

type TransfersByProductId = ReadonlyMap<string, Transfer[]>;
type TransferKey = Pick<Transfer, 'productId' | 'trackId'>;

interface TransferState {
  /** The saved transfers are loaded and matched with the operating system's tasks. */
  isRestored: boolean;
  /** In queue order. No list is empty, and an unchanged list keeps its identity. */
  transfersByProductId: TransfersByProductId;
  progressByTaskId: ProgressByTaskId;
  enqueueTransfers(requests: readonly TransferRequest[]): void;
  /** Adds each transfer, or replaces the one of the same track. */
  putTransfers(transfers: readonly Transfer[]): void;
  removeTransfers(keys: readonly TransferKey[]): void;
  setProgress(taskId: string, progress: TaskProgress | undefined): void;
}

function putTransfer(transfers: Transfer[], transfer: Transfer): Transfer[] {
  const existing = transfers.find(({ trackId }) => trackId === transfer.trackId);
  if (!existing) return [...transfers, transfer];
  return transfers.map((candidate) => (candidate === existing ? transfer : candidate));
}

function removeTransfer(transfers: Transfer[], key: TransferKey): Transfer[] {
  return transfers.filter(({ trackId }) => trackId !== key.trackId);
}

export function createTransferStore() {
  return createStore<TransferState>((set, get) => {
    function updateLists<Key extends TransferKey>(
      keys: readonly Key[],
      updateList: (transfers: Transfer[], key: Key) => Transfer[],
    ): void {
      if (keys.length === 0) return;
      const transfersByProductId = new Map(get().transfersByProductId);
      for (const key of keys) {
        const transfers = updateList(transfersByProductId.get(key.productId) ?? [], key);
        if (transfers.length > 0) transfersByProductId.set(key.productId, transfers);
        else transfersByProductId.delete(key.productId);
      }
      set({ transfersByProductId });
    }

    return {
      isRestored: false,
      transfersByProductId: new Map(),
      progressByTaskId: new Map(),
      putTransfers: (transfers) => updateLists(transfers, putTransfer),
      removeTransfers: (keys) => updateLists(keys, removeTransfer),

      enqueueTransfers(requests) {
        const state = get();
        const nextPosition = selectTransfers(state).reduce(
          (position, transfer) => Math.max(position, transfer.queuePosition + 1),
          0,
        );
        const existingTransfers = requests.flatMap(
          (request) => selectTransfer(state, request) ?? [],
        );
        // The removal moves a failed product to the end of the queue.
        state.removeTransfers(existingTransfers.filter((transfer) => !isPending(transfer)));
        state.putTransfers(
          requests.map((request, index) =>
            enqueueTransfer(selectTransfer(state, request), request, nextPosition + index),
          ),
        );
      },

      setProgress(taskId, progress) {
        const progressByTaskId = new Map(get().progressByTaskId);
        if (progress) progressByTaskId.set(taskId, progress);
        else progressByTaskId.delete(taskId);
        set({ progressByTaskId });
      },
    };
  });
}

const flattenTransfers = memoizeByReference((lists: TransfersByProductId) =>
  [...lists.values()].flat(),
);

const flattenSchedulableTransfers = memoizeByReference((lists: TransfersByProductId) =>
  getSchedulableTransfers(lists.values()),
);

const indexByTaskId = memoizeByReference((transfers: readonly Transfer[]) => {
  const transfersByTaskId = new Map<string, Transfer>();
  for (const transfer of transfers) {
    const task = getTask(transfer);
    if (task) transfersByTaskId.set(task.id, transfer);
  }
  return transfersByTaskId;
});

export function selectTransfers(state: TransferState): readonly Transfer[] {
  return flattenTransfers(state.transfersByProductId);
}

/** Includes every transfer that has a task, is in backoff or can start next. */
export function selectSchedulableTransfers(state: TransferState): readonly Transfer[] {
  return flattenSchedulableTransfers(state.transfersByProductId);
}

export function selectTransfersByTaskId(state: TransferState): ReadonlyMap<string, Transfer> {
  return indexByTaskId(selectSchedulableTransfers(state));
}

export function selectTransfer(state: TransferState, key: TransferKey): Transfer | undefined {
  return state.transfersByProductId
    .get(key.productId)
    ?.find(({ trackId }) => trackId === key.trackId);
}

/** True from a failed decryption of the track's file until it is replaced or found intact. */
export function selectNeedsReplacement(state: TransferState, key: TransferKey): boolean {
  return selectTransfer(state, key)?.isReplacement === true;
}

/** Counts the products that are queued or downloading. */
export function selectPendingProductCount({ transfersByProductId }: TransferState): number {
  return [...transfersByProductId.values()].filter((transfers) => transfers.some(isPending)).length;
}

function getQueuePosition([, transfers]: [string, Transfer[]]): number {
  return transfers[0]?.queuePosition ?? 0;
}

export function definePersistedTransfers(
  memberId: string,
): PersistedRecords<TransferState, Transfer[]> {
  return {
    keyPrefix: `members/${memberId}/transfers/`,
    version: 1,
    schema: z.array(transferSchema),
    selectRecords: (state) => state.transfersByProductId,
    restoreRecords: (records) => ({
      transfersByProductId: new Map(
        [...records].sort((first, second) => getQueuePosition(first) - getQueuePosition(second)),
      ),
    }),
  };
}
