import { z } from 'zod';

import { mediaFormatSchema } from './downloadedFile';

/** One attempt of the operating system's downloader. Its `id` is never reused. */
const taskSchema = z.object({
  id: z.string(),
  bytes: z.number(),
  format: mediaFormatSchema,
  productType: z.string(),
  grantedAt: z.number(),
  allowsMeteredConnection: z.boolean(),
  /** The offset at which the task last used up its transfer's retries. */
  failedAtBytes: z.number().optional(),
});

const failureReasonSchema = z.enum([
  'error',
  'storageFull',
  'ineligible',
  'notRegistered',
  'corrupt',
]);

/**
 * queued → starting → running ⇄ paused → received → saving → (removed)
 *
 * `starting` awaits the file URL, and `saving` the move into the product's directory.
 * `failed` holds a paused task when Retry can resume it.
 */
const stateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['queued', 'starting']) }),
  z.object({ status: z.literal('running'), task: taskSchema, startedAt: z.number() }),
  z.object({ status: z.enum(['paused', 'received', 'saving']), task: taskSchema }),
  z.object({
    status: z.literal('failed'),
    reason: failureReasonSchema,
    task: taskSchema.optional(),
  }),
]);

export const transferSchema = z.object({
  trackId: z.string(),
  productId: z.string(),
  quality: z.enum(['hiRes', 'k320']),
  /** `backlog` comes from "Download all" and yields to `requested`. */
  priority: z.enum(['requested', 'backlog']),
  /** The track has a file that failed to decrypt, and that stays until the new one is complete. */
  isReplacement: z.boolean().optional(),
  queuePosition: z.number(),
  failureCount: z.number(),
  nextAttemptAt: z.number(),
  /** The highest offset at which any of the transfer's tasks has stalled. */
  stalledAtBytes: z.number().optional(),
  state: stateSchema,
});

export type TransferTask = z.infer<typeof taskSchema>;
export type FailureReason = z.infer<typeof failureReasonSchema>;
/** The unfinished download of one track. */
export type Transfer = z.infer<typeof transferSchema>;
export type TransferRequest = Pick<
  Transfer,
  'trackId' | 'productId' | 'quality' | 'priority' | 'isReplacement'
>;

export interface TaskProgress {
  receivedBytes: number;
  updatedAt: number;
}

export type ProgressByTaskId = ReadonlyMap<string, TaskProgress>;

export function getTask({ state }: Transfer): TransferTask | undefined {
  return 'task' in state ? state.task : undefined;
}

export function isPending({ state }: Transfer): boolean {
  return state.status !== 'failed';
}

export function getReceivedBytes({ state }: Transfer, progressByTaskId: ProgressByTaskId): number {
  if (!('task' in state) || !state.task) return 0;
  if (state.status === 'received' || state.status === 'saving') return state.task.bytes;
  return progressByTaskId.get(state.task.id)?.receivedBytes ?? 0;
}
