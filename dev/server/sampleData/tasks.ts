import { randomUUID } from 'node:crypto';
import { TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { type SampleComment, seedComments } from './comments';
import type { SampleInitiative } from './portfolio';
import type { SampleWriter } from './SampleWriter';
import type { StartedTask } from './timesheets';

export const COST_CENTRES = ['CC-410', 'CC-420', 'CC-430'];
const ESTIMATE_HOURS: Record<TaskStatus, number[]> = {
  todo: [4, 16, 8, 24, 12, 40],
  in_progress: [48, 40, 60, 44],
  blocked: [40],
  done: [8, 12, 10, 16],
};
/** Before the first week of the sample timesheets. */
const WORK_START_DAY = -21;

/** Keyed by task title. */
const TASK_DETAILS: Record<string, { description: string; checklist: string[]; comments: SampleComment[] }> =
  {
    'Renegotiate freight contracts': {
      description:
        'Cover all outbound lanes from both plants. Aim for two years with a capped fuel surcharge.',
      checklist: ['Collect lane volumes', 'Shortlist three carriers', 'Agree the fuel surcharge'],
      comments: [['Alex', 0, '@Priya Nair second offer is in, 6% lower.']],
    },
    'Set up the spend dashboard': {
      description: 'Monthly spend by category and unit, with the share that is on contract.',
      checklist: ['Agree the categories', 'Connect the invoice feed'],
      comments: [
        ['Priya', -2, 'Can we split it by plant as well?'],
        ['Nadia', -2, 'Yes, from next month.'],
        ['Tomás', -1, 'I have sent the category list.'],
      ],
    },
    'Load opening balances': {
      description: 'Load the balances of the pilot unit and reconcile them with the old ledger.',
      checklist: ['Export the trial balance', 'Run the trial load', 'Reconcile every account'],
      comments: [['Katrin', 0, '@Hannah Lind I need the old currency tables to explain the rest.']],
    },
  };

interface TaskParent {
  initiativeId: string;
  creationDay: number;
  milestones: { id: string; dueDay: number }[];
}

interface SampleTask {
  title: string;
  status: TaskStatus;
  /** The index among the initiative's tasks with this status. */
  index: number;
  assignee: string | null;
  dueDay: number | null;
}

/** By default the team takes the tasks in turn and the due dates are evenly spaced. The last task to do is unassigned. */
function parseTasks(
  { tasks, team, days: [startDay, endDay] }: SampleInitiative,
  status: TaskStatus,
): SampleTask[] {
  const entries = tasks[status]?.split(';') ?? [];
  const firstDay = status === 'done' ? startDay : Math.max(startDay, 3);
  const lastDay = { todo: endDay, in_progress: 20, blocked: 20, done: Math.min(endDay, -2) }[status];
  return entries.map((entry, index) => {
    const isUnassigned = status === 'todo' && index === entries.length - 1;
    const defaultDueDay = firstDay + Math.round(((index + 1) / entries.length) * (lastDay - firstDay));
    const [title = entry, assignee = team[index % team.length] ?? null, dueDay = defaultDueDay] =
      entry.split('|');
    return {
      title,
      status,
      index,
      assignee: isUnassigned ? null : assignee,
      dueDay: dueDay === '' ? null : Number(dueDay),
    };
  });
}

function seedTask(
  writer: SampleWriter,
  owner: string,
  parent: TaskParent,
  task: SampleTask,
): StartedTask | null {
  const { title, status, index, assignee, dueDay } = task;
  const { description, checklist = [], comments } = TASK_DETAILS[title] ?? {};
  const estimateHours = ESTIMATE_HOURS[status][index % ESTIMATE_HOURS[status].length] ?? 0;
  const isRecent = status === 'todo' && index === 0;
  const id = writer.enqueueCreate([owner, isRecent ? -3 : parent.creationDay], 'task', {
    initiative_id: parent.initiativeId,
    title,
    description,
    due: dueDay === null ? null : writer.getDate(dueDay),
    assignee_id: assignee && writer.getMember(assignee).id,
    estimate_hours: estimateHours,
    milestone_id: parent.milestones.find((milestone) => dueDay !== null && dueDay <= milestone.dueDay)?.id,
    checklist: checklist.map((text) => ({ id: randomUUID(), text, done: text !== checklist.at(-1) })),
    custom: {
      [writer.getId('custom_field', 'Cost centre')]: COST_CENTRES[index % COST_CENTRES.length] ?? null,
    },
    ...(isRecent && { after_task_id: null }),
  });
  seedComments(writer, 'task', id, comments);
  if (status === 'todo' || !assignee) return null;

  const lastWorkDay = status === 'done' ? (dueDay ?? 0) : 0;
  if (status === 'done') writer.enqueueUpdate([assignee, lastWorkDay], 'task', id, { status });
  else writer.enqueueUpdate([assignee, WORK_START_DAY], 'task', id, { status: 'in_progress' });
  if (status === 'blocked') writer.enqueueUpdate([assignee, -4], 'task', id, { status });
  return { id, assignee, estimateHours, lastWorkDay };
}

export function seedTasks(writer: SampleWriter, sample: SampleInitiative, parent: TaskParent): StartedTask[] {
  return TASK_STATUSES.flatMap((status) => parseTasks(sample, status)).flatMap(
    (task) => seedTask(writer, sample.owner, parent, task) ?? [],
  );
}
