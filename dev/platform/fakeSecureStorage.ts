import type {SecretName, SecureStorage} from '../../app/platform/storage';

/** Secrets by name. A `Map` qualifies, and so does an object that persists them. */
export interface Secrets {
  get(name: SecretName): string | undefined;
  set(name: SecretName, value: string): unknown;
  delete(name: SecretName): unknown;
}

export interface FakeSecureStorage extends SecureStorage {
  secrets: Secrets;
  /** While locked, each operation rejects, as before a phone's first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStorage(
  secrets: Secrets = new Map<SecretName, string>(),
): FakeSecureStorage {
  let isLocked = false;

  function requireUnlocked(): Promise<void> {
    return isLocked
      ? Promise.reject(new Error('the keychain is locked'))
      : Promise.resolve();
  }

  return {
    secrets,
    async get(name) {
      await requireUnlocked();
      return secrets.get(name) ?? null;
    },
    async set(name, value) {
      await requireUnlocked();
      secrets.set(name, value);
    },
    async remove(name) {
      await requireUnlocked();
      secrets.delete(name);
    },
    setLocked(nextIsLocked) {
      isLocked = nextIsLocked;
    },
  };
}
