/** Ends a command with the error's message, without a stack trace. */
export function exitWithError(error: Error): never {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  console.error(error instanceof AggregateError ? error.errors.join('\n') : error.message);
  process.exit(1);
}
