import type { Request } from 'express';
import { PayloadTooLargeError } from './problem.ts';

export function assertBodyLength(byteLength: number, maxBytes: number): void {
  if (byteLength > maxBytes) throw new PayloadTooLargeError(maxBytes);
}

export function assertDeclaredBodyLength(request: Request, maxBytes: number): void {
  assertBodyLength(Number(request.get('Content-Length') ?? 0), maxBytes);
}
