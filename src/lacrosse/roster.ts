import { range, sumBy } from 'es-toolkit/math';

import { parseInteger } from '@/lib/text';

import { getFormatRules, type Role, type Variant } from './formats';
import type { RuleCode } from './rule-violation';

export const ATTRIBUTES = [
  'shooting',
  'passing',
  'defense',
  'speed',
  'strength',
  'agility',
] as const;
export type Attribute = (typeof ATTRIBUTES)[number];
export type Attributes = Record<Attribute, number>;

export const MIN_ATTRIBUTE = 1;
export const MAX_ATTRIBUTE = 99;
export const DEFAULT_ATTRIBUTE = 50;
export const MAX_JERSEY_NUMBER = 99;

export interface PlayerDraft extends Attributes {
  id: string;
  name: string;
  number: number;
  position: Role;
  secondPositions: Role[];
}

export interface Player extends PlayerDraft {
  teamId: string;
  archived: boolean;
  /** With `archivedAt`, the interval in which events count towards attendance. */
  createdAt: string;
  archivedAt: string | null;
}

export function mapAttributes<Value>(
  getValue: (attribute: Attribute) => Value,
): Record<Attribute, Value> {
  const entries = ATTRIBUTES.map((attribute) => [attribute, getValue(attribute)]);
  return Object.fromEntries(entries) as Record<Attribute, Value>;
}

export function calculateOverall(player: Attributes & { position: Role }): number {
  const terms: readonly Attribute[] =
    player.position === 'G' ? [...ATTRIBUTES, 'defense', 'agility'] : ATTRIBUTES;
  return Math.round(sumBy(terms, (attribute) => player[attribute]) / terms.length);
}

/** Returns the lowest unused number from 1, then 0, or null if all 100 are in use. */
export function findFreeNumber(usedNumbers: number[]): number | null {
  return (
    [...range(1, MAX_JERSEY_NUMBER + 1), 0].find((number) => !usedNumbers.includes(number)) ?? null
  );
}

export function validateNumber(
  number: number | null,
  playerId: string,
  activePlayers: Pick<PlayerDraft, 'id' | 'number'>[],
): RuleCode | null {
  if (number === null) return 'numberOutOfRange';
  const isTaken = activePlayers.some((other) => other.number === number && other.id !== playerId);
  return isTaken ? 'numberTaken' : null;
}

export function listPositions(player: Pick<PlayerDraft, 'position' | 'secondPositions'>): Role[] {
  return [player.position, ...player.secondPositions];
}

/** Maps every outfield role to M in a positionless format. */
export function normalizeRole(role: Role, variant: Variant): Role {
  return role !== 'G' && getFormatRules(variant).isPositionless ? 'M' : role;
}

export function isOutOfPosition(player: PlayerDraft, role: Role, variant: Variant): boolean {
  return listPositions(player).every(
    (position) => normalizeRole(position, variant) !== normalizeRole(role, variant),
  );
}

export function formatPlayer(player: Pick<PlayerDraft, 'name' | 'number'>): string {
  return `#${player.number} ${player.name}`;
}

/** "00" is 0. Returns null for anything but an integer from 0 to 99. */
export function parseJerseyNumber(text: string): number | null {
  return parseInteger(text, 0, MAX_JERSEY_NUMBER);
}
