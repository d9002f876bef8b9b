import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import type { Job } from './job';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 90;

export const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  schedule: '17 3 * * *',
  async run({ ownerDb, clock }) {
    const now = clock.now();
    const retentionStart = new Date(now.getTime() - IDEMPOTENCY_KEY_RETENTION_DAYS * MILLISECONDS_PER_DAY);
    await ownerDb
      .deleteFrom('idempotency_keys')
      .where('created_at', '<', retentionStart.toISOString())
      .execute();
    await ownerDb.deleteFrom('refresh_tokens').where('expires_at', '<', now.toISOString()).execute();
  },
};
