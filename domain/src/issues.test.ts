import { expect, test } from 'vitest';
import { ISSUE_STATUSES } from './entities';
import { assertIssueTransition } from './issues';

const ALLOWED_TRANSITIONS = ['open>in_progress', 'in_progress>resolved', 'resolved>closed', 'resolved>open'];

test.each(ISSUE_STATUSES.flatMap((from) => ISSUE_STATUSES.map((to) => [from, to] as const)))(
  'transition from %s to %s',
  (from, to) => {
    const assertTransition = () =>
      assertIssueTransition({ status: from, resolution: 'Note' }, { status: to, resolution: 'Note' });
    if (from === to || ALLOWED_TRANSITIONS.includes(`${from}>${to}`)) expect(assertTransition).not.toThrow();
    else expect(assertTransition).toThrow(`status cannot change from ${from} to ${to}`);
  },
);

test.each([null, ''])('resolving with the resolution %j is refused', (resolution) => {
  expect(() =>
    assertIssueTransition({ status: 'in_progress', resolution: null }, { status: 'resolved', resolution }),
  ).toThrow('resolution is required');
});
