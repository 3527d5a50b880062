import { buildEvent, buildLog } from '@test/support/builders';

import {
  buildBoxScore,
  EMPTY_STAT_LINE,
  formatStat,
  getStatLine,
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
