import { intersection } from 'es-toolkit/array';

import {
  hasNameColumn,
  mapHeader,
  normalizeHeader,
  type ColumnMapping,
  type HeaderRow,
  type RosterField,
} from './headers';
import { isPositionText, parseNumberCell, readSectionHeading } from './vocabulary';

export interface RosterTable {
  /** Empty if the source has no header row. */
  header: string[];
  rows: string[][];
  mapping: ColumnMapping;
}

function readNameCell(row: string[], { name, firstName, lastName }: ColumnMapping): string {
  return row[name ?? firstName ?? lastName ?? -1] ?? '';
}

/** A player's row can hold header words too ("Player", "No", "Defense"), but not as its name. */
function isNextHeader(row: string[], { header, mapping }: RosterTable): boolean {
  const cells = row.filter(Boolean);
  const repeatsLabels = intersection(cells, header).length > 1;
  const hasLabelAsName =
    cells.every((cell) => parseNumberCell(cell) === null) &&
    Object.keys(mapHeader([readNameCell(row, mapping)])).length > 0;
  return cells.length > 1 && (repeatsLabels || hasLabelAsName) && hasNameColumn(mapHeader(row));
}

/** Requires two fields, because a title such as "Players,19" or "Name,Herons" names one too. */
function isFirstHeader(row: string[]): boolean {
  const mapping = mapHeader(row);
  return hasNameColumn(mapping) && Object.keys(mapping).length > 1;
}

/** Tells a heading or a player from the titles above the first header. */
function isRosterContent(row: string[], mapping: ColumnMapping): boolean {
  if (readSectionHeading(row)) return row[0] !== '';
  const startsWithNumber = mapping.number === 0 && parseNumberCell(row[0]) !== null;
  const hasPosition = isPositionText(row[mapping.position ?? -1] ?? '');
  return /\p{L}/u.test(readNameCell(row, mapping)) && (startsWithNumber || hasPosition);
}

/** Returns one table per header row. Rows above the first header are read with the main one. */
function splitSections(rows: string[][], main: HeaderRow): RosterTable[] {
  const leading: RosterTable = { header: rows[main.index], mapping: main.mapping, rows: [] };
  const sections: RosterTable[] = [];
  for (const [index, row] of rows.entries()) {
    const current = sections.at(-1);
    const isMainHeader = index === main.index;
    if (!current && !isMainHeader && isRosterContent(row, main.mapping)) leading.rows.push(row);
    else if (isMainHeader || (current ? isNextHeader(row, current) : isFirstHeader(row)))
      sections.push({ header: row, mapping: mapHeader(row), rows: [] });
    else current?.rows.push(row);
  }
  return [leading, ...sections].filter((section) => section.rows.length > 0);
}

/** Appends the rows of `section` in the column order of `table`, adding the columns that it lacks. */
function appendSection(table: RosterTable, section: RosterTable): RosterTable {
  if (section.header.join() === table.header.join())
    return { ...table, rows: [...table.rows, ...section.rows] };
  const header = [...table.header];
  const mapping = { ...table.mapping };
  const sectionLabels = section.header.map(normalizeHeader);
  const sourceColumns = header.map((label) => sectionLabels.indexOf(normalizeHeader(label)));
  for (const [field, sourceColumn] of Object.entries(section.mapping) as [RosterField, number][]) {
    const column = mapping[field] ?? header.length;
    header[column] ??= section.header[sourceColumn];
    mapping[field] = column;
    sourceColumns[column] = sourceColumn;
  }
  const rows = section.rows.map((row) =>
    readSectionHeading(row) ? row : sourceColumns.map((column) => row[column] ?? ''),
  );
  return { header, mapping, rows: [...table.rows, ...rows] };
}

/** Joins the sections of a sheet, each under its own header, into one table under `main`. */
export function mergeSections(rows: string[][], main: HeaderRow): RosterTable {
  const emptyTable = { header: rows[main.index], mapping: main.mapping, rows: [] };
  return splitSections(rows, main).reduce(appendSection, emptyTable);
}
