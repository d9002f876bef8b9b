import { DomainError } from './errors';

export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 4000;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
/** Amounts up to this magnitude keep two exact decimals as a JSON number. */
export const MAX_AMOUNT = 1e13;
export const MAX_ESTIMATE_HOURS = 100_000;
export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;

export const COUNT_LIMITS = {
  checklist_items_per_task: 100,
  tasks_per_initiative: 5000,
  widgets_per_member: 30,
  custom_fields_per_entity: 50,
  org_unit_depth: 12,
  import_rows: 5000,
} as const;

export type CountLimitName = keyof typeof COUNT_LIMITS;

/** `count` is the value after the write. */
export function assertWithinLimit(limitName: CountLimitName, count: number): void {
  const limit = COUNT_LIMITS[limitName];
  if (count <= limit) return;
  throw new DomainError('limit_exceeded', `${limitName} would be ${count}, over the limit of ${limit}`, {
    limit_name: limitName,
    limit,
  });
}
