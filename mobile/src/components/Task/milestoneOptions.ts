import type { Milestone } from '@throughline/domain/entities';
import { formatDate } from '@throughline/domain/format';
import { sortBy } from 'es-toolkit';
import type { Option } from '../../utils/options';

export function listMilestoneOptions(milestones: readonly Milestone[]): Option[] {
  return sortBy(milestones, ['due']).map(({ id, title, due }) => ({
    value: id,
    label: title,
    description: formatDate(due),
  }));
}
