import { readFile, writeFile } from 'node:fs/promises';

import { memoize } from 'es-toolkit/function';

import { expect, test } from './fixtures';

const getCdpSession = memoize((page) => page.context().newCDPSession(page));

/** Locates the visible elements with `testId`; screens beneath the current one stay in the DOM. */
export function findAll(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function findFirst(page, testId) {
  return findAll(page, testId).first();
}

export async function tapEach(page, ...testIds) {
  for (const testId of testIds) await findFirst(page, testId).click();
}

export async function fillFields(page, valuesByTestId) {
  for (const [testId, value] of Object.entries(valuesByTestId))
    await findFirst(page, testId).fill(String(value));
}

export async function expectTexts(page, textsByTestId) {
  for (const [testId, text] of Object.entries(textsByTestId))
    await expect(findFirst(page, testId)).toHaveText(text);
}

/** Returns the page position at the fractions `x` and `y` of the box of `locator`. */
export async function getPoint(locator, x = 0.5, y = 0.5) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Sends real touch events along `waypoints`, and leaves the finger down. */
export async function startTouchDrag(page, waypoints, stepsPerSegment = 8) {
  const session = await getCdpSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [waypoints[0]]);
  for (const [index, to] of waypoints.slice(1).entries()) {
    const from = waypoints[index];
    for (let step = 1; step <= stepsPerSegment; step += 1) {
      const fraction = step / stepsPerSegment;
      await sendTouch('touchMove', [
        { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
      ]);
    }
  }
  return {
    moveTo: (point) => sendTouch('touchMove', [point]),
    release: () => sendTouch('touchEnd', []),
    cancel: () => sendTouch('touchCancel', []),
  };
}

export async function dragByTouch(page, ...waypoints) {
  const touch = await startTouchDrag(page, waypoints);
  await touch.release();
}

/** Each position is `[x, y]`, as fractions of the board. */
export async function drawOnBoard(page, ...positions) {
  const points = await Promise.all(
    positions.map(([x, y]) => getPoint(findFirst(page, 'board-surface'), x, y)),
  );
  if (points.length === 1) await page.touchscreen.tap(points[0].x, points[0].y);
  else await dragByTouch(page, ...points);
}

export async function downloadFile(page, testId) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapEach(page, testId)]);
  return readFile(await download.path());
}

export async function uploadFile(page, testId, content) {
  const path = test.info().outputPath('upload');
  await writeFile(path, content);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapEach(page, testId)]);
  await chooser.setFiles(path);
}

export function readPngSize(png) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

/** The next transaction fails at its commit, after all of its statements have run. */
export async function failNextCommit(page) {
  await page.evaluate(() => {
    window.failNextStatement = 'commit';
  });
}

/** Fixes `Date.now()` at `offsetSeconds` from a constant instant. Timers keep running. */
export function setDeviceTime(page, offsetSeconds) {
  return page.clock.setFixedTime(Date.UTC(2027, 2, 13, 15, 0, offsetSeconds));
}
