import { randomUUID } from 'node:crypto';
import {
  type CustomField,
  type Initiative,
  type Milestone,
  type Task,
  TASK_STATUSES,
} from '@throughline/domain/entities';
import { createRecord, updateRecord } from '@throughline/server/resources/service';
import { TASK_DETAILS } from './feed';
import type { SampleInitiative } from './portfolio';
import type { SampleWriter } from './SampleWriter';

const ESTIMATE_HOURS = [40, 32, 36, 24, 48, 28];

export interface InitiativeLinks {
  orgUnitId: string | undefined;
  decisionId: string | undefined;
  priorityField: CustomField;
  costCentreField: CustomField;
}

function getCreationDay({ days: [startDay] }: SampleInitiative): number {
  return Math.min(startDay, -10);
}

async function seedMilestones(
  writer: SampleWriter,
  sample: SampleInitiative,
  initiative: Initiative,
): Promise<Milestone[]> {
  const [startDay, endDay] = sample.days;
  const dueDays = [Math.round(startDay / 2), Math.min(endDay, 8 + (endDay % 29)), endDay - 10];
  const milestones = [];
  for (const [index, title] of sample.milestones.entries()) {
    const dueDay = dueDays[index] ?? endDay;
    const values = { initiative_id: initiative.id, title, due: writer.getDate(dueDay), done: dueDay < 0 };
    milestones.push(await createRecord(writer.createContext(sample.owner, startDay), 'milestone', values));
  }
  return milestones;
}

async function seedTasks(
  writer: SampleWriter,
  sample: SampleInitiative,
  initiative: Initiative,
  links: InitiativeLinks,
): Promise<Task[]> {
  const milestones = await seedMilestones(writer, sample, initiative);
  const [startDay, endDay] = sample.days;
  const tasks: Task[] = [];
  for (const status of [...TASK_STATUSES].reverse()) {
    const entries = sample.tasks[status]?.split(';') ?? [];
    const [firstDay, lastDay] =
      status === 'done'
        ? [startDay, Math.min(endDay, -2)]
        : [Math.max(startDay, 3), status === 'todo' ? endDay : 20];
    for (const [index, entry] of entries.entries()) {
      const spreadDay = firstDay + Math.round(((index + 1) / entries.length) * (lastDay - firstDay));
      const [
        title = entry,
        assignee = sample.team[index % sample.team.length] ?? sample.owner,
        dueDay = spreadDay,
      ] = entry.split('|');
      const due = dueDay === '' ? null : writer.getDate(Number(dueDay));
      const { description, checklist = [], comments = [] } = TASK_DETAILS[title] ?? {};
      const task = await createRecord(
        writer.createContext(sample.owner, Math.min(getCreationDay(sample) + tasks.length, -5)),
        'task',
        {
          initiative_id: initiative.id,
          title,
          description,
          due,
          assignee_id:
            status === 'todo' && index === entries.length - 1 ? null : writer.getMember(assignee).id,
          estimate_hours: ESTIMATE_HOURS[index % ESTIMATE_HOURS.length],
          milestone_id: milestones.find((milestone) => due && due <= milestone.due)?.id,
          checklist: checklist.map((text, itemIndex) => ({
            id: randomUUID(),
            text,
            done: itemIndex < checklist.length - 1,
          })),
          custom: { [links.costCentreField.id]: `CC-4${(index % 3) + 1}0` },
        },
      );
      if (status !== 'todo')
        await updateRecord(
          writer.createContext(assignee, status === 'done' ? spreadDay : -4),
          'task',
          task.id,
          { status },
        );
      for (const [author, body] of comments) {
        await createRecord(writer.createContext(author, 0), 'comment', {
          target_type: 'task',
          target_id: task.id,
          body,
        });
      }
      tasks.push({ ...task, status });
    }
  }
  return tasks;
}

async function seedIndicators(
  writer: SampleWriter,
  sample: SampleInitiative,
  initiative: Initiative,
): Promise<void> {
  const { indicators = [], owner, budget, spend, days } = sample;
  const spendIndicators: typeof indicators = spend
    ? [['Spend', 'KFI', 'EUR', budget, false, [Math.round(spend * 0.8), spend]]]
    : [];
  for (const [name, kind, unit, target, isHigherBetter, values] of [...indicators, ...spendIndicators]) {
    const context = writer.createContext(owner, days[0]);
    const indicator = await createRecord(context, 'indicator', {
      initiative_id: initiative.id,
      name,
      kind,
      unit,
      target,
      higher_is_better: isHigherBetter,
    });
    if (name === 'Spend')
      await updateRecord(context, 'initiative', initiative.id, { spend_indicator_id: indicator.id });
    for (const [index, value] of values.entries()) {
      const day = Math.min(days[1], -2) - (values.length - 1 - index) * 30;
      await createRecord(writer.createContext(owner, day), 'measurement', {
        indicator_id: indicator.id,
        value,
        measured_on: writer.getDate(day),
      });
    }
  }
}

export async function seedInitiative(
  writer: SampleWriter,
  sample: SampleInitiative,
  links: InitiativeLinks,
): Promise<{ initiative: Initiative; tasks: Task[] }> {
  const { name, description, owner, status, budget, days, issues = [], update } = sample;
  const initiative = await createRecord(writer.createContext(owner, getCreationDay(sample)), 'initiative', {
    name,
    description,
    status,
    budget,
    start_date: writer.getDate(days[0]),
    end_date: writer.getDate(days[1]),
    org_unit_id: links.orgUnitId,
    decision_ids: links.decisionId ? [links.decisionId] : [],
    custom: { [links.priorityField.id]: budget >= 600_000 ? 'High' : budget >= 200_000 ? 'Medium' : 'Low' },
  });
  const tasks = await seedTasks(writer, sample, initiative, links);
  await seedIndicators(writer, sample, initiative);
  for (const [index, [title, severity, issueDescription]] of issues.entries()) {
    const taskId = index === 0 ? tasks.find((task) => task.status === 'blocked')?.id : null;
    const context = writer.createContext(sample.team[0] ?? owner, -4 + index);
    await createRecord(context, 'issue', {
      initiative_id: initiative.id,
      title,
      severity,
      description: issueDescription,
      task_id: taskId,
    });
  }
  if (update) {
    await createRecord(writer.createContext(owner, update[0]), 'post', {
      initiative_id: initiative.id,
      kind: 'status_update',
      body: update[1],
    });
  }
  return { initiative, tasks };
}
