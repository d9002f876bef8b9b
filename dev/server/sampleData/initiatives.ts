import type { SampleInitiative } from './portfolio';
import type { SampleWriter } from './SampleWriter';
import { seedTasks } from './tasks';
import type { StartedTask } from './timesheets';

function seedIndicators(writer: SampleWriter, sample: SampleInitiative, initiativeId: string): void {
  const { indicators = [], owner, budget, spend } = sample;
  const [startDay, endDay] = sample.days;
  const spendIndicators: typeof indicators = spend
    ? [['Spend', 'KFI', 'EUR', budget, false, [Math.round(spend * 0.8), spend]]]
    : [];
  for (const [name, kind, unit, target, isHigherBetter, values] of [...indicators, ...spendIndicators]) {
    const id = writer.enqueueCreate([owner, startDay], 'indicator', {
      initiative_id: initiativeId,
      name,
      kind,
      unit,
      target,
      higher_is_better: isHigherBetter,
    });
    if (name === 'Spend')
      writer.enqueueUpdate([owner, startDay], 'initiative', initiativeId, { spend_indicator_id: id });
    for (const [index, value] of values.entries()) {
      const day = Math.min(endDay, -2) - (values.length - 1 - index) * 30;
      writer.enqueueCreate([owner, day], 'measurement', {
        indicator_id: id,
        value,
        measured_on: writer.getDate(day),
      });
    }
  }
}

export function seedInitiative(writer: SampleWriter, sample: SampleInitiative): StartedTask[] {
  const { name, description, owner, status, budget, decision } = sample;
  const [startDay, endDay] = sample.days;
  const creationDay = Math.min(startDay, -10);
  const priority = budget >= 600_000 ? 'High' : budget >= 200_000 ? 'Medium' : 'Low';
  const initiativeId = writer.enqueueCreate([owner, creationDay], 'initiative', {
    name,
    description,
    status,
    budget,
    start_date: writer.getDate(startDay),
    end_date: writer.getDate(endDay),
    org_unit_id: writer.getId('org_unit', sample.unit),
    decision_ids: decision ? [writer.getId('decision', decision)] : [],
    custom: { [writer.getId('custom_field', 'Priority')]: priority },
  });
  const milestoneDays = [Math.round(startDay / 2), Math.min(endDay, 8 + (endDay % 29)), endDay - 10];
  const milestones = sample.milestones.map((title, index) => {
    const dueDay = milestoneDays[index] ?? endDay;
    const values = { initiative_id: initiativeId, title, due: writer.getDate(dueDay), done: dueDay < 0 };
    return { id: writer.enqueueCreate([owner, creationDay], 'milestone', values), dueDay };
  });
  seedIndicators(writer, sample, initiativeId);
  return seedTasks(writer, sample, { initiativeId, creationDay, milestones });
}
