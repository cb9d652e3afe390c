import { MessageChannel } from 'node:worker_threads';

const closedPort = new MessageChannel().port1;
closedPort.close();

/**
 * Frees the memory of `buffer` without a garbage collection, and leaves every view of it empty.
 * A transfer to a closed port does what `buffer.transfer(0)` does, which Node.js 20 lacks.
 */
export function freeBuffer(buffer: ArrayBuffer): void {
  closedPort.postMessage(undefined, [buffer]);
}
