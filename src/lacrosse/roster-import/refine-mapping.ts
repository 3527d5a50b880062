import { uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';

import {
  isBarePlayerHeader,
  isPlayerHeader,
  mapHeader,
  NAME_FIELDS,
  type ColumnMapping,
} from './headers';
import { parseTypedLine } from './name-text';
import type { RosterTable } from './sections';

const NAME_SAMPLE_SIZE = 20;
/** Values that answer "Player?" rather than name one, including a blank and a mark such as "X". */
const FLAG_PATTERN =
  /^(.?|yes|no|true|false|new|returning|son|daughter|아니[오요]|신규|기존|아들)$/i;
const SIZE_PATTERN = /^([ya]?x*[sml]|youth|adult|small|medium|large)\b/i;

export function listCells(rows: string[][], column: number): string[] {
  return rows.flatMap((row) => row[column] || []);
}

/** Names are mostly distinct, unlike flags and categories, and have no digits, unlike IDs. */
function areNames(cells: string[]): boolean {
  const names = cells.slice(0, NAME_SAMPLE_SIZE).map((cell) => parseTypedLine(cell).name);
  return uniq(names).filter((name) => !FLAG_PATTERN.test(name)).length > names.length / 2;
}

/** Beside a "Child" column that holds names, the plain name and role columns describe the parent. */
function preferChildColumn({ header, rows, mapping }: RosterTable): ColumnMapping {
  if (NAME_FIELDS.some((field) => isPlayerHeader(header[mapping[field] ?? -1] ?? '')))
    return mapping;
  const name = header.findIndex(
    (label, column) => isBarePlayerHeader(label) && areNames(listCells(rows, column)),
  );
  return name === -1 ? mapping : { ...omit(mapping, [...NAME_FIELDS, 'role']), name };
}

/** If a "Jersey" column holds sizes, the next best header gives the numbers. */
function skipSizeColumn({ header, rows, mapping }: RosterTable): ColumnMapping {
  const cells = listCells(rows, mapping.number ?? -1);
  if (cells.filter((cell) => SIZE_PATTERN.test(cell)).length <= cells.length / 2) return mapping;
  const { number } = mapHeader(
    header.map((label, column) => (column === mapping.number ? '' : label)),
  );
  return { ...mapping, number };
}

/** Corrects the mapping of `table` where its cells contradict its header. */
export function refineMapping(table: RosterTable): ColumnMapping {
  return skipSizeColumn({ ...table, mapping: preferChildColumn(table) });
}
