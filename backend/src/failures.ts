const STATUS_OF = {
  malformed: 400,
  unauthorized: 401,
  bad_credentials: 401,
  no_credits: 402,
  no_free_edits: 402,
  pro_required: 402,
  billing_off: 403,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  not_connected: 409,
  not_set_up: 409,
  cursor_unknown: 410,
  too_large: 413,
  declined: 422,
  invalid: 422,
  not_exportable: 422,
  simulated: 422,
  rate_limited: 429,
  internal: 500,
  coach_failed: 502,
  unavailable: 503,
} as const;

/** Thrown anywhere under a route, it becomes the reply. The message is fit to show a rider. */
export class ApiFailure extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof STATUS_OF,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = STATUS_OF[code];
  }
}

export const signedOut = () => new ApiFailure('unauthorized', 'Sign in again to continue.');

/** Another rider's record gets the same answer as one that never existed. */
export function found<Value>(value: Value | null | undefined, kind: string): Value {
  if (value == null) throw new ApiFailure('not_found', `There is no such ${kind}.`);
  return value;
}

/** Something that the operator can put right. The command prints its one line and exits. */
export class OperatorError extends Error {}

export const hasCode = (error: unknown): error is Error & { code: string } =>
  error instanceof Error && 'code' in error && typeof error.code === 'string';
