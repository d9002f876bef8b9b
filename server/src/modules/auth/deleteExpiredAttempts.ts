import type { Job } from '../../jobs/job';

export const deleteExpiredAttemptsJob: Job = {
  name: 'delete_expired_attempts',
  schedule: '41 * * * *',
  async run({ ownerDb, clock }) {
    for (const table of ['attempt_counts', 'password_resets'] as const)
      await ownerDb.deleteFrom(table).where('expires_at', '<=', clock.now().toISOString()).execute();
  },
};
