import { EventEmitter } from 'node:events';
import { constants } from 'node:os';
import { CommandError } from './CommandError';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_OFFSET = 128;

type CleanupTask = (context: { isInterrupted: boolean }) => Promise<unknown>;

const backgroundFailures = new EventEmitter();
const cleanupTasks: CleanupTask[] = [];

/** Tasks run in reverse order of registration when the command ends, however it ends. */
export function registerCleanup(cleanupTask: CleanupTask): void {
  cleanupTasks.push(cleanupTask);
}

/** The command continues while `task` runs, and fails as soon as it rejects. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => backgroundFailures.emit('failure', error));
}

/** Keeps a command that only serves requests running until it receives a termination signal. */
export function waitForTermination(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs `main` until it settles or a termination signal arrives, then cleans up and exits. */
export async function runCommand(main: () => Promise<unknown>): Promise<never> {
  const exitCode = await Promise.race([
    ...TERMINATION_SIGNALS.map(waitForSignal),
    new Promise<never>((_resolve, reject) => backgroundFailures.once('failure', reject)),
    main().then(() => 0),
  ]).catch(reportFailure);

  const isInterrupted = exitCode === getSignalExitCode('SIGINT');
  while (cleanupTasks.length > 0) {
    await cleanupTasks.pop()?.({ isInterrupted }).catch(reportFailure);
  }
  process.exit(exitCode);
}

function waitForSignal(signal: NodeJS.Signals): Promise<number> {
  return new Promise((resolve) => {
    // The listener stays: the terminal and npm both deliver Ctrl-C, and the second would end cleanup.
    process.on(signal, () => resolve(getSignalExitCode(signal)));
  });
}

function getSignalExitCode(signal: NodeJS.Signals): number {
  return SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal];
}

function reportFailure(error: unknown): number {
  console.error(error instanceof CommandError ? `\n${error.message}\n` : error);
  return 1;
}
