import type { BrowserContext } from '@playwright/test';

const ALWAYS_EXPECTED_MESSAGES = [
  // The browser's line for a request that the test aborted.
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED) /,
  // In the API, this response means that the track has no lyrics.
  /^Failed to load resource: .* status of 404 .*\/lyrics\/[\w-]+$/,
];

/** Collects the console errors, warnings and uncaught exceptions of every page of a test. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly expectedPatterns = [...ALWAYS_EXPECTED_MESSAGES];

  constructor(context: BrowserContext) {
    context.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        this.messages.push(`${message.text()} at ${message.location().url}`);
      }
    });
    context.on('weberror', (webError) => {
      const error = webError.error();
      this.messages.push(`Uncaught ${error.stack || error.message}`);
    });
  }

  allowMessage(pattern: RegExp) {
    this.expectedPatterns.push(pattern);
  }

  /** Accepts the browser's own line for a response with `httpStatus` that the test provokes. */
  allowHttpError(httpStatus: number) {
    this.allowMessage(new RegExp(`^Failed to load resource: .* status of ${httpStatus} `));
  }

  getUnexpectedMessages() {
    return this.messages.filter(
      (message) => !this.expectedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
