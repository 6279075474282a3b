import { hash, randomBytes, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '@quorate/core';

/** 256 random bits, safe in a header and in an address. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function newCode(): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, letter).join('');
}
