import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export class StorageError extends Error {
  override name = 'StorageError';
}

/** One user's JSON values in the device's key-value storage. */
export class AccountStorage {
  private readonly prefix: string;
  private readonly runningOperations = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onError: (error: StorageError) => void,
  ) {
    this.prefix = `users/${userId}/`;
  }

  /** Resolves to null for an absent key. Rejects when the value cannot be read or parsed. */
  readValue<Value>(key: string): Promise<Value | null> {
    return this.runOperation(`read ${key}`, async () => {
      const text = await this.storage.getItem(this.prefix + key);
      return text === null ? null : (JSON.parse(text) as Value);
    });
  }

  /** Reports and omits the values that are not valid JSON. */
  async readValues<Value>(keys: string[]): Promise<Value[]> {
    if (keys.length === 0) return [];
    const pairs = await this.runOperation(`read ${keys.length} values`, () =>
      this.storage.multiGet(keys.map((key) => this.prefix + key)),
    );
    return pairs.flatMap(([key, text]) => {
      try {
        return text === null ? [] : [JSON.parse(text) as Value];
      } catch (cause) {
        this.reportError(`parse ${key}`, cause);
        return [];
      }
    });
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.runOperation(`write ${key}`, () =>
      this.storage.setItem(this.prefix + key, JSON.stringify(value)),
    );
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runOperation(`remove ${keys.length} values`, () =>
      this.storage.multiRemove(keys.map((key) => this.prefix + key)),
    );
  }

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.runOperation('list keys', () => this.storage.getAllKeys());
    const fullPrefix = this.prefix + keyPrefix;
    return keys
      .filter((key) => key.startsWith(fullPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Waits for running operations and refuses later ones, so a late response stores nothing. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.runningOperations]);
  }

  reportError(action: string, cause?: unknown): StorageError {
    const error = new StorageError(`Failed to ${action}`, { cause });
    this.onError(error);
    return error;
  }

  private async runOperation<Result>(
    action: string,
    operate: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) throw new StorageError(`Cannot ${action}: the account is closed`);
    const operation = operate();
    this.runningOperations.add(operation);
    try {
      return await operation;
    } catch (cause) {
      throw this.reportError(action, cause);
    } finally {
      this.runningOperations.delete(operation);
    }
  }
}
