import { measureDistance } from '@/lib/geometry';

import {
  dragByTouch,
  drawOnBoard,
  expectTexts,
  findAll,
  findFirst,
  getPoint,
  startTouchDrag,
  tapEach,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { importRoster, saveWithName, setUpTeam } from './support/flows';

test.beforeEach(async ({ page }) => {
  await setUpTeam(page);
  await tapEach(page, 'tab-board');
});

/** Pieces follow strokes in the DOM, with the ball last; `index` counts back from the end. */
async function expectPieceNear(page, index, [x, y], maxDistance = 3) {
  const expected = await getPoint(findFirst(page, 'board-surface'), x, y);
  await expect
    .poll(async () =>
      measureDistance(
        await getPoint(page.locator(`div[data-testid="board-item"]:nth-last-child(${index})`)),
        expected,
      ),
    )
    .toBeLessThan(maxDistance);
}

test('a stroke appears while it is being drawn', async ({ page }) => {
  const surface = findFirst(page, 'board-surface');
  await startTouchDrag(page, [
    await getPoint(surface, 0.2, 0.2),
    await getPoint(surface, 0.8, 0.8),
  ]);
  await expect
    .poll(async () => (await findFirst(page, 'unfinished-stroke').boundingBox()).width)
    .toBeGreaterThan(100);
});

test('Move takes a stroke', async ({ page }) => {
  await tapEach(page, 'tool-line');
  await drawOnBoard(page, [0.3, 0.2], [0.7, 0.3]);
  await tapEach(page, 'tool-move');
  await drawOnBoard(page, [0.5, 0.25], [0.5, 0.75]);
  const expected = await getPoint(findFirst(page, 'board-surface'), 0.5, 0.75);
  await expect
    .poll(async () => measureDistance(await getPoint(findFirst(page, 'board-item')), expected))
    .toBeLessThan(3);
});

test('Erase removes only the touched item', async ({ page }) => {
  await tapEach(page, 'tool-cone');
  await drawOnBoard(page, [0.3, 0.3]);
  await drawOnBoard(page, [0.7, 0.7]);
  await tapEach(page, 'tool-erase');
  await drawOnBoard(page, [0.7, 0.7]);
  await expect(findAll(page, 'board-item')).toHaveCount(1);
  await expectPieceNear(page, 1, [0.3, 0.3]);
});

test('an unsaved board survives a change of mode and a restart, in its own mode', async ({
  page,
}) => {
  await drawOnBoard(page, [0.3, 0.3], [0.7, 0.6]);
  await tapEach(page, 'tab-lineup', 'mode-women');
  await expect(findAll(page, 'empty-slot')).toHaveCount(12);
  await page.reload();
  await tapEach(page, 'tab-board', 'tool-token', 'token-formation', 'formation-option');
  await expect(findAll(page, 'board-item')).toHaveCount(11);
});

test('undoing Clear brings a board back in its own mode', async ({ page }) => {
  await drawOnBoard(page, [0.3, 0.3], [0.7, 0.6]);
  await tapEach(page, 'tab-lineup', 'mode-women');
  await expect(findAll(page, 'empty-slot')).toHaveCount(12);
  await tapEach(page, 'tab-board', 'tool-clear', 'tool-undo');
  await tapEach(page, 'tool-token', 'token-formation', 'formation-option');
  await expect(findAll(page, 'board-item')).toHaveCount(11);
});

test('a lineup loads as numbered tokens', async ({ page }) => {
  await importRoster(page, 'G');
  await tapEach(
    page,
    'tab-lineup',
    'lineup-auto',
    'tab-board',
    'board-menu',
    'board-lineup',
    'load-lineup-row',
  );
  await expect(findAll(page, 'board-item')).toHaveText([...'AAAMMMDDD1']);
});

test('Mirror is one undo step', async ({ page }) => {
  await tapEach(page, 'tool-cone');
  await drawOnBoard(page, [0.2, 0.4]);
  await tapEach(page, 'board-menu', 'board-mirror');
  await expectPieceNear(page, 1, [0.8, 0.4]);
  await tapEach(page, 'tool-undo');
  await expectPieceNear(page, 1, [0.2, 0.4]);
});

test('dragging the timeline scrubs to a later step', async ({ page }) => {
  await tapEach(page, 'board-menu', 'board-starters', 'starter-give-and-go');
  const timeline = findFirst(page, 'step-timeline');
  await dragByTouch(page, await getPoint(timeline, 0.1), await getPoint(timeline, 0.9));
  await expectTexts(page, { 'step-caption': 'Catch and shoot.' });
});

test('a give-and-go drawn as three strokes plays to their ends, also after a restart', async ({
  page,
}) => {
  const [top, wing, cut, ball] = [
    [0.4, 0.45],
    [0.8, 0.3],
    [0.45, 0.22],
    [0.45, 0.45],
  ];
  async function expectPlayback() {
    await tapEach(page, 'step-1');
    await expectPieceNear(page, 3, top);
    await tapEach(page, 'step-play');
    // A caught ball rests at the edge of its receiver.
    await expectPieceNear(page, 1, cut, 15);
    await expectPieceNear(page, 2, wing);
    await expectPieceNear(page, 3, cut);
  }

  await tapEach(page, 'tool-token', 'token-M');
  await drawOnBoard(page, top);
  await drawOnBoard(page, wing);
  await tapEach(page, 'tool-ball');
  await drawOnBoard(page, ball);
  await tapEach(page, 'tool-dashed');
  await drawOnBoard(page, ball, wing);
  await tapEach(page, 'step-add', 'tool-arrow');
  await drawOnBoard(page, top, cut);
  await tapEach(page, 'step-add', 'tool-dashed');
  await drawOnBoard(page, wing, cut);
  await expectPlayback();

  await saveWithName(page, 'board-save', 'Give-and-go');
  await expectTexts(page, { toast: 'Saved: Give-and-go' });
  await page.reload();
  await expectPlayback();
});
