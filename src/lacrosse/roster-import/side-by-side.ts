import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import {
  hasNameColumn,
  HEADER_SEARCH_COLUMNS,
  HEADER_SEARCH_ROWS,
  isPlayerHeader,
  mapHeader,
  normalizeCell,
  normalizeHeader,
} from './headers';
import { isPositionText, readSectionHeading } from './vocabulary';

/** The "2" of "Child 2 Name" and "자녀2 이름". */
const SIBLING_INDEX_PATTERN = / ?#?\d\b/;
const NUMBER_LABEL_PATTERN = /^(#|no\.?|등?번호)?$/i;

function isFilled(row: string[]): boolean {
  return row.some((cell) => cell.trim() !== '');
}

function removeSiblingIndex(label: string): string {
  const plainLabel = label.replace(SIBLING_INDEX_PATTERN, '');
  return isPlayerHeader(plainLabel) ? plainLabel : label;
}

/** Columns that repeat only the name, or only some of the fields of `firstLabels`, are a parent's. */
function describesAnotherPlayer(labels: string[], firstLabels: string[]): boolean {
  const mapping = mapHeader(labels.map(removeSiblingIndex));
  if (!hasNameColumn(mapping)) return false;
  const isSibling = labels.some((label) => removeSiblingIndex(label) !== label);
  const repeatsFields = Object.keys(mapHeader(firstLabels)).every((field) => field in mapping);
  return isSibling || (repeatsFields && ('number' in mapping || 'position' in mapping));
}

/**
 * Gives each player a row where a header repeats across the sheet, as in "No, Name, No, Name" and
 * "Child 1 Name, Child 2 Name".
 */
export function stackRepeatedColumns(rows: string[][], headerIndex: number): string[][] {
  const labels = rows[headerIndex].slice(0, HEADER_SEARCH_COLUMNS);
  const keys = labels.map(removeSiblingIndex).map(normalizeHeader);
  const columnsByLabel = uniq(keys).map((key) =>
    range(keys.length).filter((column) => keys[column] === key),
  );
  const selectGroup = (row: string[], groupIndex: number): string[] =>
    columnsByLabel.map((columns) => row[columns[groupIndex]] ?? '');

  const header = selectGroup(labels, 0).map(removeSiblingIndex);
  let groupCount = 1;
  while (describesAnotherPlayer(selectGroup(labels, groupCount), header)) groupCount += 1;
  if (groupCount === 1) return rows;

  return range(groupCount).flatMap((groupIndex) => {
    const groupRows = rows.map((row) => selectGroup(row, groupIndex));
    return [
      ...groupRows.slice(0, headerIndex).filter(readSectionHeading),
      header,
      ...groupRows.slice(headerIndex + 1).filter(isFilled),
    ];
  });
}

function isDepthChartHeader(row: string[]): boolean {
  const labels = row
    .slice(0, HEADER_SEARCH_COLUMNS)
    .map(normalizeCell)
    .filter((label) => !NUMBER_LABEL_PATTERN.test(label));
  return labels.length > 1 && labels.every(isPositionText);
}

/** Rewrites a sheet with a column for each position as a one-column list of "7 Sam Lee; Attack". */
export function stackPositionColumns(rows: string[][]): string[][] {
  const headerIndex = rows.slice(0, HEADER_SEARCH_ROWS).findIndex(isDepthChartHeader);
  if (headerIndex === -1) return rows;
  const labels = rows[headerIndex].slice(0, HEADER_SEARCH_COLUMNS).map(normalizeCell);
  const positionColumns = range(labels.length).filter((column) => isPositionText(labels[column]));
  // A "#" column before the first position means that each group starts with one.
  const offset = positionColumns[0] - labels.findIndex(Boolean);
  const startColumns = positionColumns.map((column) => column - offset);
  return positionColumns.flatMap((column, index) =>
    rows
      .slice(headerIndex + 1)
      .map((row) => row.slice(startColumns[index], startColumns[index + 1]))
      .filter(isFilled)
      .map((cells) => [`${cells.join(' ')}; ${labels[column]}`]),
  );
}
