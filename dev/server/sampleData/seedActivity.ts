import { countDaysBetween, getWeekStart } from '@throughline/domain/dates';
import type { CreateInput, Initiative, Task } from '@throughline/domain/entities';
import { storeImage } from '@throughline/server/modules/images/service';
import { findRecords, updateRows } from '@throughline/server/resources/repository';
import { createRecord } from '@throughline/server/resources/service';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import sharp from 'sharp';
import { POSTS } from './feed';
import type { SampleWriter } from './SampleWriter';

const ENTRY_HOURS = [2, 1.5, 3, 2.5, 1, 3.5, 2];
const TIMESHEET_WEEK_COUNT = 3;

/** Fills the recent weeks on the tasks due nearest to each, and adds one entry for each older completed task. */
export async function seedTimeEntries(
  writer: SampleWriter,
  firstName: string,
  allTasks: readonly Task[],
): Promise<void> {
  const tasks = allTasks.filter((task) => task.assignee_id === writer.getMember(firstName).id);
  const today = writer.getDate(0);
  const getDueDay = (task: Task): number => (task.due ? countDaysBetween(today, task.due) : Infinity);
  const currentMonday = countDaysBetween(today, getWeekStart(today));
  const firstMonday = currentMonday - 7 * (TIMESHEET_WEEK_COUNT - 1);
  const logTime = (task: Task, day: number, hours = 1): Promise<unknown> =>
    createRecord(writer.createContext(firstName, day), 'time_entry', {
      task_id: task.id,
      work_date: writer.getDate(day),
      hours,
    });

  for (const task of tasks.filter((task) => task.status === 'done' && getDueDay(task) < firstMonday))
    await logTime(task, getDueDay(task), 8);
  for (let monday = firstMonday; monday <= currentMonday && tasks.length > 0; monday += 7) {
    const weekTasks = sortBy(tasks, [(task) => Math.abs(getDueDay(task) - Math.min(monday + 4, 0))]).slice(
      0,
      firstName === 'Alex' ? 3 : 2,
    );
    for (let day = monday; day <= Math.min(monday + 4, 0); day++) {
      for (const [index, task] of weekTasks.entries())
        await logTime(task, day, ENTRY_HOURS.at((day + index * 3) % ENTRY_HOURS.length));
    }
    // Some members have not submitted the previous week.
    if (monday < currentMonday - (firstName.length % 3 === 0 ? 7 : 0)) {
      await createRecord(writer.createContext(firstName, monday + 4), 'timesheet_submission', {
        week_start: writer.getDate(monday),
      });
    }
  }
}

export async function seedFeed(writer: SampleWriter, initiatives: readonly Initiative[]): Promise<void> {
  for (const { day, author, initiative, body, imageSvg, likeCount, comments } of POSTS) {
    const context = writer.createContext(author, day);
    const post = await createRecord(context, 'post', {
      body,
      initiative_id: initiatives.find(({ name }) => name === initiative)?.id,
      ...(imageSvg && (await storeImage(context, await sharp(Buffer.from(imageSvg)).png().toBuffer()))),
    });
    await updateRows(
      context,
      'post',
      { id: post.id },
      { liked_by_member_ids: writer.members.slice(-likeCount).map(({ id }) => id), like_count: likeCount },
    );
    for (const [commentAuthor, commentBody] of comments) {
      await createRecord(writer.createContext(commentAuthor, day), 'comment', {
        target_type: 'post',
        target_id: post.id,
        body: commentBody,
      });
    }
  }
}

/** Gives each test login a dashboard, and marks the older notifications as read. */
export async function seedDashboards(writer: SampleWriter): Promise<void> {
  const adminContext = writer.createContext('Hannah', 0);
  const indicators = await findRecords(adminContext, 'indicator', {});
  const getIndicatorId = (name: string): string | undefined =>
    indicators.find((indicator) => indicator.name === name)?.id;
  for (const firstName of ['Hannah', 'Priya', 'Alex', 'Maria']) {
    const scope = firstName === 'Maria' ? 'organisation' : 'member';
    const widgets: CreateInput<'widget'>[] = [
      { kind: 'kpi_tile', ref_id: getIndicatorId('Contract coverage') },
      { kind: 'open_issues', scope: 'organisation' },
      { kind: 'trend', ref_id: getIndicatorId('Savings realised') },
      { kind: 'task_counts', scope },
      { kind: 'overdue', scope },
    ];
    for (const [position, widget] of widgets.entries())
      await createRecord(writer.createContext(firstName, -30), 'widget', { ...widget, position });
  }
  await updateRows(adminContext, 'notification', sql<boolean>`created_at < ${writer.getDate(-4)}`, {
    read: true,
  });
}
