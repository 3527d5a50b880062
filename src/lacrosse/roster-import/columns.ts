import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { MAX_ROSTER_ROWS } from '@/constants/limits';

import { RuleViolationError } from '../rule-violation';
import {
  findHeader,
  HEADER_SEARCH_ROWS,
  isVerbatimNameHeader,
  normalizeCell,
  type ColumnMapping,
  type HeaderRow,
} from './headers';
import { listCells, refineMapping } from './refine-mapping';
import { mergeSections, type RosterTable } from './sections';
import { stackPositionColumns, stackRepeatedColumns } from './side-by-side';
import { splitTypedLines } from './typed-list';
import { isPositionText, parseNumberCell, readSectionHeading } from './vocabulary';

const MIN_DISTINCT_NUMBER_RATIO = 0.8;

/** Skips a row index (1, 2, 3) if another of `columns` has mostly distinct values, unlike grades. */
function chooseNumberColumn(rows: string[][], columns: number[]): number | undefined {
  const [first, ...others] = columns;
  const isRowIndex = listCells(rows, first).every((cell, index) => Number(cell) === index + 1);
  const distinctColumn = others.find((column) => {
    const cells = listCells(rows, column);
    return uniq(cells).length > cells.length * MIN_DISTINCT_NUMBER_RATIO;
  });
  return isRowIndex ? (distinctColumn ?? first) : first;
}

/** Maps the columns of a table without a header by what most of their cells contain. */
function inferMapping(rows: string[][]): ColumnMapping {
  const columns = range(Math.min(Math.max(...rows.map((row) => row.length)), HEADER_SEARCH_ROWS));
  const isMostly = (column: number, predicate: (cell: string) => boolean): boolean => {
    const cells = listCells(rows, column);
    return cells.filter(predicate).length > cells.length / 2;
  };
  const numericColumns = columns.filter((column) =>
    isMostly(column, (cell) => parseNumberCell(cell) !== null),
  );
  const number = chooseNumberColumn(rows, numericColumns);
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
  return isVerbatimNameHeader(header[mapping.name ?? -1] ?? '');
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROSTER_ROWS)
    throw new RuleViolationError('tooManyRows', { limit: MAX_ROSTER_ROWS });
}

/** In a one-column source a comma is punctuation, as in "Lee, Sam" or "Sam Lee, Kit Moss". */
function createListTable(rows: string[][], found: HeaderRow | undefined): RosterTable {
  const header = found ? rows[found.index].map(normalizeCell) : [];
  const lines = rows
    .filter((row, index) => !found || index > found.index || readSectionHeading(row))
    .map((row) => row.join(','))
    .filter((line) => normalizeCell(line) !== header[0]);
  return {
    header,
    rows: splitTypedLines(lines).map((line) => [normalizeCell(line)]),
    mapping: found?.mapping ?? { name: 0 },
  };
}

function createColumnTable(sourceRows: string[][], found: HeaderRow | undefined): RosterTable {
  const rows = sourceRows.map((row) => row.map(normalizeCell));
  if (!found) return { header: [], rows, mapping: inferMapping(rows) };
  const table = mergeSections(rows, found);
  return { ...table, mapping: refineMapping(table) };
}

/** Drops blank rows, rules, titles above the header and repeats of it, and maps the columns. */
export function createRosterTable(sourceRows: string[][]): RosterTable {
  const filledRows = sourceRows.filter((row) => row.some((cell) => /[\p{L}\p{N}?]/u.test(cell)));
  const sourceHeader = findHeader(filledRows);
  assertRowCount(filledRows.length - (sourceHeader ? sourceHeader.index + 1 : 0));
  const rows = sourceHeader
    ? stackRepeatedColumns(filledRows, sourceHeader.index)
    : stackPositionColumns(filledRows);
  const found = rows === filledRows ? sourceHeader : findHeader(rows);
  const isList = found ? rows[found.index].length === 1 : rows.every((row) => row.length === 1);
  const table = isList ? createListTable(rows, found) : createColumnTable(rows, found);
  assertRowCount(table.rows.length);
  if (table.rows.length === 0) throw new RuleViolationError('noPlayersFound');
  return table;
}
