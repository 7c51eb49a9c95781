import {ApiError} from './api/ApiError';
import {StorageError} from './storage/StorageError';

/** An expected failure of the network, the server or the device's storage. */
export type ServiceError = ApiError | StorageError;

/** Returns the stable code of a service's rejection, or `unknown` for any other error. */
export function getErrorCode(error: unknown): string {
  return isServiceError(error) ? error.code : 'unknown';
}

export function isServiceError(error: unknown): error is ServiceError {
  return error instanceof ApiError || error instanceof StorageError;
}

/** A rejection handler for background work that is retried later. It rethrows programming errors. */
export function ignoreServiceError(error: unknown): void {
  if (!isServiceError(error)) {
    throw error;
  }
}
