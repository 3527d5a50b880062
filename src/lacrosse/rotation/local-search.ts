import { createRandomSource, pickRandom, type RandomSource } from '@/lib/random';

import { ROLES } from '../formats';
import { compareClaims, type Allocation } from './fair-allocation';
import {
  applyPath,
  BENCH,
  canEnter,
  canReplace,
  replacePlayer,
  searchPaths,
  type PathTree,
} from './shift-matching';

const MAX_CHAIN_LENGTH = 8;
/** Search budgets, in ejection chains per cell of the player × shift grid. */
const SIT_CHAINS_PER_CELL = 3;
const PREFERENCE_CHAINS_PER_CELL = 1;
const MAX_BUDGETED_CELLS = 350;
/** Amplitude of the random term in each greedy choice, in double sits. */
const CHOICE_NOISE = 1.4;
const CLOSING_BONUS = 0.7;
/** Keeps the strength term of a shift's cost far below the cost of one second position. */
const STRENGTH_WEIGHT = 1e-7;

interface Search extends Allocation {
  random: RandomSource;
  firstGroups: number[];
}

interface Cell {
  player: number;
  shift: number;
}

function isSitting({ players, matchings }: Search, player: number, shift: number): boolean {
  if (shift < players[player].from) return players[player].satBefore === true;
  if (shift >= players[player].until) return false;
  return matchings[shift].groupByPlayer[player] === BENCH;
}

/** The number of double sits that `player` incurs by sitting in `shift`. */
function countSittingNeighbours(search: Search, player: number, shift: number): number {
  return (
    (isSitting(search, player, shift - 1) ? 1 : 0) + (isSitting(search, player, shift + 1) ? 1 : 0)
  );
}

/** Players outside their first position, plus a convex term that evens out shift strength. */
function getPreferenceCost({ players, firstGroups }: Search, groupByPlayer: number[]): number {
  let secondPositionCount = 0;
  let strength = 0;
  for (let player = 0; player < players.length; player += 1) {
    if (groupByPlayer[player] === BENCH) continue;
    if (groupByPlayer[player] !== firstGroups[player]) secondPositionCount += 1;
    strength += players[player].strength ?? 0;
  }
  return secondPositionCount + STRENGTH_WEIGHT * strength ** 2;
}

/** True if moving one shift from `leaving` to `root` changes neither unfairness nor debt order. */
function closesChain({ players, shiftCounts }: Search, root: number, leaving: number): boolean {
  return (
    leaving === root ||
    compareClaims(players[root], shiftCounts[root], players[leaving], shiftCounts[leaving] - 1) ===
      0
  );
}

function chooseLeavingPlayer(search: Search, tree: PathTree, shift: number, root: number): number {
  let bestPlayer = -1;
  let bestCost = Infinity;
  for (let player = 0; player < search.players.length; player += 1) {
    if (!canReplace(search.matchings[shift], tree, player)) continue;
    const bonus = closesChain(search, root, player) ? CLOSING_BONUS : 0;
    const cost =
      countSittingNeighbours(search, player, shift) - bonus + CHOICE_NOISE * search.random();
    if (cost < bestCost) {
      bestPlayer = player;
      bestCost = cost;
    }
  }
  return bestPlayer;
}

function chooseNextShift(search: Search, player: number, vacatedShift: number): number {
  let bestShift = -1;
  let bestGain = -Infinity;
  for (let shift = 0; shift < search.matchings.length; shift += 1) {
    if (shift === vacatedShift || !canEnter(search.matchings[shift], player)) continue;
    const gain = countSittingNeighbours(search, player, shift) + CHOICE_NOISE * search.random();
    if (gain > bestGain) {
      bestShift = shift;
      bestGain = gain;
    }
  }
  return bestShift;
}

/**
 * Runs one ejection chain: `start.player` enters `start.shift`, and each displaced player enters
 * another shift until the shift counts are optimal again. The chain is rolled back if it adds double
 * sits or, with `keepsPreferences`, raises the preference cost without removing one.
 * Returns the change in double sits.
 */
function tryChain(search: Search, start: Cell, keepsPreferences: boolean): number {
  const { matchings, shiftCounts } = search;
  const snapshots = new Map<number, number[]>();
  let { player: entering, shift } = start;
  let sitDelta = 0;
  for (let length = 0; length < MAX_CHAIN_LENGTH && shift !== -1; length += 1) {
    const tree = searchPaths(matchings[shift], entering);
    const leaving = chooseLeavingPlayer(search, tree, shift, start.player);
    if (leaving === -1) break;
    if (!snapshots.has(shift)) snapshots.set(shift, matchings[shift].groupByPlayer.slice());
    sitDelta +=
      countSittingNeighbours(search, leaving, shift) -
      countSittingNeighbours(search, entering, shift);
    replacePlayer(matchings[shift], tree, leaving);
    if (sitDelta <= 0 && closesChain(search, start.player, leaving)) {
      if (sitDelta === 0 && keepsPreferences && getPreferenceDelta(search, snapshots) > 0) break;
      shiftCounts[start.player] += 1;
      shiftCounts[leaving] -= 1;
      return sitDelta;
    }
    entering = leaving;
    shift = chooseNextShift(search, leaving, shift);
  }
  snapshots.forEach((groupByPlayer, index) => {
    matchings[index].groupByPlayer = groupByPlayer;
  });
  return 0;
}

function getPreferenceDelta(search: Search, snapshots: Map<number, number[]>): number {
  let delta = 0;
  snapshots.forEach((groupByPlayer, shift) => {
    delta +=
      getPreferenceCost(search, search.matchings[shift].groupByPlayer) -
      getPreferenceCost(search, groupByPlayer);
  });
  return delta;
}

/**
 * Returns a function that picks a random cell that satisfies `predicate`, or undefined if none does.
 * It scans the grid again only after picking a cell that no longer qualifies.
 */
function createCellPicker(
  search: Search,
  predicate: (cell: Cell) => boolean,
): () => Cell | undefined {
  const allCells = search.matchings.flatMap((_, shift) =>
    [...search.players.keys()].map((player) => ({ player, shift })),
  );
  const isCandidate = (cell: Cell): boolean =>
    canEnter(search.matchings[cell.shift], cell.player) && predicate(cell);
  let candidates: Cell[] = [];
  return () => {
    const cell: Cell | undefined = pickRandom(candidates, search.random);
    if (cell && isCandidate(cell)) return cell;
    candidates = allCells.filter(isCandidate);
    return pickRandom(candidates, search.random);
  };
}

function reduceDoubleSits(search: Search, chainBudget: number): void {
  const pickCell = createCellPicker(
    search,
    ({ player, shift }) => countSittingNeighbours(search, player, shift) > 0,
  );
  for (let stalledCount = 0; stalledCount < chainBudget; stalledCount += 1) {
    const cell = pickCell();
    if (!cell) return;
    if (tryChain(search, cell, false) < 0) stalledCount = 0;
  }
}

/** Rotates roles among the players on the field wherever that lowers the preference cost. */
function restoreFirstPositions(search: Search): void {
  for (const matching of search.matchings) {
    search.firstGroups.forEach((firstGroup, player) => {
      const group = matching.groupByPlayer[player];
      if (
        group === BENCH ||
        group === firstGroup ||
        !matching.eligibleGroups[player].includes(firstGroup)
      )
        return;
      const trial = {
        ...matching,
        groupByPlayer: [...matching.groupByPlayer],
        eligibleGroups: [...matching.eligibleGroups],
      };
      trial.groupByPlayer[player] = BENCH;
      trial.eligibleGroups[player] = [firstGroup];
      const tree = searchPaths(trial, player);
      if (!tree.groups.includes(group)) return;
      applyPath(trial, tree, group);
      if (
        getPreferenceCost(search, trial.groupByPlayer) <
        getPreferenceCost(search, matching.groupByPlayer)
      ) {
        matching.groupByPlayer = trial.groupByPlayer;
      }
    });
  }
}

function improvePreferences(search: Search, chainBudget: number): void {
  restoreFirstPositions(search);
  const pickCell = createCellPicker(search, () => true);
  for (let chainCount = 0; chainCount < chainBudget; chainCount += 1) {
    const cell = pickCell();
    if (!cell) break;
    tryChain(search, cell, true);
  }
  restoreFirstPositions(search);
}

/** Improves the secondary objectives in place. Every move preserves the optimal unfairness. */
export function improveAllocation(allocation: Allocation): void {
  const firstGroups = allocation.players.map(({ roles }) => ROLES.indexOf(roles[0]));
  const search = { ...allocation, firstGroups, random: createRandomSource(1) };
  const cellCount = Math.min(search.players.length * search.matchings.length, MAX_BUDGETED_CELLS);
  reduceDoubleSits(search, SIT_CHAINS_PER_CELL * cellCount);
  improvePreferences(search, PREFERENCE_CHAINS_PER_CELL * cellCount);
}
