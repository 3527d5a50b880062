import { buildEvent, buildLog } from '@test/support/builders';

import {
  buildBoxScore,
  EMPTY_STAT_LINE,
  formatStat,
  getStatLine,
  listColumnsForPlayer,
  listPlayerColumns,
  tallyLog,
} from './box-score';

function buildScoreFrom(...events) {
  return buildBoxScore(tallyLog(buildLog(...events)));
}

test('an empty-net goal counts against the Team row and no goalie', () => {
  const boxScore = buildScoreFrom(buildEvent('e', 'oppgoal'));
  expect(boxScore.unattributed.goalsAllowed).toBe(1);
  expect(getStatLine(boxScore, 'p1').goalsAllowed).toBe(0);
});

test('the save rate is saves over shots faced', () => {
  const boxScore = buildScoreFrom(
    buildEvent('a', 'save', 'p1'),
    buildEvent('b', 'save', 'p1'),
    buildEvent('c', 'oppgoal', 'p1'),
  );
  expect(formatStat(getStatLine(boxScore, 'p1'), 'saveRate')).toBe('66.7%');
});

test('columns that nobody recorded are omitted', () => {
  const { total } = buildScoreFrom(
    buildEvent('a', 'goal', 'p7'),
    buildEvent('b', 'groundball', 'p2'),
  );
  expect(listPlayerColumns(total)).toEqual(['goals', 'groundBalls']);
});

test("the opponent's penalty time is not ours", () => {
  const penalty = { type: 'personal', durationMs: 60_000, releasable: true };
  expect(buildScoreFrom(buildEvent('e', 'opppenalty', null, { penalty })).total).toEqual(
    EMPTY_STAT_LINE,
  );
});

test('a player who lost no face-off has a face-off rate', () => {
  const boxScore = buildScoreFrom(
    buildEvent('a', 'faceoffwon', 'p5'),
    buildEvent('b', 'faceofflost', 'p6'),
  );
  expect(listColumnsForPlayer(boxScore, 'p5')).toContain('faceoffRate');
});

test('only a player who faced a shot has a save rate', () => {
  const boxScore = buildScoreFrom(buildEvent('a', 'save', 'p1'), buildEvent('b', 'oppgoal', 'p11'));
  expect(listColumnsForPlayer(boxScore, 'p11')).toContain('saveRate');
  expect(listColumnsForPlayer(boxScore, 'p7')).not.toContain('saveRate');
});
