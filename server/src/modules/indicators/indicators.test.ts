import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function createIndicator({ leader }, values = {}) {
  const initiative = await leader.createRecord('initiative', { budget: 1000 });
  const { id } = await leader.createRecord('indicator', { initiative_id: initiative.id, ...values });
  return {
    id,
    initiativeId: initiative.id,
    addMeasurement: (value, date = '2026-01-05') =>
      leader.createRecord('measurement', { indicator_id: id, value, measured_on: date }),
    getIndicator: () => leader.getRecord('indicator', id),
    getInitiative: () => leader.getRecord('initiative', initiative.id),
    updateInitiative: (changes) => leader.updateRecord('initiative', initiative.id, changes),
  };
}

describe('health', () => {
  test('a KPI turns health amber only while its latest value misses the target', async ({ org }) => {
    const { id, addMeasurement, getIndicator, getInitiative } = await createIndicator(org);
    expect(await getIndicator()).toMatchObject({ latest_value: null, attainment: null, is_target_met: null });
    expect((await getInitiative()).health).toBe('green');

    await addMeasurement(80);
    expect(await getIndicator()).toMatchObject({ latest_value: 80, attainment: 80, is_target_met: false });
    expect(await getInitiative()).toMatchObject({
      health: 'amber',
      health_reasons: [{ code: 'kpi_missed', target_id: id }],
    });

    for (const [changes, expectedHealth] of [
      [{ kind: 'KFI' }, 'green'],
      [{ kind: 'KPI' }, 'amber'],
      [{ target: 70 }, 'green'],
      [{ higher_is_better: false }, 'amber'],
    ]) {
      await org.leader.updateRecord('indicator', id, changes);
      expect((await getInitiative()).health, JSON.stringify(changes)).toBe(expectedHealth);
    }
    await org.leader.deleteRecord('indicator', id);
    expect((await getInitiative()).health).toBe('green');
  });
});

describe('measurements', () => {
  test('the latest has the greatest date and, on a tie, was entered last', async ({ org }) => {
    const { addMeasurement, getIndicator } = await createIndicator(org);
    const first = await addMeasurement(10);
    const second = await addMeasurement(20);
    const backdated = await addMeasurement(30, '2026-01-04');
    await org.leader.updateRecord('measurement', first.id, { value: 11 });
    expect((await getIndicator()).latest_value).toBe(20);

    await org.leader.deleteRecord('measurement', second.id);
    expect((await getIndicator()).latest_value).toBe(11);
    await org.leader.updateRecord('measurement', backdated.id, { measured_on: '2026-01-06' });
    expect(await getIndicator()).toMatchObject({ latest_value: 30, latest_measured_on: '2026-01-06' });

    await Promise.all([first, backdated].map(({ id }) => org.leader.deleteRecord('measurement', id)));
    expect(await getIndicator()).toMatchObject({
      latest_value: null,
      latest_measured_on: null,
      attainment: null,
    });
  });

  test("a date later than tomorrow in the organisation's zone is refused", async ({ server }) => {
    const org = await server.createOrganisation({ time_zone: 'Pacific/Auckland' });
    server.clock.setTime('2026-01-04T12:00:00Z');
    const { addMeasurement } = await createIndicator(org);
    const { id } = await addMeasurement(1, '2026-01-06');
    await expect(addMeasurement(1, '2026-01-07')).rejects.toThrow('validation_failed');
    expect(await org.leader.patch(`/measurements/${id}`, { measured_on: '2026-01-07' })).toMatchObject({
      status: 400,
      body: { field_errors: { measured_on: 'The date cannot be later than tomorrow' } },
    });
  });
});

describe('the spend indicator', () => {
  test('sets actual_spend, and its target follows the budget', async ({ org }) => {
    const { id, addMeasurement, getIndicator, getInitiative, updateInitiative } = await createIndicator(org, {
      kind: 'KFI',
    });
    await addMeasurement(400);
    expect((await updateInitiative({ spend_indicator_id: id })).actual_spend).toBe(400);
    expect(await getIndicator()).toMatchObject({
      target: 1000,
      higher_is_better: false,
      is_target_met: true,
    });

    await updateInitiative({ budget: 300 });
    expect(await getIndicator()).toMatchObject({ target: 300, is_target_met: false });
    await addMeasurement(450.5);
    expect(await getInitiative()).toMatchObject({ actual_spend: 450.5, health: 'green' });

    expect((await updateInitiative({ spend_indicator_id: null })).actual_spend).toBeNull();
    await updateInitiative({ spend_indicator_id: id });
    await org.leader.deleteRecord('indicator', id);
    expect(await getInitiative()).toMatchObject({ spend_indicator_id: null, actual_spend: null });
  });

  test('refuses a target other than the budget, and the other direction', async ({ org }) => {
    const { id, updateInitiative } = await createIndicator(org, { kind: 'KFI' });
    await updateInitiative({ spend_indicator_id: id });
    for (const changes of [{ target: 5 }, { higher_is_better: true }]) {
      const { status, body } = await org.leader.patch(`/indicators/${id}`, changes);
      expect([status, Object.keys(body.field_errors)]).toEqual([400, Object.keys(changes)]);
    }
    expect((await org.leader.patch(`/indicators/${id}`, { name: 'Cost', target: 1000 })).status).toBe(200);
  });

  test("its unit follows the organisation's currency", async ({ org }) => {
    const spend = await createIndicator(org, { kind: 'KFI', unit: 'EUR' });
    await createIndicator(org, { kind: 'KFI', unit: 'EUR' });
    await spend.updateInitiative({ spend_indicator_id: spend.id });
    await org.admin.patch('/organisation', { currency: 'CHF' });
    expect(await org.leader.listRecords('indicator')).toMatchObject([{ unit: 'CHF' }, { unit: 'EUR' }]);
  });

  test('must be and stay a KFI of the same initiative', async ({ org }) => {
    const kpi = await createIndicator(org);
    const kfi = await createIndicator(org, { kind: 'KFI' });
    await expect(kpi.updateInitiative({ spend_indicator_id: kpi.id })).rejects.toThrow('invalid_reference');
    await expect(kpi.updateInitiative({ spend_indicator_id: kfi.id })).rejects.toThrow('invalid_reference');
    await kfi.updateInitiative({ spend_indicator_id: kfi.id });
    await expect(org.leader.updateRecord('indicator', kfi.id, { kind: 'KPI' })).rejects.toThrow(
      'invalid_reference',
    );
  });
});
