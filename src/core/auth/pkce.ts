import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

/** The S256 transformation of RFC 7636. */
export function deriveCodeChallenge(codeVerifier: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
}
