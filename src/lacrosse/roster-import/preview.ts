import { compact, sortBy, uniq } from 'es-toolkit/array';

import { validateName } from '../names';
import {
  DEFAULT_ATTRIBUTE,
  findFreeNumber,
  listPositions,
  mapAttributes,
  type Player,
  type PlayerDraft,
} from '../roster';
import { readRosterRows, type SourceRow } from './read-rows';
import type { RosterTable } from './sections';

export type RowNote =
  | 'staff'
  | 'notPlayer'
  | 'alreadyOnRoster'
  | 'repeatedRow'
  | 'garbled'
  | 'invalidName'
  | 'rosterFull'
  | 'returning'
  | 'missingNumber'
  | 'duplicateNumber'
  | 'sharedNumber'
  | 'missingPosition';

export interface PreviewRow {
  player: PlayerDraft;
  /** The number that the file gives. */
  sourceNumber: number | null;
  isSelected: boolean;
  notes: RowNote[];
}

/** Replacement characters, question marks, or a run of Latin-1 symbols: signs of a wrong encoding. */
const GARBLED_PATTERN = /\uFFFD|\?\?|[\u0080-\u00ff]{3}|[\u00c2\u00c3][\u0080-\u00bf]/;
/** A misdetected Korean file decodes to other scripts, and loses its position words too. */
const OTHER_SCRIPTS_ONLY_PATTERN = /^[^a-z가-힣]*[^\0-\x7f가-힣][^a-z가-힣]*$/i;

function hasSameName(first: { name: string }, second: { name: string }): boolean {
  return first.name.toLowerCase() === second.name.toLowerCase();
}

/** Pairs each stored player with at most one row, so that two players can share a name. */
function matchStoredPlayers(rows: SourceRow[], players: Player[]): Map<SourceRow, Player> {
  const matches = new Map<SourceRow, Player>();
  let unmatched = sortBy(players, ['archived']);
  for (const requiresNumber of [true, false]) {
    for (const row of rows.filter((candidate) => !matches.has(candidate) && !candidate.exclusion)) {
      const match = unmatched.find(
        (player) =>
          (!requiresNumber || (player.number === row.number && !player.archived)) &&
          hasSameName(player, row),
      );
      if (!match) continue;
      matches.set(row, match);
      unmatched = unmatched.filter((player) => player !== match);
    }
  }
  return matches;
}

function findReasonToSkip(
  row: SourceRow,
  earlierRows: SourceRow[],
  stored: Player | undefined,
): RowNote | null {
  if (row.exclusion) return row.exclusion;
  if (stored && !stored.archived) return 'alreadyOnRoster';
  if (
    GARBLED_PATTERN.test(row.name) ||
    (OTHER_SCRIPTS_ONLY_PATTERN.test(row.name) && row.positions.length === 0)
  )
    return 'garbled';
  if (validateName(row.name)) return 'invalidName';
  return earlierRows.some((other) => other.number === row.number && hasSameName(other, row))
    ? 'repeatedRow'
    : null;
}

/** The first row with a number keeps it. Later ones, and rows without one, get a free number. */
function assignNumbers(rows: PreviewRow[], rosterNumbers: number[]): PreviewRow[] {
  const fileNumbers = rows.flatMap(({ isSelected, sourceNumber }) =>
    isSelected && sourceNumber !== null ? sourceNumber : [],
  );
  const usedNumbers = [...rosterNumbers];
  return rows.map((row): PreviewRow => {
    if (!row.isSelected) return row;
    const { sourceNumber } = row;
    const keepsNumber = sourceNumber !== null && !usedNumbers.includes(sourceNumber);
    const number = keepsNumber
      ? sourceNumber
      : findFreeNumber(uniq([...usedNumbers, ...fileNumbers]));
    if (number === null) return { ...row, isSelected: false, notes: ['rosterFull'] };
    usedNumbers.push(number);

    const notes = [...row.notes];
    if (!keepsNumber) notes.unshift(sourceNumber === null ? 'missingNumber' : 'duplicateNumber');
    else if (fileNumbers.indexOf(number) !== fileNumbers.lastIndexOf(number))
      notes.unshift('sharedNumber');
    return { ...row, notes, player: { ...row.player, number } };
  });
}

/** `players` is the stored roster, archived players included. */
export function buildRosterPreview(
  table: RosterTable,
  players: Player[],
  createId: () => string,
): PreviewRow[] {
  const sourceRows = readRosterRows(table);
  const matches = matchStoredPlayers(sourceRows, players);
  const rows = sourceRows.map((row, index): PreviewRow => {
    const stored = matches.get(row);
    const returning = stored?.archived ? stored : undefined;
    const skipReason = findReasonToSkip(row, sourceRows.slice(0, index), stored);
    const positions =
      row.positions.length === 0 && returning ? listPositions(returning) : row.positions;
    const [position = 'M', ...secondPositions] = positions;
    const attributes = mapAttributes(
      (attribute) => row.attributes[attribute] ?? returning?.[attribute] ?? DEFAULT_ATTRIBUTE,
    );
    return {
      player: {
        ...attributes,
        id: returning?.id ?? createId(),
        name: row.name,
        number: row.number ?? 0,
        position,
        secondPositions,
      },
      sourceNumber: row.number,
      isSelected: skipReason === null,
      notes: skipReason
        ? [skipReason]
        : compact<RowNote | false | undefined>([
            returning && 'returning',
            positions.length === 0 && 'missingPosition',
          ]),
    };
  });
  return assignNumbers(
    rows,
    players.flatMap(({ archived, number }) => (archived ? [] : number)),
  );
}
