import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { MAX_ROSTER_ROWS } from '@/constants/limits';
import { normalizeText } from '@/lib/text';

import type { Attribute } from '../roster';
import { RuleViolationError } from '../rule-violation';
import { isPositionText, parseNumberCell } from './vocabulary';

export const HEADER_SEARCH_ROWS = 30;
/** Longer cells hold nothing that a roster needs, and are truncated before pattern matching. */
const MAX_CELL_LENGTH = 200;

/** The fields whose column the coach can change in the preview. */
export const SELECTABLE_FIELDS = ['name', 'firstName', 'lastName', 'number', 'position'] as const;
export type RosterField =
  (typeof SELECTABLE_FIELDS)[number] | 'secondPosition' | 'role' | 'nonPlayer' | Attribute;
export type ColumnMapping = Partial<Record<RosterField, number>>;

export interface RosterTable {
  /** Empty if the source has no header row. */
  header: string[];
  rows: string[][];
  mapping: ColumnMapping;
}

/** The name header of our own export, whose cells are taken verbatim. */
const VERBATIM_NAME_PATTERN = /^(name in app|앱 표시 이름)$/;

/** Per field, the patterns for a normalised header, most specific first. */
const HEADER_PATTERNS: Record<RosterField, RegExp[]> = {
  firstName: [
    /^((player|athlete|participant|child|student|member)( s)? )?(first|given|fore) ?(name)?$/,
    /^fname$/,
  ],
  lastName: [
    /^((player|athlete|participant|child|student|member)( s)? )?(last|family|sur) ?(name)?$/,
    /^(lname|성)$/,
  ],
  name: [
    VERBATIM_NAME_PATTERN,
    /^(player|athlete|participant|child|student|member)( ?s)? ?(full )?name\b|^(선수|학생) ?(명|이름|성명)$/,
    /^(full ?|display )?names?( (of (player|child)|(first|last)( and)? (first|last)))?$|^first (and )?last name$|^(이름|성명|성함)$/,
    /^(players?|athletes?|student|participant|선수)$/,
  ],
  number: [
    /^(player )?(jersey|uniform|shirt|uni|squad|back) ?(number|num|no|nr|#)?$|등 ?번호|배번|백넘버/,
    /(jersey|uniform|shirt) ?(number|no|#)|유니폼 ?번호/,
    /^(player )?(#|number|num)$/,
    /^(home|away|light|dark) ?(#|no)$/,
    /^(no|nr|번호)$/,
  ],
  secondPosition: [
    /^(second(ary)?|2nd|alt(ernate)?) pos(itions?)?$|^pos(ition)? ?2$|^(부|보조|서브) ?포지션$/,
  ],
  position: [
    /^((primary|main|preferred|player|field) )?pos(itions?|n)?\b|^(주|희망)? ?포지션/,
    /^what position/,
  ],
  role: [/^((member|participant|user|team) )?(role|type)$|^(역할|구분|직책)$/],
  nonPlayer: [/^non ?player/],
  shooting: [/^(shooting|슈팅)$/],
  passing: [/^(passing|패스)$/],
  defense: [/^(defense|수비)$/],
  speed: [/^(speed|스피드)$/],
  strength: [/^(strength|파워)$/],
  agility: [/^(agility|민첩성)$/],
};

function normalizeHeader(cell: string): string {
  return normalizeText(
    cell
      .slice(0, MAX_CELL_LENGTH)
      .toLowerCase()
      .replace(/[^\p{L}\p{N}#]+/gu, ' '),
  );
}

function mapHeader(cells: string[]): ColumnMapping {
  const headers = cells.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const [field, patterns] of Object.entries(HEADER_PATTERNS) as [RosterField, RegExp[]][]) {
    const usedColumns = Object.values(mapping);
    const matches = patterns.map((pattern) =>
      headers.findIndex((header, index) => !usedColumns.includes(index) && pattern.test(header)),
    );
    const column = matches.find((index) => index !== -1);
    if (column !== undefined) mapping[field] = column;
  }
  const { name, ...others } = mapping;
  // Beside a family name column, "Name" and "이름" mean the given name.
  return name !== undefined && mapping.lastName !== undefined
    ? { firstName: name, ...others }
    : mapping;
}

export function hasNameColumn({ name, firstName, lastName }: ColumnMapping): boolean {
  return (name ?? firstName ?? lastName) !== undefined;
}

/** Returns the early row that names the most fields: at least a name, or a number and a position. */
export function findHeader(
  rows: string[][],
): { index: number; mapping: ColumnMapping; fieldCount: number } | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row, index) => {
    const mapping = mapHeader(row);
    return { index, mapping, fieldCount: Object.keys(mapping).length };
  });
  return maxBy(
    candidates.filter(
      ({ mapping }) => hasNameColumn(mapping) || ('number' in mapping && 'position' in mapping),
    ),
    ({ fieldCount }) => fieldCount,
  );
}

/** Maps the columns of a table without a header by what most of their cells contain. */
function inferMapping(rows: string[][]): ColumnMapping {
  const columns = range(Math.min(Math.max(...rows.map((row) => row.length)), HEADER_SEARCH_ROWS));
  const isMostly = (column: number, predicate: (cell: string) => boolean): boolean => {
    const cells = rows.flatMap((row) => row[column] || []);
    return cells.filter(predicate).length > cells.length / 2;
  };
  const number = columns.find((column) =>
    isMostly(column, (cell) => parseNumberCell(cell) !== null),
  );
  const position = columns.find((column) => columns.length > 1 && isMostly(column, isPositionText));
  const textColumns = columns.filter(
    (column) =>
      column !== position &&
      column !== number &&
      isMostly(column, (cell) => /\p{L}/u.test(cell) && !cell.includes('@')),
  );
  const [name = 0, next] = textColumns;
  const isSplitName =
    next === name + 1 &&
    [name, next].every((column) => isMostly(column, (cell) => /^[^\s\d가-힣]+$/.test(cell)));
  return isSplitName
    ? { number, position, firstName: name, lastName: next }
    : { number, position, name };
}

export function hasVerbatimNames({ header, mapping }: RosterTable): boolean {
  return (
    mapping.name !== undefined &&
    VERBATIM_NAME_PATTERN.test(normalizeHeader(header[mapping.name] ?? ''))
  );
}

/** Drops blank rows, rules, titles above the header and repeats of it, and maps the columns. */
export function createRosterTable(sourceRows: string[][]): RosterTable {
  const filledRows = sourceRows.filter((row) => row.some((cell) => /[\p{L}\p{N}?]/u.test(cell)));
  const found = findHeader(filledRows);
  const bodyRows = filledRows.slice(found ? found.index + 1 : 0);
  if (bodyRows.length > MAX_ROSTER_ROWS)
    throw new RuleViolationError('tooManyRows', { limit: MAX_ROSTER_ROWS });

  const normalizeRow = (row: string[]): string[] =>
    row.map((cell) => normalizeText(cell.slice(0, MAX_CELL_LENGTH)));
  const header = found ? normalizeRow(filledRows[found.index]) : [];
  // Under a one-column header, a comma belongs to the name, as in "Lee, Sam".
  const rows = bodyRows
    .map((row) => normalizeRow(header.length === 1 ? [row.join(',')] : row))
    .filter((row) => row.join() !== header.join());
  if (rows.length === 0) throw new RuleViolationError('noPlayersFound');
  return { header, rows, mapping: found?.mapping ?? inferMapping(rows) };
}
