import { buildRoster, MENS_FULL_FIELD } from '@test/support/builders';
import {
  addGame,
  addResult,
  buildContext,
  openTestDatabase,
  populateTeam,
} from '@test/support/database';

import { listAppearances } from './appearances';
import { listAttendance } from './attendance';
import { createBackup } from './backup';
import { listSavedBoards, readBoardDraft } from './boards';
import { findEvent, listEvents, listEventsAround } from './events';
import { findGameRecord } from './game-records';
import { listSavedLineups, readWorkingLineup } from './lineups';
import { readLog } from './match-events';
import { listActivePlayers, listPlayers, savePlayers } from './players';
import { listPlayingTime, readAttendanceSummary, readSeasonDebt } from './playing-time';
import { listSeasons, startSeason } from './seasons';
import { updateSettings } from './settings';
import { listPlayerRatings, readSeasonStats } from './stats';
import { countTeamRecords, createTeam, deleteTeam } from './teams';
import { readWorkspace } from './workspace';

const SCOPE = { teamId: 'team', seasonId: null };

async function addSecondTeam(run) {
  await run(createTeam, { id: 'other', name: 'Others', ...MENS_FULL_FIELD }, buildContext());
  await run(
    savePlayers,
    'other',
    buildRoster('GDMA').map((player) => ({ ...player, id: `other-${player.id}` })),
    buildContext(),
  );
  await populateTeam(run, 'other');
  await run(updateSettings, { activeTeamId: 'team' });
}

/** Runs every query that is scoped to the team `team`. */
async function readTeamData(run) {
  const [player] = await run(listPlayers, 'team');
  return Promise.all([
    run(readWorkspace).then(({ active }) => active),
    run(countTeamRecords, 'team'),
    run(readWorkingLineup, { id: 'team', ...MENS_FULL_FIELD }),
    ...[
      listPlayers,
      listActivePlayers,
      listSeasons,
      listSavedLineups,
      listSavedBoards,
      readBoardDraft,
      listEvents,
    ].map((query) => run(query, 'team')),
    run(listEventsAround, 'team', new Date(2027, 2, 1), new Date(2027, 2, 31)),
    ...[findEvent, findGameRecord].flatMap((query) =>
      ['team-game', 'other-game'].map((id) => run(query, 'team', id)),
    ),
    ...[readLog, listAttendance, listAppearances].map((query) => run(query, 'team-game')),
    ...[readSeasonStats, listPlayingTime, readSeasonDebt].map((query) => run(query, SCOPE)),
    ...['p1', 'other-p1'].map((playerId) => run(listPlayerRatings, SCOPE, playerId)),
    run(readAttendanceSummary, SCOPE, player, new Date(2028, 0, 1)),
  ]);
}

test('adding a second team with the same numbers changes no query of the first', async () => {
  const { run } = await openTestDatabase();
  await populateTeam(run, 'team');
  const expected = await readTeamData(run);
  await addSecondTeam(run);
  expect(await readTeamData(run)).toEqual(expected);
});

test('deleting a team removes all of its rows and no others', async () => {
  const { run } = await openTestDatabase();
  await populateTeam(run, 'team');
  const expected = await run(createBackup, new Date(0));
  await addSecondTeam(run);
  await run(deleteTeam, 'other');
  expect(await run(createBackup, new Date(0))).toBe(expected);
});

describe('a new season', () => {
  let run;

  beforeEach(async () => {
    ({ run } = await openTestDatabase());
    await addResult(run, 'played', 3, 1);
    await addGame(run, 'upcoming', { startAt: '2027-10-01' });
    await run(
      startSeason,
      'team',
      { id: 'next', name: '2028', returningIds: ['p1'] },
      buildContext(new Date(2027, 8, 1)),
    );
  });

  test('archives the players who do not return', async () => {
    expect(await run(listActivePlayers, 'team')).toMatchObject([{ id: 'p1' }]);
  });

  test.each([
    ['next', 0],
    [null, 1],
  ])('has, for seasonId %s, %i results', async (seasonId, expectedCount) => {
    expect((await run(readSeasonStats, { teamId: 'team', seasonId })).results).toHaveLength(
      expectedCount,
    );
  });

  test('takes over the upcoming events', async () => {
    expect(await run(findEvent, 'team', 'upcoming')).toMatchObject({ seasonId: 'next' });
  });
});
