import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker has its own connection pools, and MySQL accepts 151 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    slowTestThreshold: 5_000,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
