import type {KeyValueStorage} from '../../src/platform/storage/KeyValueStorage';

const textEncoder = new TextEncoder();

export class FakeKeyValueStorage implements KeyValueStorage {
  /** A write with a larger value, in UTF-8, is refused. The default is Android's row limit. */
  maxValueBytes = 2 * 1024 * 1024;
  /** The UTF-8 size of all values written so far. */
  writtenByteCount = 0;
  /** The number of successful `setMany` and `removeMany` calls. */
  writeCount = 0;
  private pendingReadFailureCount = 0;
  private pendingWriteFailureCount = 0;

  /** Pass another instance's `entries` to model a restart on the same device. */
  constructor(
    readonly entries = new Map<string, string>(),
    private readonly onChange?: () => void,
  ) {}

  /** Makes the next `count` calls of `getAllKeys` or `getMany` reject. */
  failNextRead(count = 1): void {
    this.pendingReadFailureCount = count;
  }

  /** Makes the next `count` calls of `setMany` or `removeMany` reject. */
  failNextWrite(count = 1): void {
    this.pendingWriteFailureCount = count;
  }

  async getAllKeys(): Promise<string[]> {
    this.throwPendingReadFailure();
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.throwPendingReadFailure();
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.throwPendingWriteFailure();
    let totalByteCount = 0;
    for (const [key, value] of Object.entries(entries)) {
      const byteCount = textEncoder.encode(value).length;
      if (byteCount > this.maxValueBytes) {
        throw new Error(
          `The value of ${key} has ${byteCount} bytes; maxValueBytes is ${this.maxValueBytes}`,
        );
      }
      totalByteCount += byteCount;
    }
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
    this.writtenByteCount += totalByteCount;
    this.countWrite();
  }

  async removeMany(keys: string[]): Promise<void> {
    this.throwPendingWriteFailure();
    keys.forEach(key => this.entries.delete(key));
    this.countWrite();
  }

  private countWrite(): void {
    this.writeCount += 1;
    this.onChange?.();
  }

  private throwPendingReadFailure(): void {
    if (this.pendingReadFailureCount > 0) {
      this.pendingReadFailureCount -= 1;
      throw new Error('Storage read failed after failNextRead');
    }
  }

  private throwPendingWriteFailure(): void {
    if (this.pendingWriteFailureCount > 0) {
      this.pendingWriteFailureCount -= 1;
      throw new Error('Storage write failed after failNextWrite');
    }
  }
}
