/** A failed read or write of the device's storage. A failed write has changed nothing. */
export class StorageError extends Error {
  readonly code = 'storage_failed';

  constructor(message: string, options?: {cause: unknown}) {
    super(message, options);
    this.name = 'StorageError';
  }
}

/** Awaits a storage adapter's `operation` and converts its rejection to `StorageError`. */
export async function guardStorage<Result>(
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new StorageError('The storage adapter rejected the call', {cause});
  }
}
