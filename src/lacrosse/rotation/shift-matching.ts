import { sum } from 'es-toolkit/math';

import { mapRoles, ROLES } from '../formats';
import type { RotationRequest, Shift } from './types';

/**
 * A group is an index into ROLES, or WILDCARD for the slots that no eligible player can fill.
 * Any player may take a wildcard slot, out of position.
 */
const WILDCARD = ROLES.length;
const GROUP_COUNT = WILDCARD + 1;
export const BENCH = -1;

/** A bipartite matching of players (by index) to groups for one shift. */
export interface ShiftMatching {
  groupByPlayer: number[];
  freeSlotCounts: number[];
  /** Per player, the groups they may move to. Empty for an absent or pinned player. */
  eligibleGroups: number[][];
}

/** The result of a breadth-first search over alternating paths. */
export interface PathTree {
  /** Reachable groups, shortest path first. */
  groups: number[];
  /** Per group, the player who moves into it on the path, or -1 if it is unreachable. */
  moverByGroup: number[];
}

/** Finds the groups that can gain a member if the benched `player` enters and others change role. */
export function searchPaths(
  { groupByPlayer, eligibleGroups }: ShiftMatching,
  player: number,
): PathTree {
  const moverByGroup = new Array<number>(GROUP_COUNT).fill(-1);
  const groups = eligibleGroups[player].slice();
  for (const group of groups) moverByGroup[group] = player;
  for (let cursor = 0; cursor < groups.length; cursor += 1) {
    for (let mover = 0; mover < groupByPlayer.length; mover += 1) {
      if (groupByPlayer[mover] !== groups[cursor] || eligibleGroups[mover].length < 2) continue;
      for (const group of eligibleGroups[mover]) {
        if (moverByGroup[group] !== -1) continue;
        moverByGroup[group] = mover;
        groups.push(group);
      }
    }
  }
  return { groups, moverByGroup };
}

/** Moves every player on the path that ends in `lastGroup`. */
export function applyPath(
  { groupByPlayer }: ShiftMatching,
  tree: PathTree,
  lastGroup: number,
): void {
  let group = lastGroup;
  while (group !== BENCH) {
    const mover = tree.moverByGroup[group];
    const previousGroup = groupByPlayer[mover];
    groupByPlayer[mover] = group;
    group = previousGroup;
  }
}

/** True if the root of `tree` can enter when `player` leaves. */
export function canReplace(matching: ShiftMatching, tree: PathTree, player: number): boolean {
  const group = matching.groupByPlayer[player];
  return (
    group !== BENCH && tree.moverByGroup[group] !== -1 && matching.eligibleGroups[player].length > 0
  );
}

export function replacePlayer(matching: ShiftMatching, tree: PathTree, player: number): void {
  applyPath(matching, tree, matching.groupByPlayer[player]);
  matching.groupByPlayer[player] = BENCH;
}

export function canEnter(matching: ShiftMatching, player: number): boolean {
  return matching.groupByPlayer[player] === BENCH && matching.eligibleGroups[player].length > 0;
}

/** Adds the root of `tree` through a free slot. Returns false if no free slot is reachable. */
export function fillFreeSlot(matching: ShiftMatching, tree: PathTree): boolean {
  const group = tree.groups.find((candidate) => matching.freeSlotCounts[candidate] > 0);
  if (group === undefined) return false;
  applyPath(matching, tree, group);
  matching.freeSlotCounts[group] -= 1;
  return true;
}

function listAllowedGroups(request: RotationRequest, shift: number): number[][] {
  const exclusions = (request.exclusions ?? []).filter((exclusion) => exclusion.shift === shift);
  return request.players.map(({ id, from, until }) => {
    if (shift < from || shift >= until) return [];
    const roles = ROLES.filter(
      (role) => !exclusions.some((exclusion) => exclusion.player === id && exclusion.role === role),
    );
    return roles.map((role) => ROLES.indexOf(role));
  });
}

/** Opens one wildcard slot per slot that a maximum matching leaves empty while a player sits. */
function addWildcardSlots(matching: ShiftMatching, allowedGroups: number[][]): void {
  const maximum = {
    ...matching,
    groupByPlayer: [...matching.groupByPlayer],
    freeSlotCounts: [...matching.freeSlotCounts],
  };
  const unpinned = [...allowedGroups.keys()].filter(
    (player) => matching.groupByPlayer[player] === BENCH,
  );
  for (const player of unpinned) fillFreeSlot(maximum, searchPaths(maximum, player));
  const candidates = unpinned.filter((player) =>
    allowedGroups[player].some((group) => maximum.freeSlotCounts[group] > 0),
  );
  const spareCount = candidates.filter((player) => maximum.groupByPlayer[player] === BENCH).length;
  if (spareCount === 0) return;
  matching.freeSlotCounts[WILDCARD] = Math.min(spareCount, sum(maximum.freeSlotCounts));
  for (const player of candidates) matching.eligibleGroups[player].push(WILDCARD);
}

/** Returns the matching for `shift` with only its pins placed. */
export function createShiftMatching(request: RotationRequest, shift: number): ShiftMatching {
  const allowedGroups = listAllowedGroups(request, shift);
  const matching: ShiftMatching = {
    groupByPlayer: request.players.map(() => BENCH),
    freeSlotCounts: [...ROLES.map((role) => request.slots[role]), 0],
    eligibleGroups: request.players.map(({ roles }, player) =>
      roles
        .map((role) => ROLES.indexOf(role))
        .filter((group) => allowedGroups[player].includes(group)),
    ),
  };
  for (const pin of request.pins.filter((candidate) => candidate.shift === shift)) {
    const player = request.players.findIndex(({ id }) => id === pin.player);
    const group = ROLES.indexOf(pin.role);
    const isAvailable =
      matching.groupByPlayer[player] === BENCH && allowedGroups[player].includes(group);
    if (!isAvailable || matching.freeSlotCounts[group] === 0) continue;
    matching.groupByPlayer[player] = group;
    matching.freeSlotCounts[group] -= 1;
    matching.eligibleGroups[player] = [];
  }
  addWildcardSlots(matching, allowedGroups);
  return matching;
}

/** Converts player indices to ids, and distributes wildcard players over the unfilled roles. */
export function convertToShift(matching: ShiftMatching, request: RotationRequest): Shift {
  const listIds = (group: number): string[] =>
    request.players
      .filter((_, player) => matching.groupByPlayer[player] === group)
      .map(({ id }) => id);
  const wildcardIds = listIds(WILDCARD);
  return mapRoles((role) => {
    const ids = listIds(ROLES.indexOf(role));
    return [...ids, ...wildcardIds.splice(0, request.slots[role] - ids.length)];
  });
}
