export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  forbidden: 403,
  plan_limited: 403,
  no_membership: 403,
  not_found: 404,
  write_conflict: 409,
  payload_too_large: 413,
  already_exists: 422,
  cycle_detected: 422,
  daily_hours_exceeded: 422,
  ineligible_member: 422,
  invalid_reference: 422,
  invalid_transition: 422,
  last_admin_required: 422,
  limit_exceeded: 422,
  resolution_required: 422,
  resource_in_use: 422,
  week_locked: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** Machine-readable values that accompany an error, such as `remaining_minutes` or `record_count`. */
interface ErrorDetails {
  field_errors?: Record<string, string>;
  [name: string]: unknown;
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

/** A refusal with a stable code. The server sends it as the response body; the app maps it to user text. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }

  toBody(): ErrorBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export function createNotFoundError(entityName: string, id: string): DomainError {
  return new DomainError('not_found', `${entityName} ${id} does not exist`, { entity_type: entityName });
}

/** `fieldErrors` are shown under form fields, so they are written in the users' words. */
export function createValidationError(fieldErrors: Record<string, string>): DomainError {
  const summary = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new DomainError('validation_failed', `invalid input: ${summary.join('; ')}`, {
    field_errors: fieldErrors,
  });
}
