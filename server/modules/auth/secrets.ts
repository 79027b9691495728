import {createHash} from 'node:crypto';

/** Returns the SHA-256 hash in hex. It suits random secrets, which cannot be guessed from a dictionary. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
