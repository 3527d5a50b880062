import initSqlJs from 'sql.js';

import { saveGameReview } from '@/db/appearances';
import { saveAttendance } from '@/db/attendance';
import { saveBoard, saveBoardDraft } from '@/db/boards';
import { createEvent } from '@/db/events';
import { readGameRecord } from '@/db/game-records';
import { enterFinalScore, startGame } from '@/db/games';
import { saveLineup, saveWorkingLineup } from '@/db/lineups';
import { writeLogChange } from '@/db/match-events';
import { openDatabase } from '@/db/open';
import { listActivePlayers, savePlayers } from '@/db/players';
import { recordPlayedAsPlanned, saveRotationPlan } from '@/db/rotation-plans';
import { createTeam } from '@/db/teams';
import { createPiece, createPlayerTemplate } from '@/lacrosse/board';
import { createFullAttendance, listPenaltyOptions } from '@/lacrosse/game';
import { buildAutoAssignments, listBuiltInFormations } from '@/lacrosse/lineup';
import { createRotationPlan, DEFAULT_ROTATION_OPTIONS } from '@/lacrosse/rotation';
import { createEventDetails } from '@/lacrosse/schedule';

import { buildEvent, buildRoster, buildStamp, MENS_FULL_FIELD } from './builders';

/** Real SQLite, in memory, behind the same interface as the phone's adapter. */
export async function openTestConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return { execute: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [] };
}

let contextCount = 0;

export function buildContext(now = new Date(2027, 2, 1, 12)) {
  contextCount += 1;
  return { id: `write-${contextCount}`, now: new Date(now) };
}

/**
 * Opens a database with the men's team `team` and the players of `positions`.
 * `run(operation, ...args)` calls a `db` function in one transaction; `runInBulk` likewise.
 */
export async function openTestDatabase(positions = 'GDDDMMMAAAM') {
  const connection = await openTestConnection();
  const database = await openDatabase(connection);
  const run = (operation, ...args) => database.write((session) => operation(session, ...args));
  const runInBulk = (operation, ...args) =>
    database.writeInBulk((session) => operation(session, ...args));
  await run(createTeam, { id: 'team', name: 'Herons', ...MENS_FULL_FIELD }, buildContext());
  await run(savePlayers, 'team', buildRoster(positions), buildContext());
  return { connection, database, run, runInBulk };
}

export async function fillLineup(run, teamId = 'team') {
  const [formation] = listBuiltInFormations(MENS_FULL_FIELD);
  const lineup = {
    formation,
    sourceId: null,
    assignments: buildAutoAssignments(formation, await run(listActivePlayers, teamId)),
  };
  await run(saveWorkingLineup, teamId, lineup, buildContext());
  return lineup;
}

export async function addGame(
  run,
  id,
  { teamId = 'team', startAt = '2027-03-13T15:00:00.000Z', ...details } = {},
) {
  await run(createEvent, teamId, { ...createEventDetails('game', startAt), ...details, id });
}

export async function addResult(run, id, ourScore, theirScore, options = {}) {
  await addGame(run, id, options);
  await run(
    enterFinalScore,
    options.teamId ?? 'team',
    id,
    { ourScore, theirScore },
    buildContext(),
  );
}

/** Returns the `run` of a database in which the game `game` is live. */
export async function openLiveGame() {
  const { run } = await openTestDatabase();
  await fillLineup(run);
  await addGame(run, 'game');
  await run(startGame, 'team', 'game');
  return run;
}

export function saveEvents(run, gameId, ...events) {
  return run(writeLogChange, gameId, () => ({ saved: events, removedIds: [] }));
}

export function buildBoard(id, items = []) {
  return { id, name: id, ...MENS_FULL_FIELD, view: 'full', captions: [''], items };
}

/** Gives `teamId` at least one row in every table that a team owns. */
export async function populateTeam(run, teamId) {
  const [first, second] = await run(listActivePlayers, teamId);
  const gameId = `${teamId}-game`;
  const board = buildBoard(`${teamId}-board`, [
    createPiece('token', { x: 0.5, y: 0.5 }, createPlayerTemplate(first)),
  ]);
  await run(
    saveLineup,
    teamId,
    { ...(await fillLineup(run, teamId)), id: `${teamId}-lineup`, name: 'First' },
    buildContext(),
  );
  await run(saveBoard, teamId, board, buildContext());
  await run(
    saveBoardDraft,
    teamId,
    { ...board, boardId: board.id, hasUnsavedChanges: true },
    buildContext(),
  );
  await addGame(run, gameId, { teamId, opponent: `${teamId} rivals` });
  await run(
    saveAttendance,
    gameId,
    { ...createFullAttendance(second.id), arrival: buildStamp(2, 0) },
    buildContext(),
  );
  const { game, attendance } = await run(readGameRecord, teamId, gameId);
  await run(
    saveRotationPlan,
    gameId,
    createRotationPlan(
      { game, attendance, players: [first, second], seasonDebt: {} },
      DEFAULT_ROTATION_OPTIONS,
    ),
  );
  await run(enterFinalScore, teamId, gameId, { ourScore: 1, theirScore: 1 }, buildContext());
  await run(recordPlayedAsPlanned, teamId, gameId, buildContext());
  await saveEvents(
    run,
    gameId,
    buildEvent(`${teamId}-goal`, 'goal', first.id),
    buildEvent(`${teamId}-assist`, 'assist', second.id, { goalId: `${teamId}-goal` }),
    buildEvent(`${teamId}-penalty`, 'penalty', first.id, { penalty: listPenaltyOptions(game)[0] }),
  );
  await run(saveGameReview, gameId, {
    notes: 'Notes',
    appearances: [{ playerId: first.id, rating: 8 }],
  });
}
