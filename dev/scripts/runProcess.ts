import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from './CommandError';
import { ROOT_DIRECTORY } from './paths';
import { registerCleanup } from './runCommand';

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
export async function runProcess(options: ProcessOptions): Promise<void> {
  const childProcess = spawn(options.executable ?? process.execPath, options.args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.env },
    stdio: [options.stdin ?? 'ignore', 'inherit', 'inherit'],
  });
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
    throw new CommandError(`${options.name} failed with ${reason}. Its output is above.`);
  }
}
