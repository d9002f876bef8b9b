import { getButton } from './actions';
import { expect, test as baseTest } from './fixtures';

/** A Thursday in week 1 of 2027. */
const DEFAULT_TIME = '2027-01-07T10:00:00Z';

export const test = baseTest.extend({
  /** `openApp` with the device clock running from `time`. */
  openAppAt: async ({ openApp }, provideValue) => {
    await provideValue((account, { time = DEFAULT_TIME, ...options }) => {
      return openApp(account, {
        ...options,
        beforeLoad: (page) => page.clock.install({ time: new Date(time) }),
      });
    });
  },
  /** Creates a task of `org.member` in the initiative "Procurement". */
  createTask: async ({ org, server }, provideValue) => {
    server.clock.setTime(DEFAULT_TIME);
    const initiative = await org.leader.createRecord('initiative', { name: 'Procurement' });
    await provideValue((title, values = {}) =>
      org.leader.createRecord('task', {
        initiative_id: initiative.id,
        assignee_id: org.member.id,
        title,
        ...values,
      }),
    );
  },
});

/** Fills the duration of the open Log time sheet and presses Save. */
export async function saveDuration(page, duration) {
  await page.getByLabel('Duration').fill(duration);
  await getButton(page, 'Save').click();
}

/** Logs time in an empty cell of the Timesheet. */
export async function logCell(page, title, weekday, duration) {
  await getButton(page, `${title}, ${weekday}: 0:00`).click();
  await saveDuration(page, duration);
  await expect(page.getByRole('dialog')).toBeHidden();
}
