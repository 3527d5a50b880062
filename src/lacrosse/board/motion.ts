import { findById } from '@/lib/collections';
import {
  addPoints,
  findNearestIndex,
  interpolatePoint,
  measureDistance,
  subtractPoints,
  warpPolyline,
  type Point,
} from '@/lib/geometry';

import { getFieldGeometry } from '../field';
import type { Variant } from '../formats';
import { roundPoint, traceStroke } from './strokes';
import {
  listPieces,
  listStrokes,
  type BoardItem,
  type Piece,
  type Play,
  type Stroke,
} from './types';

// Distances are fractions of the field length.
const BIND_DISTANCE = 0.05;
const CARRY_DISTANCE = 0.07;
/** A caught ball rests this far from the centre of its receiver, clear of the number. */
const CATCH_OFFSET = 0.034;

type Positions = Record<string, Point>;

/** The motion of one step, by piece id. */
export interface Frame {
  startPositions: Positions;
  endPositions: Positions;
  /** Only the pieces that move have a path. */
  paths: Partial<Record<string, Point[]>>;
}

interface StepState extends Frame {
  tokens: Piece[];
  balls: Piece[];
  carrierByBall: Partial<Record<string, Piece>>;
  /** Field width divided by field length. */
  aspectRatio: number;
}

function scaleToLength({ aspectRatio }: StepState, point: Point): Point {
  return { x: point.x * aspectRatio, y: point.y };
}

function findNearestPiece(
  state: StepState,
  point: Point,
  pieces: Piece[],
  positions: Positions,
  maxDistance = BIND_DISTANCE,
): Piece | undefined {
  const candidates = pieces.map((piece) => scaleToLength(state, positions[piece.id]));
  return pieces[findNearestIndex(scaleToLength(state, point), candidates, maxDistance)];
}

function setPath(state: StepState, piece: Piece, path: Point[]): void {
  state.paths[piece.id] = path;
  state.endPositions[piece.id] = path[path.length - 1];
}

function getEnd({ points }: Stroke): Point {
  return points[points.length - 1];
}

/** Returns `stroke` itself if nothing changed, so that its view is not rendered again. */
function updateStroke(stroke: Stroke, points: Point[], actor?: Piece, receiver?: Piece): Stroke {
  const updated = {
    ...stroke,
    points: points.map(roundPoint),
    actorId: actor?.id ?? null,
    receiverId: receiver?.id ?? null,
  };
  const isUnchanged =
    updated.actorId === stroke.actorId &&
    updated.receiverId === stroke.receiverId &&
    updated.points.every((point, index) => measureDistance(point, stroke.points[index]) === 0);
  return isUnchanged ? stroke : updated;
}

function resolveRun(state: StepState, stroke: Stroke): Stroke {
  const { tokens, startPositions } = state;
  const runner =
    findById(tokens, stroke.actorId) ??
    findNearestPiece(state, stroke.points[0], tokens, startPositions);
  if (!runner) return updateStroke(stroke, stroke.points);
  const run = updateStroke(
    stroke,
    warpPolyline(stroke.points, startPositions[runner.id], getEnd(stroke)),
    runner,
  );
  setPath(state, runner, traceStroke(run));
  return run;
}

/** A pass may start on the ball or on the token that carries it. */
function findPassedBall(state: StepState, stroke: Stroke): Piece | undefined {
  const { balls, tokens, startPositions, carrierByBall } = state;
  const ball =
    findById(balls, stroke.actorId) ??
    findNearestPiece(state, stroke.points[0], balls, startPositions);
  if (ball) return ball;
  const passer = findNearestPiece(state, stroke.points[0], tokens, startPositions);
  return passer && balls.find(({ id }) => carrierByBall[id] === passer);
}

function findReceiver(
  state: StepState,
  stroke: Stroke,
  passer: Piece | undefined,
): Piece | undefined {
  const teammates = state.tokens.filter(
    (token) => !passer || (token !== passer && token.side === passer.side),
  );
  return (
    findById(teammates, stroke.receiverId) ??
    findNearestPiece(state, getEnd(stroke), teammates, state.endPositions)
  );
}

function getCatchPoint(state: StepState, receiver: Piece, origin: Point): Point {
  const center = state.endPositions[receiver.id];
  const distance = measureDistance(scaleToLength(state, center), scaleToLength(state, origin));
  return interpolatePoint(center, origin, CATCH_OFFSET / Math.max(distance, CATCH_OFFSET));
}

function resolvePass(state: StepState, stroke: Stroke): Stroke {
  const ball = findPassedBall(state, stroke);
  if (!ball) return updateStroke(stroke, stroke.points);
  const origin = state.startPositions[ball.id];
  const receiver = findReceiver(state, stroke, state.carrierByBall[ball.id]);
  const pass = updateStroke(
    stroke,
    [origin, receiver ? getCatchPoint(state, receiver, origin) : getEnd(stroke)],
    ball,
    receiver,
  );
  setPath(state, ball, pass.points);
  return pass;
}

/** Resolves runs before passes, because a pass ends where its receiver's run does. */
function resolveStep(state: StepState, strokes: Stroke[]): Stroke[] {
  const { balls, tokens, startPositions, carrierByBall, paths } = state;
  for (const { id } of balls) {
    carrierByBall[id] ??= findNearestPiece(
      state,
      startPositions[id],
      tokens,
      startPositions,
      CARRY_DISTANCE,
    );
  }
  const runs = strokes
    .filter(({ kind }) => kind === 'arrow' || kind === 'curve')
    .map((stroke) => resolveRun(state, stroke));
  const passes = strokes
    .filter(({ kind }) => kind === 'dashed')
    .map((stroke) => resolvePass(state, stroke));
  for (const ball of balls) {
    const pass = passes.findLast(({ actorId }) => actorId === ball.id);
    const carrier = carrierByBall[ball.id];
    const carrierPath = carrier && paths[carrier.id];
    if (pass) {
      carrierByBall[ball.id] = findById(tokens, pass.receiverId);
    } else if (carrierPath) {
      const offset = subtractPoints(startPositions[ball.id], startPositions[carrier.id]);
      setPath(
        state,
        ball,
        carrierPath.map((point) => addPoints(point, offset)),
      );
    }
  }
  return [...runs, ...passes];
}

/**
 * Binds each run and pass to its piece and attaches it to that piece's position in its step, which
 * propagates an edit to the later steps. Returns the updated play and one frame per step.
 */
export function resolveMotion(play: Play, variant: Variant): { play: Play; frames: Frame[] } {
  const { width, length } = getFieldGeometry(variant);
  const pieces = listPieces(play);
  const shared = {
    tokens: pieces.filter(({ kind }) => kind === 'token'),
    balls: pieces.filter(({ kind }) => kind === 'ball'),
    carrierByBall: {},
    aspectRatio: width / length,
  };
  const resolvedById = new Map<string, BoardItem>();
  let positions: Positions = Object.fromEntries(pieces.map(({ id, points }) => [id, points[0]]));
  const frames = play.captions.map((_, step): Frame => {
    const frame = { startPositions: positions, endPositions: { ...positions }, paths: {} };
    for (const stroke of resolveStep({ ...shared, ...frame }, listStrokes(play, step)))
      resolvedById.set(stroke.id, stroke);
    positions = frame.endPositions;
    return frame;
  });
  return {
    frames,
    play: {
      captions: play.captions,
      items: play.items.map((item) => resolvedById.get(item.id) ?? item),
    },
  };
}
