import type { Schemas } from './types';

/** The server's codes, and the app's own for a request that got no response or was not sent. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_unreachable' | 'payment_in_progress';

type ApiErrorDetails = { detail: string; status?: number; parameters?: Record<string, unknown> };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response from the server arrived. */
  readonly status: number | undefined;
  readonly parameters: Record<string, unknown>;

  constructor(code: ApiErrorCode, { detail, status, parameters = {} }: ApiErrorDetails) {
    super(`${code}: ${detail}`);
    this.code = code;
    this.status = status;
    this.parameters = parameters;
  }

  static fromProblem(problem: Schemas['Problem']): ApiError {
    return new ApiError(problem.code as ApiErrorCode, problem);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/**
 * Reports whether the server refused the request, so it had no effect. A 408 is no refusal: it can
 * answer the system's retransmission of a request that has already run.
 */
export function isRejection(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && error.code !== 'request_timeout';
}
