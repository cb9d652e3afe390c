/** A failure that the developer can act on. Its message is printed without a stack trace. */
export class CommandError extends Error {
  constructor(...messageLines: string[]) {
    super(messageLines.join('\n'));
    this.name = 'CommandError';
  }
}
