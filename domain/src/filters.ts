import { z } from 'zod';

export type FilterOperator = 'in' | '>=' | '<=' | 'contains';

/** One declaration yields the query parameter, the SQL condition and the app's membership predicate. */
export interface FilterDefinition<Value = unknown> {
  /** Parses the query string value. */
  schema: z.ZodType<Value>;
  operator: FilterOperator;
  /** Defaults to the name of the filter. */
  field?: string;
}

/** Matches one value or any of several. The query string form is comma-separated. */
export function createOneOfFilter<Value>(
  schema: z.ZodType<Value, string>,
): FilterDefinition<Value | readonly Value[]> {
  const listSchema = z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(schema));
  return { schema: listSchema, operator: 'in' };
}

export function createFieldFilter<Value>(
  field: string,
  operator: Exclude<FilterOperator, 'in'>,
  schema: z.ZodType<Value>,
): FilterDefinition<Value> {
  return { schema, operator, field };
}

function createValuePredicate(operator: FilterOperator, expected: unknown): (actual: unknown) => boolean {
  switch (operator) {
    case 'in': {
      const expectedValues = new Set<unknown>([expected].flat());
      return (actual) => expectedValues.has(actual);
    }
    case '>=':
      return (actual) => typeof actual === 'string' && actual >= String(expected);
    case '<=':
      return (actual) => typeof actual === 'string' && actual <= String(expected);
    case 'contains':
      return (actual) => Array.isArray(actual) && actual.includes(expected);
  }
}

export interface FilterCondition {
  name: string;
  field: string;
  operator: FilterOperator;
  value: unknown;
}

export function listFilterConditions(
  definitions: Record<string, FilterDefinition>,
  filter: Record<string, unknown>,
): FilterCondition[] {
  return Object.entries(definitions)
    .filter(([name]) => filter[name] !== undefined)
    .map(([name, { field = name, operator }]) => ({ name, field, operator, value: filter[name] }));
}

export function createFilterPredicate(
  definitions: Record<string, FilterDefinition>,
  filter: Record<string, unknown>,
): (record: Record<string, unknown>) => boolean {
  const conditions = listFilterConditions(definitions, filter).map(({ field, operator, value }) => ({
    field,
    matchesValue: createValuePredicate(operator, value),
  }));
  return (record) => conditions.every(({ field, matchesValue }) => matchesValue(record[field]));
}
