import { chunk, uniq, without } from 'es-toolkit/array';

import { MINUTE_MS } from '@/lib/dates';
import { buildEvent, buildGame, buildLog, buildRoster, buildStamp } from '@test/support/builders';

import { createFullAttendance, findGoalSlotKey } from '../game';
import { listAssignedIds } from '../lineup';
import {
  assignShift,
  createRotationPlan,
  DEFAULT_ROTATION_OPTIONS,
  findPlannedRole,
} from './game-plan';
import { creditPlannedGoalies, findNextShift, planNextField } from './live-plan';
import { addPin, swapPlannedPlayers } from './pins';

const PLAYERS = buildRoster('GDDDMMMAAAGDDMMMAAA');
const SLOT_COUNTS = { A: 3, M: 3, D: 3, G: 1 };

function buildPlanContext(attendance = []) {
  return { game: buildGame(), players: PLAYERS, attendance, seasonDebt: {} };
}

function startPlannedGame() {
  const plan = createRotationPlan(buildPlanContext(), DEFAULT_ROTATION_OPTIONS);
  const game = buildGame({
    starters: assignShift(buildGame().slots, plan.shifts[0]),
    squad: PLAYERS.map(({ id }) => id),
  });
  return { plan, game };
}

test.each([false, true])('goalies change only between periods when anyRole is %s', (anyRole) => {
  const { shifts } = createRotationPlan(buildPlanContext(), {
    shiftsPerPeriod: 3,
    anyRole,
    pins: [],
  });
  expect(chunk(shifts, 3).map((period) => uniq(period.flatMap(({ G }) => G)).length)).toEqual([
    1, 1, 1, 1,
  ]);
});

test('a late arrival plays only after arriving', () => {
  const context = buildPlanContext([{ ...createFullAttendance('p5'), arrival: buildStamp(3, 0) }]);
  const roles = createRotationPlan(context, DEFAULT_ROTATION_OPTIONS).shifts.map((shift) =>
    findPlannedRole(shift, 'p5'),
  );
  expect(roles.indexOf('M')).toBeGreaterThanOrEqual(4);
});

test('swapping two players holds after the rest replans', () => {
  const { plan } = startPlannedGame();
  const [attacker] = plan.shifts[0].A;
  const substitute = PLAYERS.find(({ id }) => !findPlannedRole(plan.shifts[0], id)).id;
  const { shifts } = createRotationPlan(
    buildPlanContext(),
    swapPlannedPlayers(plan, { player: attacker, shift: 0 }, substitute, SLOT_COUNTS),
  );
  expect([attacker, substitute].map((id) => findPlannedRole(shifts[0], id))).toEqual([null, 'A']);
});

test('a goalie pin covers its whole period', () => {
  const { shifts } = createRotationPlan(
    buildPlanContext(),
    addPin(startPlannedGame().plan, { player: 'p5', shift: 3, role: 'G' }, SLOT_COUNTS),
  );
  expect([shifts[2].G, shifts[3].G]).toEqual([['p5'], ['p5']]);
});

test('the next shift falls due at its planned time', () => {
  const { plan, game } = startPlannedGame();
  expect([5, 6].map((minute) => findNextShift(game, [], plan, buildStamp(1, minute)))).toEqual([
    { index: 1, startsInMs: MINUTE_MS },
    { index: 1, startsInMs: 0 },
  ]);
});

test('a game that follows its plan gets the planned shift', () => {
  const { plan, game } = startPlannedGame();
  const field = planNextField(buildPlanContext(), { game, log: [], attendance: [] }, plan, 1);
  expect(listAssignedIds(field).sort()).toEqual(Object.values(plan.shifts[1]).flat().sort());
});

test('after a departure the next shift is replanned without that player and keeps its goalie', () => {
  const { plan, game } = startPlannedGame();
  const [injuredId] = plan.shifts[1].M;
  const attendance = [{ ...createFullAttendance(injuredId), departure: buildStamp(1, 2) }];
  const field = planNextField(buildPlanContext(attendance), { game, log: [], attendance }, plan, 1);
  expect(without(listAssignedIds(field), injuredId)).toHaveLength(10);
  expect(field.G1).toBe(game.starters.G1);
});

test('a save prefilled with the starting goalie goes to the planned goalie of its period', () => {
  const { plan, game } = startPlannedGame();
  const [[firstGoalie], [secondGoalie]] = [plan.shifts[0].G, plan.shifts[2].G];
  const log = buildLog(buildEvent('save', 'save', firstGoalie, buildStamp(2, 0)));
  expect(secondGoalie).not.toBe(firstGoalie);
  expect(creditPlannedGoalies({ game, log }, plan, game.squad)).toMatchObject([
    { id: 'save', playerId: secondGoalie },
  ]);
});

test('a save by a player who was not in goal keeps its player', () => {
  const { plan, game } = startPlannedGame();
  const log = buildLog(buildEvent('save', 'save', 'p2', buildStamp(2, 0)));
  expect(creditPlannedGoalies({ game, log }, plan, game.squad)).toEqual([]);
});

test('no save moves if the coach recorded a change of goalie', () => {
  const { plan, game } = startPlannedGame();
  const log = buildLog(
    buildEvent('save', 'save', plan.shifts[0].G[0], buildStamp(2, 0)),
    buildEvent('change', 'goalie', plan.shifts[2].G[0], {
      ...buildStamp(3, 0),
      slotKey: findGoalSlotKey(game),
    }),
  );
  expect(creditPlannedGoalies({ game, log }, plan, game.squad)).toEqual([]);
});
