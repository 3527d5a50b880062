import {
  BENCH,
  canEnter,
  canReplace,
  fillFreeSlot,
  replacePlayer,
  searchPaths,
  type ShiftMatching,
} from './shift-matching';
import type { RotationPlayer } from './types';

/** The planner's mutable state. Players are identified by their index in `players`. */
export interface Allocation {
  players: RotationPlayer[];
  matchings: ShiftMatching[];
  shiftCounts: number[];
}

/** The increase in played² / present when `player` goes from `shiftCount` to one more shift. */
function getMarginalCost(player: RotationPlayer, shiftCount: number): number {
  const present = player.until - player.from + (player.presentBefore ?? 0);
  return (2 * (shiftCount + (player.playedBefore ?? 0)) + 1) / present;
}

/** Negative if `first` has the stronger claim to one more shift, zero if the claims are equal. */
export function compareClaims(
  first: RotationPlayer,
  firstCount: number,
  second: RotationPlayer,
  secondCount: number,
): number {
  return (
    getMarginalCost(first, firstCount) - getMarginalCost(second, secondCount) ||
    (second.seasonDebt ?? 0) - (first.seasonDebt ?? 0)
  );
}

/**
 * Gives `root` one more shift without changing any other count, along a shortest augmenting path:
 * each displaced player enters another shift, and the last one takes a free slot.
 */
function augmentPlayer({ players, matchings }: Allocation, root: number): boolean {
  const displacedBy = new Map<number, { entering: number; matching: ShiftMatching }>();
  const queue = [root];
  for (let cursor = 0; cursor < queue.length; cursor += 1) {
    const entering = queue[cursor];
    for (const matching of sortByBenchedNeighbours(matchings, entering)) {
      const tree = searchPaths(matching, entering);
      if (fillFreeSlot(matching, tree)) {
        let leaving = entering;
        for (let edge = displacedBy.get(leaving); edge; edge = displacedBy.get(leaving)) {
          replacePlayer(edge.matching, searchPaths(edge.matching, edge.entering), leaving);
          leaving = edge.entering;
        }
        return true;
      }
      for (let leaving = 0; leaving < players.length; leaving += 1) {
        if (leaving === root || displacedBy.has(leaving) || !canReplace(matching, tree, leaving))
          continue;
        displacedBy.set(leaving, { entering, matching });
        queue.push(leaving);
      }
    }
  }
  return false;
}

/** Lists the shifts that `player` can enter, starting with those that split a run of sits. */
function sortByBenchedNeighbours(matchings: ShiftMatching[], player: number): ShiftMatching[] {
  const buckets: ShiftMatching[][] = [[], [], []];
  const isBenched = (shift: number): boolean =>
    shift >= 0 && shift < matchings.length && matchings[shift].groupByPlayer[player] === BENCH;
  matchings.forEach((matching, shift) => {
    if (canEnter(matching, player))
      buckets[Number(isBenched(shift - 1)) + Number(isBenched(shift + 1))].push(matching);
  });
  return buckets[2].concat(buckets[1], buckets[0]);
}

/**
 * Fills every slot that can be filled and minimises unfairness exactly, ties broken by season debt.
 *
 * This is successive shortest paths for a minimum-cost flow. Only the source arcs have a (convex)
 * cost, so the shortest path is any augmenting path from the player with the lowest marginal cost,
 * and a player without an augmenting path never gains one later.
 */
export function allocateFairly(players: RotationPlayer[], matchings: ShiftMatching[]): Allocation {
  const shiftCounts = players.map(
    (_, player) => matchings.filter((matching) => matching.groupByPlayer[player] !== BENCH).length,
  );
  const allocation = { players, matchings, shiftCounts };
  let candidates = [...players.keys()].filter(
    (player) => players[player].until > players[player].from,
  );
  while (candidates.length > 0) {
    const next = candidates.reduce((best, player) =>
      compareClaims(players[player], shiftCounts[player], players[best], shiftCounts[best]) < 0
        ? player
        : best,
    );
    if (augmentPlayer(allocation, next)) shiftCounts[next] += 1;
    else candidates = candidates.filter((player) => player !== next);
  }
  return allocation;
}
