import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated';

/** The API's codes, and the failures that have no API response. */
export type FailureCode =
  | ErrorCode
  | 'discard_error'
  | 'file_missing'
  | 'network_error'
  | 'storage_error'
  | 'unexpected_error';

export type ApiFailure = Pick<ErrorResponse, 'fieldErrors' | 'retryAfterS'> & {
  code: FailureCode;
  /** True if the same request may succeed later. */
  isTransient: boolean;
};

/** A write to the phone's storage failed. */
export class StorageError extends Error {}

export function parseApiError(error: unknown): ApiFailure {
  if (error instanceof StorageError) {
    return { code: 'storage_error', isTransient: false };
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return { code: 'unexpected_error', isTransient: false };
  }
  if (!error.response) {
    return { code: 'network_error', isTransient: true };
  }
  const { status, data } = error.response;
  if (!data?.code) {
    // A body without a code comes from a proxy, not from the API.
    return status === 413
      ? { code: 'request_too_large', isTransient: false }
      : { code: 'service_unavailable', isTransient: true };
  }
  return {
    code: data.code,
    fieldErrors: data.fieldErrors,
    retryAfterS: data.retryAfterS,
    isTransient: status >= 500,
  };
}

export function hasErrorCode(error: unknown, code: FailureCode): boolean {
  return parseApiError(error).code === code;
}
