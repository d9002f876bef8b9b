import { round, sumBy } from 'es-toolkit';
import { sumHours } from './durations';
import { type Decision, HEALTH_LEVELS, type Initiative } from './entities';
import { calculateProgress } from './initiatives';

export type Rollup = Pick<
  Decision,
  'progress' | 'health' | 'task_count' | 'done_task_count' | 'total_budget' | 'actual_spend' | 'logged_hours'
>;

/** Totals a set of distinct initiatives: those of a decision, an org unit or the whole portfolio. */
export function calculateRollup(initiatives: readonly Initiative[]): Rollup {
  const taskCount = sumBy(initiatives, (initiative) => initiative.task_count);
  const doneTaskCount = sumBy(initiatives, (initiative) => initiative.done_task_count);
  const fundedInitiatives = initiatives.filter(({ status }) => status !== 'draft');
  const healthRanks = initiatives
    .filter(({ status }) => status !== 'closed')
    .map(({ health }) => HEALTH_LEVELS.indexOf(health));
  return {
    progress: calculateProgress(doneTaskCount, taskCount),
    health: HEALTH_LEVELS[Math.max(-1, ...healthRanks)] ?? null,
    task_count: taskCount,
    done_task_count: doneTaskCount,
    total_budget: round(
      sumBy(fundedInitiatives, (initiative) => initiative.budget ?? 0),
      2,
    ),
    actual_spend: round(
      sumBy(fundedInitiatives, (initiative) => initiative.actual_spend ?? 0),
      2,
    ),
    logged_hours: sumHours(initiatives.map((initiative) => initiative.logged_hours)),
  };
}
