import { createValidationError, DomainError, type ErrorCode } from '@throughline/domain/errors';

/** Returns a rejection handler that turns the listed error codes into messages under form fields. */
export function mapToFieldErrors(
  fieldErrorsByCode: Partial<Record<ErrorCode, Record<string, string>>>,
): (error: unknown) => never {
  return (error) => {
    const fieldErrors = error instanceof DomainError && fieldErrorsByCode[error.code];
    throw fieldErrors ? createValidationError(fieldErrors) : error;
  };
}
