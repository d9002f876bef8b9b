import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Services } from '../services';
import type { Job } from './job';

export function startJobRunner(services: Services, jobs: readonly Job[]): Promise<Runner> {
  return run({
    pgPool: services.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      services.log[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
