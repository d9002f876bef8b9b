import { calculateRollup } from '@throughline/domain/decisions';
import { compact, keyBy, uniq } from 'es-toolkit';
import { findRecords } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import { replaceDecisionLinks } from './repository';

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
  afterWrite: (context, { previous, current, record }) =>
    replaceDecisionLinks(
      context,
      { decisionId: record.id },
      previous?.initiative_ids,
      current?.initiative_ids,
    ),
};
