import type { Initiative } from '@throughline/domain/entities';
import { assertSpendIndicator } from '@throughline/domain/indicators';
import {
  assertDateOrder,
  calculateProgress,
  canDeleteTimeEntries,
  createLockedEntriesError,
  evaluateHealth,
  type HealthInput,
} from '@throughline/domain/initiatives';
import { listSubtreeIds } from '@throughline/domain/orgUnits';
import { sql } from 'kysely';
import { findRecords, getRecord } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import { validateCustomValues } from '../customFields/values';
import { replaceDecisionLinks } from '../decisions/links';
import { refreshSpend } from '../indicators/service';
import { assertEligibleMember } from '../members/service';
import { createNotifications } from '../notifications/service';
import { hasLockedEntries } from './repository';

export const initiativeResource: Resource<'initiative'> = {
  lockMode: 'exclusive',
  virtualFields: ['progress', 'health', 'health_reasons', 'overdue_task_count'],
  selectColumns: ({ currentDate }) => ({
    critical_issue_ids: sql.ref('critical_issue_ids'),
    missed_kpi_ids: sql.ref('missed_kpi_ids'),
    overdue_task_count: sql`(
      select count(*) from tasks where initiative_id = initiatives.id and status <> 'done' and due < ${currentDate})`,
  }),
  completeRecords: ({ currentDate }, rows) =>
    (rows as (Initiative & HealthInput)[]).map((row) => {
      const { critical_issue_ids: _criticalIssueIds, missed_kpi_ids: _missedKpiIds, ...initiative } = row;
      return Object.assign(initiative, evaluateHealth(row, currentDate), {
        progress: calculateProgress(row.done_task_count, row.task_count),
      });
    }),

  async resolveFilter(context, filter) {
    if (!filter.org_unit_id) return filter;
    const units = await findRecords(context, 'org_unit', {});
    return {
      ...filter,
      org_unit_id: [filter.org_unit_id].flat().flatMap((unitId) => listSubtreeIds(units, unitId)),
    };
  },

  async prepareWrite(context, write) {
    const { record, hasChanged } = write;
    assertDateOrder(record);
    if (hasChanged('owner_id')) await assertEligibleMember(context, 'owner_id', record.owner_id, 'leader');
    if (hasChanged('spend_indicator_id') && record.spend_indicator_id)
      assertSpendIndicator(await getRecord(context, 'indicator', record.spend_indicator_id), record.id);
    await validateCustomValues(context, 'initiative', write);
  },

  async beforeDelete(context, { id }) {
    if (!canDeleteTimeEntries(context.actor, await hasLockedEntries(context, id)))
      throw createLockedEntriesError(id);
  },

  async afterWrite(context, write) {
    const { previous, current, hasChanged } = write;
    await replaceDecisionLinks(context, 'initiative', write);
    if (previous && current && (hasChanged('budget') || hasChanged('spend_indicator_id')))
      await refreshSpend(context, current);
    if (current && hasChanged('owner_id')) {
      await createNotifications(context, [
        {
          kind: 'assigned',
          recipientIds: [current.owner_id],
          target_type: 'initiative',
          target_id: current.id,
          target_title: current.name,
        },
      ]);
    }
  },
};
