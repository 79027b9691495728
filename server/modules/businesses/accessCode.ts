import {randomInt} from 'node:crypto';

import {hashSecret} from '../auth/secrets';

/** Crockford's Base32, which omits the letters that look like digits. 16 symbols hold 80 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({length: GROUP_LENGTH}, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a code such as `7KQ2-M9XD-40TB-HZ5R`. */
export function generateAccessCode(): string {
  return Array.from({length: GROUP_COUNT}, generateGroup).join('-');
}

/** Ignores letter case, spaces and dashes, and reads O as 0, and I and L as 1. */
export function hashAccessCode(accessCode: string): string {
  return hashSecret(
    accessCode
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}
