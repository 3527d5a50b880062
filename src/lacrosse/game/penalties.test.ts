import { formatDuration, MINUTE_MS } from '@/lib/dates';
import { buildEvent, buildGame, buildLog, buildStamp } from '@test/support/builders';

import {
  applyPenaltyOption,
  countPlayerAdvantage,
  findPenaltyWarning,
  listActivePenalties,
} from './penalties';

function buildPenalty(
  id,
  playerId,
  seconds,
  { kind = 'penalty', type = 'personal', releasable = true, stamp } = {},
) {
  return buildEvent(id, kind, playerId, {
    ...stamp,
    penalty: { type, durationMs: seconds * 1000, releasable },
  });
}

function listTimers(game, log, stamp) {
  return listActivePenalties(game, log, stamp).map(
    ({ event, remainingMs }) => `${event.playerId} ${formatDuration(remainingMs)}`,
  );
}

test("one player's penalties run in turn, and different players' run together", () => {
  const log = buildLog(
    buildPenalty('a', 'p4', 30),
    buildPenalty('b', 'p4', 60),
    buildPenalty('c', 'p9', 60),
  );
  expect(listTimers(buildGame(), log, buildStamp(1, 0))).toEqual(['p4 1:30', 'p9 1:00']);
  expect(listTimers(buildGame(), log, buildStamp(1, 1))).toEqual(['p4 0:30']);
});

test('penalty time carries over a period that ended early', () => {
  const log = buildLog(buildPenalty('a', 'p4', 120, { stamp: buildStamp(1, 5) }));
  expect(
    listTimers(buildGame({ period: 2, endedPeriodsMs: [5.5 * MINUTE_MS] }), log, buildStamp(2, 0)),
  ).toEqual(['p4 1:30']);
});

test.each([
  ['men', 'oppgoal', ['p6 1:00']],
  ['women', 'oppgoal', ['p5 1:00', 'p6 1:00']],
  ['men', 'goal', ['p4 1:00', 'p5 1:00', 'p6 1:00']],
])('in a game of %s, the event %s leaves %j', (mode, kind, expected) => {
  const log = buildLog(
    buildPenalty('a', 'p4', 60),
    buildPenalty('b', 'p5', 60),
    buildPenalty('c', 'p6', 60, { releasable: false }),
    buildEvent('d', kind),
  );
  expect(listTimers(buildGame({ mode }), log, buildStamp(1, 0))).toEqual(expected);
});

describe('a penalty recorded after a goal, with an earlier stamp', () => {
  const log = buildLog(
    buildEvent('goal', 'oppgoal', null, buildStamp(1, 7)),
    buildPenalty('penalty', 'p4', 60, { stamp: buildStamp(1, 6.5) }),
  );

  test('runs if the clock was corrected to before the goal', () => {
    expect(listTimers(buildGame(), log, buildStamp(1, 6.5))).toEqual(['p4 1:00']);
  });

  test('is released if it was added as a missed event', () => {
    expect(listTimers(buildGame(), log, buildStamp(1, 7.25))).toEqual([]);
  });
});

test("the opponent's penalties count towards our advantage", () => {
  const log = buildLog(
    buildPenalty('a', null, 60, { kind: 'opppenalty' }),
    buildPenalty('b', null, 60, { kind: 'opppenalty' }),
    buildPenalty('c', 'p4', 60),
  );
  expect(countPlayerAdvantage(listActivePenalties(buildGame(), log, buildStamp(1, 0)))).toBe(1);
});

test.each([
  ['personal', [60, 60], null],
  ['personal', [60, 60, 60], 'foulOut'],
  ['personal', [180, 120], 'foulOut'],
  ['yellow', [120, 120], 'secondYellow'],
])('%s penalties of %j seconds give the warning %s', (type, lengths, expected) => {
  const log = buildLog(
    ...lengths.map((seconds, index) => buildPenalty(`e${index}`, 'p4', seconds, { type })),
  );
  expect(findPenaltyWarning(log, 'p4')).toBe(expected);
});

test.each([
  ['personal', false],
  ['technical', true],
])(
  'a %s option applied to a non-releasable personal foul gives releasable=%s',
  (type, expected) => {
    const current = { type: 'personal', durationMs: MINUTE_MS, releasable: false };
    const option = { type, durationMs: 2 * MINUTE_MS, releasable: true };
    expect(applyPenaltyOption(current, option)).toEqual({ ...option, releasable: expected });
  },
);
