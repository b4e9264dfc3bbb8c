import {isAxiosError, isCancel} from 'axios';
import type {ErrorCode, Problem} from './types.generated';

/** The server's codes, plus those of a request that got no usable response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

/** What every endpoint and file transfer rejects with. */
export interface ApiError
  extends Pick<Problem, 'field' | 'priceChanges' | 'retryAfterSeconds'> {
  errorCode: ApiErrorCode;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'errorCode' in error;
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return isApiError(error) ? error.errorCode : undefined;
}

/** Reports whether no response arrived, so the server may or may not have acted. */
export function isConnectionError(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'offline' || errorCode === 'timeout';
}

/** Converts what axios throws into a serializable value without request data. */
export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) {
    return {errorCode: 'cancelled'};
  }
  if (!isAxiosError<unknown>(error)) {
    return {errorCode: 'internal_error'};
  }
  if (!error.response) {
    return {errorCode: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline'};
  }
  if (!isApiError(error.response.data)) {
    // A proxy or a captive portal answered instead of the API.
    return {errorCode: 'service_unavailable'};
  }
  const {errorCode, field, priceChanges, retryAfterSeconds} =
    error.response.data;
  return {errorCode, field, priceChanges, retryAfterSeconds};
}
