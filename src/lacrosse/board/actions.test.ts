import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { measureDistance } from '@/lib/geometry';
import { pushSnapshot, redoSnapshot, undoSnapshot } from '@/lib/history';
import { MENS_FULL_FIELD } from '@test/support/builders';

import { createProjection, projectPoint } from '../field';
import { MODES } from '../formats';
import { applyBoardAction } from './actions';
import { findTouchedItem } from './hit-test';
import { resolveMotion } from './motion';
import { createPiece } from './pieces';
import { listStarterPlays } from './starter-plays';
import { createStroke, roundPoint } from './strokes';
import { EMPTY_PLAY, isStroke, listStrokes, STROKE_KINDS } from './types';

const buildToken = (id, x, y) => createPiece(id, { x, y }, { kind: 'token', label: id });
const buildBall = (x, y) => createPiece('ball', { x, y }, { kind: 'ball' });
const buildStroke = (id, kind, step, [x1, y1], [x2, y2]) =>
  createStroke({ id, kind, step, color: '#ffffff' }, [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);

const applyAction = (play, action) => applyBoardAction(play, action, MENS_FULL_FIELD);
const buildPlay = (stepCount, ...items) =>
  items.reduce((play, item) => applyAction(play, { type: 'add', item }), {
    items: [],
    captions: Array(stepCount).fill(''),
  });
const getFinalPositions = (play) => resolveMotion(play, MENS_FULL_FIELD).frames.at(-1).endPositions;

const EMPTY_HISTORY = { past: [], present: EMPTY_PLAY, future: [] };
const pushAction = (history, action) => pushSnapshot(history, applyAction(history.present, action));
const addArrow = (history, index) =>
  pushAction(history, {
    type: 'add',
    item: buildStroke(`arrow${index}`, 'arrow', 0, [0, 0], [1, 1]),
  });

describe('history', () => {
  test('holds 100 steps', () => {
    expect(
      range(101).reduce(undoSnapshot, range(101).reduce(addArrow, EMPTY_HISTORY)).present.items,
    ).toHaveLength(1);
  });

  test('a new action clears the redo stack', () => {
    expect(addArrow(undoSnapshot(addArrow(EMPTY_HISTORY, 0)), 1).future).toEqual([]);
  });

  test('an erase that misses keeps the redo stack', () => {
    expect(
      pushAction(undoSnapshot(addArrow(EMPTY_HISTORY, 0)), { type: 'erase', itemId: 'missing' })
        .future,
    ).toHaveLength(1);
  });

  test('undoing any actions returns the first board, and redoing them returns the last', () => {
    const coordinate = fc.integer({ min: 0, max: 5 }).map((value) => value / 5);
    const position = fc.tuple(coordinate, coordinate);
    const itemId = fc.nat(10).map(String);
    const step = fc.nat(2);
    const action = fc.oneof(
      position.map(([x, y]) => ({ type: 'add', item: buildToken('', x, y) })),
      position.map(([x, y]) => ({ type: 'add', item: buildBall(x, y) })),
      fc
        .tuple(fc.constantFrom(...STROKE_KINDS), step, position, position)
        .map((args) => ({ type: 'add', item: buildStroke('', ...args) })),
      fc.record({
        type: fc.constant('move'),
        itemId,
        step,
        offset: fc.record({ x: coordinate, y: coordinate }),
      }),
      fc.record({ type: fc.constant('erase'), itemId }),
      fc.record({
        type: fc.constantFrom('clear', 'mirror', 'addStep', 'deleteStep', 'setCaption'),
        step,
        caption: fc.string(),
      }),
    );
    fc.assert(
      fc.property(fc.array(action, { maxLength: 40, size: 'max' }), (actions) => {
        const buildFirstBoard = () =>
          buildPlay(
            1,
            buildToken('start', 0.2, 0.2),
            buildStroke('run', 'arrow', 0, [0.2, 0.2], [0.4, 0.4]),
          );
        const withIds = actions.map((entry, index) => ({
          ...entry,
          item: { ...entry.item, id: String(index) },
        }));
        const edited = withIds.reduce(pushAction, { ...EMPTY_HISTORY, present: buildFirstBoard() });
        const undone = actions.reduce(undoSnapshot, edited);
        expect(undone.present).toEqual(buildFirstBoard());
        expect(actions.reduce(redoSnapshot, undone).present).toEqual(
          withIds.reduce(applyAction, buildFirstBoard()),
        );
      }),
    );
  });
});

describe('motion', () => {
  const FIRST_RUN = buildStroke('first', 'arrow', 0, [0.21, 0.51], [0.4, 0.3]);
  const SECOND_RUN = buildStroke('second', 'arrow', 1, [0.4, 0.3], [0.6, 0.1]);

  test('an arrow from a token is its run', () => {
    expect(getFinalPositions(buildPlay(1, buildToken('a', 0.2, 0.5), FIRST_RUN)).a).toEqual({
      x: 0.4,
      y: 0.3,
    });
  });

  test('a ball beside a player travels with the player', () => {
    expect(
      roundPoint(
        getFinalPositions(buildPlay(1, buildToken('a', 0.2, 0.5), buildBall(0.25, 0.5), FIRST_RUN))
          .ball,
      ),
    ).toEqual({ x: 0.45, y: 0.3 });
  });

  test('a dashed line from the ball is a shot to its end', () => {
    expect(
      getFinalPositions(
        buildPlay(1, buildBall(0.5, 0.4), buildStroke('shot', 'dashed', 0, [0.5, 0.4], [0.5, 0.1])),
      ).ball,
    ).toEqual({ x: 0.5, y: 0.1 });
  });

  test('a pass follows its receiver when the receiver is moved', () => {
    const play = buildPlay(
      1,
      buildBall(0.5, 0.8),
      buildToken('a', 0.5, 0.5),
      buildStroke('pass', 'dashed', 0, [0.5, 0.8], [0.5, 0.5]),
    );
    const { a, ball } = getFinalPositions(
      applyAction(play, { type: 'move', itemId: 'a', step: 0, offset: { x: 0, y: -0.3 } }),
    );
    expect(measureDistance(a, ball)).toBeLessThan(0.04);
  });

  test('moving a token in a later step moves the end of its earlier run and the start of its next', () => {
    const play = applyAction(buildPlay(2, buildToken('a', 0.2, 0.5), FIRST_RUN, SECOND_RUN), {
      type: 'move',
      itemId: 'a',
      step: 1,
      offset: { x: 0.1, y: 0 },
    });
    expect([listStrokes(play, 0)[0].points[1], listStrokes(play, 1)[0].points[0]]).toEqual(
      Array(2).fill({ x: 0.5, y: 0.3 }),
    );
  });

  test('deleting a step starts the next run where the token now stands', () => {
    const play = applyAction(buildPlay(2, buildToken('a', 0.2, 0.5), FIRST_RUN, SECOND_RUN), {
      type: 'deleteStep',
      step: 0,
    });
    expect(listStrokes(play, 0)[0].points).toEqual([
      { x: 0.2, y: 0.5 },
      { x: 0.6, y: 0.1 },
    ]);
  });

  test.each(MODES)(
    'every stroke of the eight starter plays moves a piece on the field of %s',
    (mode) => {
      const plays = listStarterPlays(mode, 'en');
      expect(plays).toHaveLength(8);
      expect(
        plays.flatMap(({ id, items }) =>
          items.filter((item) => isStroke(item) && !item.actorId).map((item) => `${id}/${item.id}`),
        ),
      ).toEqual([]);
    },
  );
});

test('mirroring moves a token from x = 0.2 to x = 0.8', () => {
  expect(
    applyAction(buildPlay(1, buildToken('a', 0.2, 0.5)), { type: 'mirror' }).items[0].points,
  ).toEqual([{ x: 0.8, y: 0.5 }]);
});

describe('hit testing', () => {
  const play = buildPlay(
    1,
    buildToken('lower', 0.5, 0.5),
    buildToken('upper', 0.5, 0.5),
    buildStroke('line', 'line', 0, [0, 0.2], [1, 0.2]),
  );
  const projection = createProjection(MENS_FULL_FIELD, { width: 300, height: 450 });

  test.each([
    [0.5, 'upper'],
    [0.22, 'line'],
    [0.9, undefined],
  ])('a touch at y = %s finds %s', (y, expectedId) => {
    const [frame] = resolveMotion(play, MENS_FULL_FIELD).frames;
    expect(
      findTouchedItem(play, 0, frame, projection, projectPoint(projection, { x: 0.5, y }))?.id,
    ).toBe(expectedId);
  });
});
