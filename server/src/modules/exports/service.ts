import { getWeekStart } from '@throughline/domain/dates';
import { toMinutes } from '@throughline/domain/durations';
import {
  type CustomField,
  type Filter,
  type Initiative,
  type Member,
  type Task,
  TASK_STATUSES,
  type TimeEntry,
} from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import { HEALTH_LABELS, INITIATIVE_STATUS_LABELS, TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { getReportedHealth, type PortfolioFilters } from '@throughline/domain/portfolio';
import { compareTaskPositions } from '@throughline/domain/tasks';
import { chunk, round } from 'es-toolkit';
import { findRecords, getRecord } from '../../resources/repository';
import type { MemberContext } from '../../services';
import { createMemberMatcher, getUnitPaths } from '../imports/matching';
import { findVisibleCustomFields } from '../imports/repository';
import type { CsvColumn, CsvTable } from './csv';
import { loadPortfolio } from './portfolio';
import { EXPORT_BATCH_SIZE, findRecordsById, generateTimeEntryBatches } from './repository';

/** Two decimals identify the minute. */
function roundHours(hours: number | null): number | null {
  return hours && round(hours, 2);
}

/** Returns a function that names a member, with the e-mail address where the name alone would not import back. */
function createMemberFormatter(
  members: Map<string | null, Member>,
): (id: string | null) => string | undefined {
  const matchMember = createMemberMatcher([...members.values()]);
  return (id) => {
    const member = members.get(id);
    if (!member) return undefined;
    const isUnique = matchMember(member.display_name).every((match) => match === member);
    return isUnique ? member.display_name : `${member.display_name} <${member.email}>`;
  };
}

function listCustomColumns(fields: readonly CustomField[]): CsvColumn<{ custom: CustomValues }>[] {
  return fields.map(({ id, label }) => [label, ({ custom }) => custom[id]]);
}

export async function loadTaskTable(context: MemberContext, initiativeId: string): Promise<CsvTable<Task>> {
  const initiative = await getRecord(context, 'initiative', initiativeId);
  const tasks = (await findRecords(context, 'task', { initiative_id: initiativeId })).sort(
    compareTaskPositions,
  );
  const milestones = await findRecordsById(context, 'milestone', { initiative_id: initiativeId });
  const formatMember = createMemberFormatter(await findRecordsById(context, 'member'));
  const boardTasks = TASK_STATUSES.flatMap((status) => tasks.filter((task) => task.status === status));
  return {
    title: `${initiative.name} tasks ${context.currentDate}`,
    rowBatches: chunk(boardTasks, EXPORT_BATCH_SIZE),
    columns: [
      ['Title', (task) => task.title],
      ['Description', (task) => task.description],
      ['Status', (task) => TASK_STATUS_LABELS[task.status]],
      ['Assignee', (task) => formatMember(task.assignee_id)],
      ['Due date', (task) => task.due],
      ['Estimate (hours)', (task) => roundHours(task.estimate_hours)],
      ['Milestone', (task) => milestones.get(task.milestone_id)?.title],
      ['Milestone due', (task) => milestones.get(task.milestone_id)?.due],
      [
        'Checklist',
        (task) => task.checklist.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`).join('\n'),
      ],
      ...listCustomColumns(await findVisibleCustomFields(context, 'task')),
      ['Logged hours', (task) => roundHours(task.logged_hours)],
    ],
  };
}

export async function loadInitiativeTable(
  context: MemberContext,
  filters: PortfolioFilters,
): Promise<CsvTable<Initiative>> {
  const { initiatives, units, customFields } = await loadPortfolio(context, filters);
  const decisions = await findRecordsById(context, 'decision');
  const formatMember = createMemberFormatter(await findRecordsById(context, 'member'));
  const unitPaths = getUnitPaths(units);
  const { currency } = context.organisation;
  return {
    title: `initiatives ${context.currentDate}`,
    rowBatches: chunk(initiatives, EXPORT_BATCH_SIZE),
    columns: [
      ['Name', (initiative) => initiative.name],
      ['Description', (initiative) => initiative.description],
      ['Status', (initiative) => INITIATIVE_STATUS_LABELS[initiative.status]],
      ['Owner', (initiative) => formatMember(initiative.owner_id)],
      ['Org unit', (initiative) => unitPaths.get(initiative.org_unit_id)],
      ['Start date', (initiative) => initiative.start_date],
      ['End date', (initiative) => initiative.end_date],
      [`Budget (${currency})`, (initiative) => initiative.budget],
      ...listCustomColumns(customFields),
      [`Actual spend (${currency})`, (initiative) => initiative.actual_spend],
      ['Health', (initiative) => getReportedHealth(initiative) && HEALTH_LABELS[initiative.health]],
      ['Progress (%)', (initiative) => initiative.progress],
      ['Tasks', (initiative) => initiative.task_count],
      ['Tasks done', (initiative) => initiative.done_task_count],
      ['Tasks overdue', (initiative) => initiative.overdue_task_count],
      ['Logged hours', (initiative) => roundHours(initiative.logged_hours)],
      ['Next milestone', (initiative) => initiative.next_milestone_due],
      ['Decisions', (initiative) => initiative.decision_ids.map((id) => decisions.get(id)?.title).join('; ')],
    ],
  };
}

export async function loadTimeEntryTable(
  context: MemberContext,
  filter: Filter<'time_entry'> & { member_id?: string },
): Promise<CsvTable<TimeEntry>> {
  if (filter.member_id) await getRecord(context, 'member', filter.member_id);
  const { user_id: userId } = await getRecord(context, 'member', context.actor.id);
  const members = await findRecordsById(context, 'member');
  const initiatives = await findRecordsById(context, 'initiative');
  const unitPaths = getUnitPaths(await findRecords(context, 'org_unit', {}));
  return {
    title: `time entries ${filter.start_date} to ${filter.end_date}`,
    rowBatches: generateTimeEntryBatches(context.services, userId, filter),
    columns: [
      ['Date', (entry) => entry.work_date],
      ['Week start', (entry) => getWeekStart(entry.work_date)],
      ['Member', (entry) => members.get(entry.member_id)?.display_name],
      ['E-mail', (entry) => members.get(entry.member_id)?.email],
      ['Org unit', (entry) => unitPaths.get(members.get(entry.member_id)?.org_unit_id ?? null)],
      ['Initiative', (entry) => initiatives.get(entry.initiative_id)?.name],
      [
        'Initiative org unit',
        (entry) => unitPaths.get(initiatives.get(entry.initiative_id)?.org_unit_id ?? null),
      ],
      ['Task', (entry) => entry.task_title],
      ['Minutes', (entry) => toMinutes(entry.hours)],
      // More decimals than elsewhere, because this column is summed.
      ['Hours', (entry) => round(entry.hours, 4)],
      ['Submission', (entry) => (entry.locked ? 'Submitted' : 'Open')],
      ['Note', (entry) => entry.note],
    ],
  };
}
