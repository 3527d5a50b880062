import { range, sumBy } from 'es-toolkit/math';

import { createFullAttendance } from '@/lacrosse/game';
import { createEventDetails } from '@/lacrosse/schedule';
import { calculateSeasonDebt, summarizeRecord, sumPlayingTime } from '@/lacrosse/season';
import { MINUTE_MS } from '@/lib/dates';
import { formatAverage } from '@/lib/text';
import { buildEvent } from '@test/support/builders';
import {
  addGame,
  addResult,
  buildContext,
  fillLineup,
  openTestDatabase,
  populateTeam,
  saveEvents,
} from '@test/support/database';

import { saveAttendance } from './attendance';
import { createEvent } from './events';
import { endGame, startUnscheduledGame } from './games';
import { listPlayers } from './players';
import { listPlayingTime, readAttendanceSummary } from './playing-time';
import { readSeasonStats } from './stats';

const ALL_TIME = { teamId: 'team', seasonId: null };

test('only final games that are not scrimmages count', async () => {
  const { run } = await openTestDatabase();
  await addResult(run, 'final', 3, 1);
  await addResult(run, 'scrimmage', 9, 0, { scrimmage: true });
  await addGame(run, 'scheduled');
  await saveEvents(
    run,
    await run(startUnscheduledGame, 'team', buildContext()),
    buildEvent('live-goal', 'goal'),
  );
  expect(await run(readSeasonStats, ALL_TIME)).toMatchObject({
    results: [{ id: 'final' }],
    boxScore: { total: { goals: 3 } },
  });
});

test('form is the last five games by start time, not by entry order', async () => {
  const { run } = await openTestDatabase();
  for (const day of [6, 1, 5, 2, 4, 3])
    await addResult(run, `day${day}`, day, 0, { startAt: `2027-03-0${day}` });
  const { form } = summarizeRecord((await run(readSeasonStats, ALL_TIME)).results);
  expect(form.map(({ ourScore }) => ourScore)).toEqual([2, 3, 4, 5, 6]);
});

test('a player appears in a game by starting or by having an event', async () => {
  const { run } = await openTestDatabase();
  await fillLineup(run);
  await addResult(run, 'score-only', 0, 0);
  await saveEvents(
    run,
    'score-only',
    buildEvent('a', 'goal', 'p11'),
    buildEvent('b', 'goal', 'p11'),
  );
  await run(endGame, await run(startUnscheduledGame, 'team', buildContext()), buildContext());
  expect((await run(readSeasonStats, ALL_TIME)).gameCountByPlayer).toMatchObject({ p2: 1, p11: 1 });
});

test('6 goals in 2 of 4 games average 3.0 a game', async () => {
  const { run } = await openTestDatabase();
  for (const gameId of ['a', 'b', 'c', 'd']) await addResult(run, gameId, 0, 0);
  for (const gameId of ['a', 'b']) {
    const goals = range(3).map((index) => buildEvent(`${gameId}-${index}`, 'goal', 'p7'));
    await saveEvents(run, gameId, ...goals);
  }
  const { boxScore, gameCountByPlayer } = await run(readSeasonStats, ALL_TIME);
  expect(formatAverage(boxScore.byPlayer.p7.goals, gameCountByPlayer.p7)).toBe('3.0');
});

test('a game without substitutions has no minutes', async () => {
  const { run } = await openTestDatabase();
  await addResult(run, 'game', 1, 0);
  expect(await run(listPlayingTime, ALL_TIME)).toEqual([]);
});

test('a game played as planned fills ten slots for 48 minutes', async () => {
  const { run } = await openTestDatabase();
  await populateTeam(run, 'team');
  expect(
    sumBy(sumPlayingTime(await run(listPlayingTime, ALL_TIME)), ({ playedMs }) => playedMs),
  ).toBe(480 * MINUTE_MS);
});

test('season debt is the shortfall from an equal share', () => {
  const times = [
    { playerId: 'p1', playedMs: 30, presentMs: 40 },
    { playerId: 'p2', playedMs: 10, presentMs: 40 },
  ];
  expect(calculateSeasonDebt([{ times }])).toEqual({ p1: -10, p2: 10 });
});

test('attendance counts past training that was not cancelled, since the player joined', async () => {
  const { run } = await openTestDatabase('G');
  const days = {
    beforeJoining: '2027-02-01',
    attended: '2027-03-02',
    missed: '2027-03-03',
    cancelled: '2027-03-04',
    future: '2027-04-01',
  };
  for (const [id, day] of Object.entries(days))
    await run(createEvent, 'team', {
      ...createEventDetails('training', day),
      id,
      cancelled: id === 'cancelled',
    });
  await run(
    saveAttendance,
    'missed',
    { ...createFullAttendance('p1'), absent: true },
    buildContext(),
  );
  const [player] = await run(listPlayers, 'team');
  expect(
    (await run(readAttendanceSummary, ALL_TIME, player, new Date(2027, 2, 10))).training,
  ).toEqual({ attendedCount: 1, eventCount: 2 });
});
