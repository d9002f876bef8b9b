import { getButton, getVisibleText } from './support/actions';
import { createBoard, getCard, insertTasks, listCardTitles } from './support/board';
import { expect, test } from './support/fixtures';
import { dragElement, getPoint, startDrag, swipeElement } from './support/gestures';

const TABLET_VIEWPORT = { width: 1024, height: 768 };

function getDragOptions(page, pointerType = 'mouse') {
  return { pointerType, activeIndicator: page.getByTestId('dragged-card') };
}

/** Returns a point in the lower half of a card, where a drop follows that card. */
async function getPointAfterCard(page, title) {
  const { x, y } = await getPoint(getCard(page, title));
  return { x, y: y + 15 };
}

/** Chromium logs an error for a vibration that precedes the page's first tap. */
function enableVibration(page) {
  return page.getByTestId('status-strip-todo').tap();
}

function collectPatchBodies(page) {
  const bodies = [];
  page.on('request', (request) => request.method() === 'PATCH' && bodies.push(request.postDataJSON()));
  return bodies;
}

/** Adds the title of each card in which a component renders to `renderedTitles`, through React's DevTools hook. */
function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  globalThis.renderedTitles = new Set();
  function visitFiber(fiber, parentTitle) {
    const title = fiber.memoizedProps?.task?.title ?? parentTitle;
    if (title && fiber.flags & PERFORMED_WORK_FLAG) globalThis.renderedTitles.add(title);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child, title);
  }
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}

test('acceptance check 2: a mouse or touch drag of a second card to Done shows 50%', async ({
  openApp,
  org,
}) => {
  const board = await createBoard(org, ['A', 'B', 'C', { title: 'D', status: 'done' }]);
  const page = await openApp(org.leader, { path: board.path, hasTouch: true });
  async function expectProgress(progress) {
    await expect(getVisibleText(page, `· ${progress}%`)).toBeVisible();
    await expect
      .poll(() => org.leader.getRecord('initiative', board.initiative.id))
      .toMatchObject({ progress });
  }
  await expectProgress(25);
  await enableVibration(page);
  const doneCell = page.getByTestId('status-strip-done');
  for (const pointerType of ['mouse', 'touch']) {
    await dragElement(page, getCard(page, 'B'), doneCell, getDragOptions(page, pointerType));
    await expectProgress(50);
    await getButton(page, 'Undo').click();
    await expectProgress(25);
    expect(await board.getStoredOrder()).toMatchObject({ todo: ['A', 'B', 'C'], done: ['D'] });
  }
});

test('acceptance check 8: a drag between or within columns appears on another device', async ({
  openApp,
  org,
}) => {
  const board = await createBoard(org, [
    'A',
    'B',
    'C',
    { title: 'X', status: 'done' },
    { title: 'Y', status: 'done' },
  ]);
  const page = await openApp(org.leader, { path: board.path, viewport: TABLET_VIEWPORT });
  const otherPage = await openApp(org.viewer, { path: board.path });
  await expect(getCard(otherPage, 'A')).toBeVisible();
  await expect(page.getByTestId('board-column-done')).toBeInViewport({ ratio: 1 });

  const drag = await startDrag(page, getCard(page, 'B'), getDragOptions(page));
  await drag.movePointer(await getPointAfterCard(page, 'X'));
  await expect(page.getByTestId('board-column-done').getByTestId('drop-indicator')).toBeVisible();
  await drag.releasePointer();
  await expect.poll(() => listCardTitles(otherPage, 'done'), { timeout: 5000 }).toEqual(['X', 'B', 'Y']);

  await dragElement(page, getCard(page, 'A'), await getPointAfterCard(page, 'C'), getDragOptions(page));
  await expect.poll(() => listCardTitles(otherPage, 'todo')).toEqual(['C', 'A']);
  expect(await listCardTitles(page, 'todo')).toEqual(['C', 'A']);
});

test('a swipe scrolls and writes nothing, a quick touch drag sends one move, and a tap opens', async ({
  openApp,
  org,
  server,
}) => {
  const board = await createBoard(org);
  await insertTasks(server, board.initiative, 13);
  const page = await openApp(org.leader, { path: board.path, hasTouch: true });
  const patchBodies = collectPatchBodies(page);
  await enableVibration(page);
  await swipeElement(page, getCard(page, 'Card 7'), { y: -200 });
  await expect(getButton(page.getByTestId('board-column-todo'), 'Add a card')).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, 'Card 1')).not.toBeInViewport();
  await getCard(page, 'Card 6').tap({ trial: true });
  expect(patchBodies).toEqual([]);

  await dragElement(
    page,
    getCard(page, 'Card 6'),
    await getPointAfterCard(page, 'Card 8'),
    getDragOptions(page, 'touch'),
  );
  await expect
    .poll(async () => (await board.getStoredOrder()).todo.slice(5, 8))
    .toEqual(['Card 7', 'Card 8', 'Card 6']);
  expect(patchBodies).toEqual([expect.not.objectContaining({ status: 'todo' })]);
  await expect(page).toHaveURL(board.path);

  await swipeElement(page, getCard(page, 'Card 7'), { x: -160 });
  await expect(page.getByTestId('board-column-in_progress')).toBeInViewport({ ratio: 0.5 });
  await getCard(page, 'Card 7').tap();
  await expect(getButton(page, 'Title: Card 7')).toBeVisible();
  expect(patchBodies).toHaveLength(1);
});

test('a card held at an edge scrolls the column and the Board', async ({ openApp, org, server }) => {
  const board = await createBoard(org);
  await insertTasks(server, board.initiative, 30);
  const page = await openApp(org.leader, { path: board.path, hasTouch: true });
  await enableVibration(page);
  const verticalDrag = await startDrag(page, getCard(page, 'Card 2'), getDragOptions(page, 'touch'));
  await verticalDrag.movePointer({ x: 170, y: 840 });
  await expect(getCard(page, 'Card 30')).toBeInViewport({ ratio: 1 });
  await verticalDrag.releasePointer();
  await expect.poll(async () => (await board.getStoredOrder()).todo.at(-1)).toBe('Card 2');

  const horizontalDrag = await startDrag(page, getCard(page, 'Card 25'), getDragOptions(page, 'touch'));
  await horizontalDrag.movePointer({ x: 380, y: 400 });
  await expect(page.getByTestId('board-column-done')).toBeInViewport({ ratio: 1 });
  await horizontalDrag.releasePointer();
  await expect.poll(board.getStoredOrder).toMatchObject({ done: ['Card 25'] });
});

test('a member drags only the cards assigned to them', async ({ openApp, org }) => {
  const board = await createBoard(org, ['Other', { title: 'Own', assignee_id: org.member.id }]);
  const page = await openApp(org.member, { path: board.path });
  const doneCell = page.getByTestId('status-strip-done');
  await dragElement(page, getCard(page, 'Other'), doneCell, {
    activeIndicator: getVisibleText(page, 'You can move only the tasks assigned to you.'),
  });
  await expect(getButton(page, /^Move to: /)).toHaveAccessibleName('Move to: Own');
  await expect(getButton(page, /^Add a card/)).toHaveCount(0);
  await dragElement(page, getCard(page, 'Own'), doneCell, getDragOptions(page));
  await expect.poll(board.getStoredOrder).toMatchObject({ todo: ['Other'], done: ['Own'] });
});

test('a 500-card Board mounts the visible cards, and a move renders only the affected ones', async ({
  openApp,
  org,
  server,
}) => {
  const board = await createBoard(org);
  await insertTasks(server, board.initiative, 500);
  const page = await openApp(org.leader, {
    path: board.path,
    beforeLoad: (newPage) => newPage.addInitScript(installRenderRecorder),
  });
  await expect(page.getByTestId('status-strip-todo')).toContainText('500');
  await expect(getCard(page, 'Card 12')).toBeVisible();
  const mountedTitles = await listCardTitles(page, 'todo');
  await page.evaluate(() => globalThis.renderedTitles.clear());

  const moveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await dragElement(
    page,
    getCard(page, 'Card 3'),
    page.getByTestId('status-strip-done'),
    getDragOptions(page),
  );
  await (await moveResponse).finished();
  await expect.poll(() => listCardTitles(page, 'done')).toEqual(['Card 3']);
  const renderedTitles = await page.evaluate(() => [...globalThis.renderedTitles]);
  expect(renderedTitles.filter((title) => mountedTitles.includes(title))).toEqual(['Card 3']);
  expect(await page.getByTestId('task-card').count()).toBeLessThan(40);
});
