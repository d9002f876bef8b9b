import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveFieldConflicts } from './conflicts';
import { applyFieldPaths } from './fieldPaths';

const INITIAL_RECORD = { title: 'a', due: 'a', custom: {} };

function applyWrites(writes) {
  let state = { record: INITIAL_RECORD, fieldWrites: {} };
  for (const [version, { changes, timestamp }] of writes.entries()) {
    const write = { timestamp, version, member_id: 'member' };
    const { acceptedChanges, fieldWrites } = resolveFieldConflicts({
      ...state,
      changes,
      write,
      baseVersion: 0,
    });
    state = { record: applyFieldPaths(state.record, acceptedChanges), fieldWrites };
  }
  return state.record;
}

test('every arrival order gives the record that the order of updated_at gives', () => {
  const changesArbitrary = fc.dictionary(
    fc.constantFrom('title', 'due', 'custom.first', 'custom.second'),
    fc.constantFrom('a', 'b', null),
  );
  const arrivalsArbitrary = fc.array(changesArbitrary).chain((changesList) =>
    fc.shuffledSubarray(
      changesList.map((changes, timestamp) => ({ changes, timestamp })),
      { minLength: changesList.length },
    ),
  );
  fc.assert(
    fc.property(arrivalsArbitrary, (writes) => {
      const chronologicalWrites = writes.toSorted((first, second) => first.timestamp - second.timestamp);
      expect(applyWrites(writes)).toEqual(
        chronologicalWrites.reduce((record, { changes }) => applyFieldPaths(record, changes), INITIAL_RECORD),
      );
    }),
  );
});
