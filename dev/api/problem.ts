import type {ErrorCode, Problem} from '../../src/api/types.generated';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  invalid_sign_in_code: 400,
  sign_in_code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  folio_locked: 429,
  internal_error: 500,
  payment_unavailable: 503,
  service_unavailable: 503,
};

export type ProblemDetails = Partial<Omit<Problem, 'errorCode'>>;

/** Thrown by a route handler to answer with a problem document. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(errorCode: ErrorCode, details?: ProblemDetails) {
    super(errorCode);
    this.problem = {
      title: errorCode,
      detail: errorCode,
      status: STATUS_BY_ERROR_CODE[errorCode] ?? 409,
      errorCode,
      ...details,
    };
  }
}
