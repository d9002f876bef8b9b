import type {
  DecisionStatus,
  EntityName,
  Health,
  InitiativeStatus,
  IssueSeverity,
  IssueStatus,
  Role,
  TaskStatus,
} from './entities';

// The users' words for enum values and fields, shared by the app, e-mails, exports and reports.

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  todo: 'To do',
  in_progress: 'In progress',
  blocked: 'Blocked',
  done: 'Done',
};
export const INITIATIVE_STATUS_LABELS: Record<InitiativeStatus, string> = {
  draft: 'Draft',
  active: 'Active',
  on_hold: 'On hold',
  closed: 'Closed',
};
export const DECISION_STATUS_LABELS: Record<DecisionStatus, string> = {
  proposed: 'Proposed',
  approved: 'Approved',
  completed: 'Completed',
  withdrawn: 'Withdrawn',
};
export const HEALTH_LABELS: Record<Health, string> = {
  green: 'On track',
  amber: 'At risk',
  red: 'Off track',
};
export const ISSUE_STATUS_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};
export const ISSUE_SEVERITY_LABELS: Record<IssueSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};
export const ROLE_LABELS: Record<Role, string> = {
  viewer: 'Viewer',
  member: 'Member',
  leader: 'Leader',
  admin: 'Admin',
};

export const ENTITY_LABELS: Record<EntityName, string> = {
  member: 'member',
  invitation: 'invitation',
  org_unit: 'org unit',
  custom_field: 'custom field',
  decision: 'decision',
  initiative: 'initiative',
  milestone: 'milestone',
  task: 'task',
  time_entry: 'time entry',
  timesheet_submission: 'week submission',
  indicator: 'indicator',
  measurement: 'measurement',
  issue: 'issue',
  post: 'post',
  comment: 'comment',
  widget: 'widget',
  notification: 'notification',
  activity_event: 'history entry',
  overwrite_notice: 'notice',
};

const IRREGULAR_FIELD_LABELS: Record<string, string> = {
  body: 'text',
  custom: 'custom field',
  decided_on: 'decision date',
  decision_ids: 'linked decisions',
  due: 'due date',
  estimate_hours: 'estimate',
  higher_is_better: 'direction',
  image_path: 'photo',
  initiative_ids: 'linked initiatives',
  measured_on: 'date',
  mentioned_member_ids: 'mentions',
  work_date: 'date',
};

/** Returns a lower-case label for a field path, such as "assignee" for `assignee_id`. */
export function getFieldLabel(path: string): string {
  const [field = path] = path.split('.');
  return IRREGULAR_FIELD_LABELS[field] ?? field.replace(/_id$/, '').replaceAll('_', ' ');
}
