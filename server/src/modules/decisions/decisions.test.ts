import pg from 'pg';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../test/fixtures';

// Installed before the server starts, because it binds the query method of each connection once.
const querySpy = vi.spyOn(pg.Client.prototype, 'query');

async function createInitiativeWithHours(org, values, hoursByDate: Record<string, number>) {
  const initiative = await org.leader.createRecord('initiative', values);
  const task = await org.leader.createRecord('task', { initiative_id: initiative.id });
  for (const [date, hours] of Object.entries(hoursByDate)) {
    await org.member.createRecord('time_entry', { task_id: task.id, work_date: date, hours });
  }
  return initiative;
}

describe('approval', () => {
  test("records the member, and dates the decision in the organisation's time zone", async ({ server }) => {
    const org = await server.createOrganisation({ time_zone: 'Pacific/Auckland' });
    const { id, approved_by } = await org.leader.createRecord('decision', {
      updated_at: '2024-03-01T00:00:00Z',
    });
    expect(approved_by).toBeNull();

    const approval = { status: 'approved', updated_at: '2024-03-11T20:00:00Z' };
    const expected = { approved_by: org.admin.id, decided_on: '2024-03-12' };
    expect(await org.admin.updateRecord('decision', id, approval)).toMatchObject(expected);
    expect(await org.leader.updateRecord('decision', id, { status: 'completed' })).toMatchObject(expected);
    expect((await org.leader.updateRecord('decision', id, { status: 'proposed' })).approved_by).toBeNull();
  });

  test('cannot be attributed to another member', async ({ org }) => {
    const values = { title: 'Expand', status: 'approved', approved_by: org.viewer.id };
    expect((await org.leader.post('/decisions', values)).status).toBe(400);
  });
});

describe('links', () => {
  test('a write on either side updates and emits the other', async ({ org }) => {
    const { socket, listPayloads } = await org.viewer.connectSocket();
    const decision = await org.leader.createRecord('decision');
    const initiative = await org.leader.createRecord('initiative', { decision_ids: [decision.id] });
    await expect
      .poll(() => listPayloads('decision.changed').at(-1))
      .toMatchObject({ initiative_ids: [initiative.id], health: 'green' });

    await org.leader.updateRecord('decision', decision.id, { initiative_ids: [] });
    await expect.poll(() => listPayloads('initiative.changed').at(-1)).toMatchObject({ decision_ids: [] });
    socket.close();
  });

  test('a write on either side is recorded in the history of the other', async ({ org }) => {
    const decision = await org.leader.createRecord('decision');
    const initiative = await org.admin.createRecord('initiative', { decision_ids: [decision.id] });
    await org.leader.updateRecord('decision', decision.id, { initiative_ids: [] });
    const listEvents = ({ id }) => org.viewer.listRecords('activity_event', { entity_id: id });
    expect(await listEvents(decision)).toMatchObject([
      { actor_id: org.leader.id, changes: { initiative_ids: { new: [] } } },
      { actor_id: org.admin.id, changes: { initiative_ids: { old: [], new: [initiative.id] } } },
      { action: 'create' },
    ]);
    expect(await listEvents(initiative)).toMatchObject([
      { actor_id: org.leader.id, changes: { decision_ids: { old: [decision.id], new: [] } } },
      { action: 'create' },
    ]);
  });

  test('an earlier offline write does not remove a link that the other side added later', async ({ org }) => {
    const decision = await org.leader.createRecord('decision', { updated_at: '2024-03-01T00:00:00Z' });
    const first = await org.leader.createRecord('initiative');
    const second = await org.admin.createRecord('initiative', { decision_ids: [decision.id] });
    const { status, body } = await org.leader.patch(`/decisions/${decision.id}`, {
      initiative_ids: [first.id],
      updated_at: '2024-03-02T00:00:00Z',
    });
    expect([status, body.current_entity.initiative_ids]).toEqual([409, [second.id]]);
  });

  test('a member whose unseen link is replaced gets an overwrite notice', async ({ org }) => {
    const initiative = await org.leader.createRecord('initiative');
    await org.admin.createRecord('decision', { initiative_ids: [initiative.id] });
    await org.leader.updateRecord('initiative', initiative.id, {
      decision_ids: [],
      base_version: initiative.version,
    });
    expect(await org.admin.listRecords('overwrite_notice')).toMatchObject([
      { entity_id: initiative.id, overwritten_fields: ['decision_ids'] },
    ]);
  });

  test('deleting a decision removes its links and comments, and keeps its initiatives', async ({ org }) => {
    const initiative = await org.leader.createRecord('initiative');
    const { id } = await org.leader.createRecord('decision', { initiative_ids: [initiative.id] });
    const comment = await org.viewer.createRecord('comment', { target_type: 'decision', target_id: id });
    await org.leader.deleteRecord('decision', id);
    expect((await org.leader.getRecord('initiative', initiative.id)).decision_ids).toEqual([]);
    expect((await org.viewer.get(`/comments/${comment.id}`)).status).toBe(404);
  });
});

describe('GET /alignment', () => {
  test('counts an initiative that serves two decisions once, and in full under each', async ({ org }) => {
    const first = await org.leader.createRecord('decision', { status: 'approved' });
    const second = await org.leader.createRecord('decision', { status: 'completed' });
    const proposed = await org.leader.createRecord('decision');
    const unserved = await org.leader.createRecord('decision', {
      status: 'approved',
      review_date: '2024-01-01',
    });
    await createInitiativeWithHours(org, { decision_ids: [first.id, second.id] }, { '2024-03-04': 6 });
    await createInitiativeWithHours(org, { decision_ids: [first.id] }, { '2024-03-04': 1.5 });
    const unaligned = await createInitiativeWithHours(
      org,
      { decision_ids: [proposed.id] },
      { '2024-03-04': 2 },
    );

    expect((await org.viewer.get('/alignment?start_date=2024-03-01&end_date=2024-03-31')).body).toEqual({
      total_hours: 9.5,
      aligned_hours: 7.5,
      hours_by_decision: [
        { id: first.id, hours: 7.5 },
        { id: second.id, hours: 6 },
      ],
      hours_by_unaligned_initiative: [{ id: unaligned.id, hours: 2 }],
      decision_ids_without_initiative: [unserved.id],
      initiative_ids_without_decision: [unaligned.id],
      decision_ids_past_review: [unserved.id],
    });
  });

  test('includes both ends of the period, and only the own organisation', async ({ org, server }) => {
    const hoursByDate = { '2024-03-03': 1, '2024-03-04': 2, '2024-03-05': 4, '2024-03-06': 8 };
    await createInitiativeWithHours(org, {}, hoursByDate);
    await createInitiativeWithHours(await server.createOrganisation(), {}, hoursByDate);
    const getTotalHours = async (query) => (await org.viewer.get(`/alignment?${query}`)).body.total_hours;
    expect(await getTotalHours('start_date=2024-03-04&end_date=2024-03-05')).toBe(6);
    expect(await getTotalHours('start_date=2024-03-05')).toBe(12);
    expect(await getTotalHours('')).toBe(15);
  });

  test("day_count ends on the organisation's current date", async ({ server }) => {
    const org = await server.createOrganisation({ time_zone: 'Pacific/Auckland' });
    server.clock.setTime('2024-03-04T20:00:00Z');
    await createInitiativeWithHours(
      org,
      {},
      { '2024-03-03': 1, '2024-03-04': 2, '2024-03-05': 4, '2024-03-06': 8 },
    );
    expect((await org.viewer.get('/alignment?day_count=2')).body.total_hours).toBe(6);
    expect((await org.viewer.get('/alignment?day_count=2&end_date=2024-03-04')).status).toBe(400);
  });

  test('refuses a reversed period', async ({ org }) => {
    const { status, body } = await org.viewer.get('/alignment?start_date=2024-03-05&end_date=2024-03-04');
    expect([status, Object.keys(body.field_errors)]).toEqual([400, ['end_date']]);
  });
});

test('the Portfolio and decision lists use a fixed number of SQL statements', async ({ org }) => {
  const unit = await org.admin.createRecord('org_unit');
  const paths = ['/initiatives', `/initiatives?org_unit_id=${unit.id}`, '/decisions', '/alignment'];

  async function addDecisions(count: number) {
    for (let index = 0; index < count; index++) {
      const { id } = await org.leader.createRecord('decision', { status: 'approved' });
      await createInitiativeWithHours(org, { decision_ids: [id], org_unit_id: unit.id }, { '2024-03-04': 1 });
    }
  }

  /** Counts the statements of the request's transaction, which excludes those of background jobs. */
  async function countStatements(path: string) {
    const { mock } = querySpy.mockClear();
    expect((await org.viewer.get(path)).status).toBe(200);
    const calls = mock.calls.map(([text], index) => ({ text: String(text), client: mock.contexts[index] }));
    const beginIndex = calls.findIndex(({ text }) => text.includes('enter_as_member'));
    const statements = calls.slice(beginIndex).filter(({ client }) => client === calls[beginIndex].client);
    return statements.findIndex(({ text }) => text === 'commit') - 1;
  }

  for (const decisionCount of [1, 15]) {
    await addDecisions(decisionCount);
    const statementCounts = [];
    for (const path of paths) statementCounts.push(await countStatements(path));
    expect(statementCounts).toEqual([1, 2, 2, 2]);
  }
});
