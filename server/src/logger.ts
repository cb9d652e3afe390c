import type { Request, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// Each serializer is an allowlist: headers, query strings and a MySQL error's `sql` hold secrets.
const serializers = {
  req: (request: Request) => ({ method: request.method, path: request.path, ip: request.ip }),
  res: (response: Response) => ({ statusCode: response.statusCode }),
  err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
};

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers }, destination);
}

export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
