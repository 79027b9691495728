import {jwtDecode} from 'jwt-decode';

/** Returns the `id` claim of a session token without verifying it, or null if `token` is malformed. */
export function readAccountId(token: string): string | null {
  try {
    return jwtDecode<{id?: string}>(token).id ?? null;
  } catch {
    return null;
  }
}
