import {
  type Alignment,
  type AlignmentQuery,
  calculateAlignment,
  getAlignmentPeriod,
} from '@throughline/domain/alignment';
import { calculateRollup, deriveApproval } from '@throughline/domain/decisions';
import { compact, keyBy, uniq } from 'es-toolkit';
import { findRecords } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';
import { getZonedDate } from '../../timeZones';
import { replaceDecisionLinks } from './links';
import { findAlignmentDecisions, findInitiativeHours } from './repository';

export const decisionResource: Resource<'decision'> = {
  lockMode: 'exclusive',
  virtualFields: [
    'progress',
    'health',
    'task_count',
    'done_task_count',
    'total_budget',
    'actual_spend',
    'logged_hours',
  ],
  async completeRecords(context, decisions) {
    const initiatives = await findRecords(context, 'initiative', {
      id: uniq(decisions.flatMap((decision) => decision.initiative_ids)),
    });
    const initiativesById = keyBy(initiatives, ({ id }) => id);
    return decisions.map((decision) => ({
      ...decision,
      ...calculateRollup(compact(decision.initiative_ids.map((id) => initiativesById[id]))),
    }));
  },
  prepareWrite: async ({ actor, organisation }, { previous, record, writtenAt }) =>
    deriveApproval(previous, record, actor.id, getZonedDate(new Date(writtenAt), organisation.time_zone)),
  afterWrite: (context, write) => replaceDecisionLinks(context, 'decision', write),
};

export async function getAlignment(context: TenantContext, query: AlignmentQuery): Promise<Alignment> {
  const decisions = await findAlignmentDecisions(context);
  const initiatives = await findInitiativeHours(context, getAlignmentPeriod(query, context.currentDate));
  return calculateAlignment(decisions, initiatives, context.currentDate);
}
