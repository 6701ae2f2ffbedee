/** A call that failed. With no answer, `status` is 0 and `code` is `offline` or `timeout`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The code of an answer that did not come from our server, such as a proxy's error page. */
export const FOREIGN_ANSWER = 'foreign_answer';

export const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status);
