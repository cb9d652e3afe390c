import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from './CommandError';
import { ROOT_DIRECTORY } from './paths';
import { registerCleanup, runInBackground } from './runCommand';

const INTERRUPT_TIMEOUT_MS = 10_000;

export interface ProcessOptions {
  name: string;
  /** Defaults to the Node.js that runs this script. */
  executable?: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  stdin?: 'ignore' | 'inherit';
}

/** Rejects unless the process exits with code 0. It is terminated if the command ends first. */
export function runProcess(options: ProcessOptions): Promise<void> {
  return superviseProcess(options.name, spawnProcess(options));
}

/** Returns the process id. The command continues, and fails as soon as the process does. */
export function startBackgroundProcess(options: ProcessOptions): number {
  const childProcess = spawnProcess(options);
  runInBackground(superviseProcess(options.name, childProcess));
  if (childProcess.pid === undefined) throw new CommandError(`${options.name} failed to start.`);
  return childProcess.pid;
}

function spawnProcess(options: ProcessOptions): ChildProcess {
  return spawn(options.executable ?? process.execPath, options.args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.env },
    stdio: [options.stdin ?? 'ignore', 'inherit', 'inherit'],
  });
}

async function superviseProcess(name: string, childProcess: ChildProcess): Promise<void> {
  const exitEvent = once(childProcess, 'exit');
  registerCleanup(async ({ isInterrupted }) => {
    // Ctrl-C has reached the child too, and a second signal would abort its own cleanup.
    if (isInterrupted) {
      await Promise.race([exitEvent, sleep(INTERRUPT_TIMEOUT_MS)]);
    }
    childProcess.kill('SIGINT');
    await exitEvent;
  });

  await exitEvent;
  const { exitCode, signalCode } = childProcess;
  if (exitCode !== 0) {
    const reason = signalCode ?? `exit code ${exitCode}`;
    throw new CommandError(`${name} failed with ${reason}. Its output is above.`);
  }
}
