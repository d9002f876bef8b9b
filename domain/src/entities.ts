import { commentDefinition, issueDefinition, postDefinition } from './entities/collaboration';
import { activityEventDefinition, overwriteNoticeDefinition } from './entities/history';
import {
  customFieldDefinition,
  invitationDefinition,
  memberDefinition,
  orgUnitDefinition,
} from './entities/organisation';
import { notificationDefinition, widgetDefinition } from './entities/personal';
import {
  decisionDefinition,
  indicatorDefinition,
  initiativeDefinition,
  measurementDefinition,
  milestoneDefinition,
} from './entities/strategy';
import {
  taskDefinition,
  type TaskPlacement,
  timeEntryDefinition,
  timesheetSubmissionDefinition,
} from './entities/work';
import type { BaseEntity, EntityDefinition, EntityName, FieldValues, Reference } from './entityDefinition';
import type { FilterDefinition } from './filters';
import { MAX_NAME_LENGTH } from './limits';
import { truncateText } from './text';

export * from './entities/collaboration';
export * from './entities/organisation';
export * from './entities/personal';
export * from './entities/strategy';
export * from './entities/work';
export { ENTITY_NAMES } from './entityDefinition';
export type { AnyEntity, BaseEntity, EntityName, FieldValues, WriteAction } from './entityDefinition';

const entityDefinitions = {
  member: memberDefinition,
  invitation: invitationDefinition,
  org_unit: orgUnitDefinition,
  custom_field: customFieldDefinition,
  decision: decisionDefinition,
  initiative: initiativeDefinition,
  milestone: milestoneDefinition,
  task: taskDefinition,
  time_entry: timeEntryDefinition,
  timesheet_submission: timesheetSubmissionDefinition,
  indicator: indicatorDefinition,
  measurement: measurementDefinition,
  issue: issueDefinition,
  post: postDefinition,
  comment: commentDefinition,
  widget: widgetDefinition,
  notification: notificationDefinition,
  activity_event: activityEventDefinition,
  overwrite_notice: overwriteNoticeDefinition,
} satisfies Record<EntityName, unknown>;

type Definitions = typeof entityDefinitions;
type InferredTypes = { [Name in EntityName]: NonNullable<Definitions[Name]['types']> };
type Placement<Name> = Name extends 'task' ? TaskPlacement : unknown;

export type Entity<Name extends EntityName> = InferredTypes[Name]['entity'] & BaseEntity;
export type CreateInput<Name extends EntityName> = InferredTypes[Name]['createInput'] & Placement<Name>;
export type Changes<Name extends EntityName> = InferredTypes[Name]['changes'] & Placement<Name>;
export type Filter<Name extends EntityName> = {
  [Key in keyof Definitions[Name]['filters']]?: Definitions[Name]['filters'][Key] extends FilterDefinition<
    infer Value
  >
    ? Value
    : never;
};

export type Member = Entity<'member'>;
export type Invitation = Entity<'invitation'>;
export type OrgUnit = Entity<'org_unit'>;
export type CustomField = Entity<'custom_field'>;
export type Decision = Entity<'decision'>;
export type Initiative = Entity<'initiative'>;
export type Milestone = Entity<'milestone'>;
export type Task = Entity<'task'>;
export type TimeEntry = Entity<'time_entry'>;
export type TimesheetSubmission = Entity<'timesheet_submission'>;
export type Indicator = Entity<'indicator'>;
export type Measurement = Entity<'measurement'>;
export type Issue = Entity<'issue'>;
export type Post = Entity<'post'>;
export type Comment = Entity<'comment'>;
export type Widget = Entity<'widget'>;
export type Notification = Entity<'notification'>;
export type ActivityEvent = Entity<'activity_event'>;
export type OverwriteNotice = Entity<'overwrite_notice'>;

export function getEntityDefinition(entityName: EntityName): EntityDefinition {
  return entityDefinitions[entityName] as unknown as EntityDefinition;
}

/** Lists the references that `values` sets, each with its target ids. */
export function listReferencedIds(
  entityName: EntityName,
  values: FieldValues,
): { reference: Reference; ids: string[] }[] {
  return getEntityDefinition(entityName)
    .references.filter(
      ({ typeField, entityName: targetName }) => !typeField || values[typeField] === targetName,
    )
    .map((reference) => ({ reference, ids: [values[reference.field] ?? []].flat() as string[] }))
    .filter(({ ids }) => ids.length > 0);
}

/** Returns the values that a new record copies from `target`, the record that `reference` points to. */
export function getInheritedValues(reference: Reference, target: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(reference.inherit ?? {}).map(([field, targetField]) => [
      field,
      target[targetField] ?? null,
    ]),
  );
}

/** Returns the id of the initiative that a record is, or belongs to. */
export function getInitiativeId(entityName: EntityName, record: FieldValues): string | null {
  return ((entityName === 'initiative' ? record.id : record.initiative_id) as string | undefined) ?? null;
}

/** Returns the text that names a record in history, notices and notifications. */
export function getRecordTitle(entityName: EntityName, record: FieldValues): string {
  const title = record[getEntityDefinition(entityName).historyTitleField ?? 'body'];
  return typeof title === 'string' ? truncateText(title, MAX_NAME_LENGTH) : '';
}
