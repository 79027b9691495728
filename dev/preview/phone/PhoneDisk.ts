import {clear, delMany, entries, setMany} from 'idb-keyval';

const FLUSH_DELAY_MS = 200;

/** The phone's permanent storage: readable synchronously, and written to IndexedDB shortly after each change. */
export class PhoneDisk {
  private readonly pendingValueReaders = new Map<string, () => unknown>();
  private lastFlush = Promise.resolve();
  private isErased = false;

  private constructor(private readonly initialValues: Map<string, unknown>) {}

  static async open(): Promise<PhoneDisk> {
    return new PhoneDisk(new Map(await entries<string, unknown>()));
  }

  /** Returns the value that `key` had when the disk was opened. */
  getInitialValue(key: string): unknown {
    return this.initialValues.get(key);
  }

  /** Calls `readValue` at the next flush. An undefined value removes `key`. */
  scheduleWrite(key: string, readValue: () => unknown): void {
    if (this.pendingValueReaders.size === 0)
      setTimeout(() => void this.flush(), FLUSH_DELAY_MS);
    this.pendingValueReaders.set(key, readValue);
  }

  /** Returns a map whose entries are stored under `<name>:<key>`. */
  openMap<Key extends string, Value>(name: string) {
    const prefix = `${name}:`;
    const values = new Map<Key, Value>();
    for (const [key, value] of this.initialValues) {
      if (key.startsWith(prefix))
        values.set(key.slice(prefix.length) as Key, value as Value);
    }
    const storeKey = (key: Key) =>
      this.scheduleWrite(prefix + key, () => values.get(key));
    return {
      [Symbol.iterator]: () => values.entries(),
      get: (key: Key) => values.get(key),
      set(key: Key, value: Value) {
        values.set(key, value);
        storeKey(key);
      },
      delete(key: Key) {
        values.delete(key);
        storeKey(key);
      },
    };
  }

  /** Resolves once every change so far is in IndexedDB. */
  flush(): Promise<void> {
    const changes = [...this.pendingValueReaders].map(
      ([key, readValue]): [string, unknown] => [key, readValue()],
    );
    this.pendingValueReaders.clear();
    this.lastFlush = this.lastFlush.then(async () => {
      if (this.isErased) return;
      await setMany(changes.filter(([, value]) => value !== undefined));
      await delMany(
        changes.filter(([, value]) => value === undefined).map(([key]) => key),
      );
    });
    return this.lastFlush;
  }

  /** Removes everything and discards all later writes. */
  async erase(): Promise<void> {
    this.isErased = true;
    await this.lastFlush;
    await clear();
  }
}
