import { uniq } from 'es-toolkit/array';

import { unescapeFormula } from '@/lib/formula-escape';
import { parseInteger } from '@/lib/text';

import { ATTRIBUTES, MAX_ATTRIBUTE, MIN_ATTRIBUTE, type Attributes } from '../roster';
import { hasVerbatimNames, SELECTABLE_FIELDS, type RosterField, type RosterTable } from './columns';
import { cleanName, joinNameParts, parseTypedLine, type ParsedName } from './name-text';
import {
  isPositionText,
  isStaffText,
  isSummaryText,
  parseNumberCell,
  parsePositions,
} from './vocabulary';

export interface SourceRow extends ParsedName {
  attributes: Partial<Attributes>;
  /** Set if the row does not describe a player. */
  exclusion: 'staff' | 'notPlayer' | null;
}

const TITLE_PATTERN =
  /\b(roster|team|lacrosse|lax|season|varsity|squad|players|exported|updated)\b|명단|로스터|라크로스|:$/i;
const SECTION_PATTERN =
  /^(players|coaches|(coaching )?staff|managers|선수|코치진?|(코칭 ?)?스태프):?$/i;
const AFFIRMATIVE_PATTERN = /^(y|yes|true|1|x|예)$/i;

function readName(table: RosterTable, readCell: (field: RosterField) => string): ParsedName {
  const text = readCell('name');
  const isTypedList = table.header.length <= 1 && table.mapping.number === undefined;
  if (text && (isTypedList || /^#\d/.test(text)) && !hasVerbatimNames(table))
    return parseTypedLine(text);
  const fullName = hasVerbatimNames(table) ? unescapeFormula(text) : cleanName(text);
  const name =
    fullName || joinNameParts(cleanName(readCell('firstName')), cleanName(readCell('lastName')));
  return { name, number: null, positions: [] };
}

function readRow(table: RosterTable, cells: string[]): SourceRow {
  const readCell = (field: RosterField): string => cells[table.mapping[field] ?? -1] ?? '';
  const parsed = readName(table, readCell);
  const positions = uniq([
    ...parsePositions(readCell('position') || readCell('role')),
    ...parsePositions(readCell('secondPosition')),
    ...parsed.positions,
  ]);
  const number = parseNumberCell(readCell('number')) ?? parsed.number;
  const attributes = Object.fromEntries(
    ATTRIBUTES.map((attribute) => [
      attribute,
      parseInteger(readCell(attribute), MIN_ATTRIBUTE, MAX_ATTRIBUTE),
    ]).filter(([, value]) => value !== null),
  );

  const identityCells = hasVerbatimNames(table)
    ? []
    : [...SELECTABLE_FIELDS, 'role' as const].map(readCell);
  const isStaff =
    identityCells.some(isStaffText) || AFFIRMATIVE_PATTERN.test(readCell('nonPlayer'));
  const isTitle =
    identityCells.length > 0 &&
    positions.length === 0 &&
    cells.filter(Boolean).length === 1 &&
    number === null &&
    TITLE_PATTERN.test(cells.join(''));
  const isSummary =
    identityCells.some(isSummaryText) || isTitle || (parsed.name === '' && number === null);
  const exclusion = isStaff ? 'staff' : isSummary ? 'notPlayer' : null;
  // A row without a name is identified in the preview by its first cell.
  const name = parsed.name || (exclusion ? cleanName(cells.find(Boolean) ?? '') : '');
  return { name, number, positions, attributes, exclusion };
}

function isSectionHeading(text: string): boolean {
  return text.length > 1 && (isPositionText(text) || SECTION_PATTERN.test(text));
}

/** A heading such as "Defense" or "Coaches" applies to the rows beneath it. */
export function readRosterRows(table: RosterTable): SourceRow[] {
  const rows: SourceRow[] = [];
  let heading = '';
  for (const cells of table.rows) {
    const filledCells = cells.filter(Boolean);
    if (filledCells.length === 1 && isSectionHeading(filledCells[0])) {
      [heading] = filledCells;
      continue;
    }
    const row = readRow(table, cells);
    rows.push({
      ...row,
      positions: row.positions.length > 0 ? row.positions : parsePositions(heading),
      exclusion: isStaffText(heading) && row.number === null ? 'staff' : row.exclusion,
    });
  }
  return rows;
}
