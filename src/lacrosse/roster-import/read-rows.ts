import { uniq } from 'es-toolkit/array';

import { unescapeFormula } from '@/lib/formula-escape';
import { parseInteger } from '@/lib/text';

import { ATTRIBUTES, MAX_ATTRIBUTE, MIN_ATTRIBUTE, type Attributes } from '../roster';
import { hasVerbatimNames } from './columns';
import { SELECTABLE_FIELDS, type RosterField } from './headers';
import { cleanName, joinNameParts, parseTypedLine, type ParsedName } from './name-text';
import type { RosterTable } from './sections';
import {
  isGuardianText,
  isStaffText,
  isSummaryText,
  isTitleText,
  parseNumberCell,
  parsePositions,
  readSectionHeading,
} from './vocabulary';

export interface SourceRow extends ParsedName {
  attributes: Partial<Attributes>;
  /** Set if the row does not describe a player. */
  exclusion: 'staff' | 'notPlayer' | null;
}

/** A role typed after a name, as in "Pat Lee (parent)" and "김철수 학부모". */
const GUARDIAN_SUFFIX_PATTERN =
  /(([(,;/]| -) ?(parent|guardian|mother|father|mom|dad)s?|[( ](학부모|보호자))\)?$/i;
/** The end of a sentence around a pasted list, as in "Thanks!" and "감사합니다". */
const SENTENCE_END_PATTERN = /!|(니다|[세네어에]요)[.~^ ]*$/;
/** A jersey number in a name cell. A bare number after the name can be an age, and does not count. */
const NUMBERED_NAME_PATTERN = /^\d{1,2} |#\d|\d번/;
const PLAYERS_HEADING_PATTERN = /^(players|선수):?$/i;
const AFFIRMATIVE_PATTERN = /^(y|yes|true|1|x|예)$/i;

function readName(
  table: RosterTable,
  isVerbatim: boolean,
  readCell: (field: RosterField) => string,
): ParsedName {
  const text = readCell('name');
  const isTypedList = table.header.length <= 1 && table.mapping.number === undefined;
  if (text && (isTypedList || NUMBERED_NAME_PATTERN.test(text)) && !isVerbatim)
    return parseTypedLine(text);
  const fullName = isVerbatim ? unescapeFormula(text) : cleanName(text);
  const name =
    fullName || joinNameParts(cleanName(readCell('firstName')), cleanName(readCell('lastName')));
  return { name, number: null, positions: [] };
}

function readRow(table: RosterTable, isVerbatim: boolean, cells: string[]): SourceRow {
  const readCell = (field: RosterField): string => cells[table.mapping[field] ?? -1] ?? '';
  const parsed = readName(table, isVerbatim, readCell);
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

  const identityCells = isVerbatim ? [] : [...SELECTABLE_FIELDS, 'role' as const].map(readCell);
  const isStaff =
    identityCells.some(isStaffText) || AFFIRMATIVE_PATTERN.test(readCell('nonPlayer'));
  const isTitle =
    identityCells.length > 0 &&
    positions.length === 0 &&
    cells.filter(Boolean).length === 1 &&
    number === null &&
    (isTitleText(cells.join('')) || SENTENCE_END_PATTERN.test(parsed.name));
  const isSummary =
    identityCells.some(isSummaryText) || isTitle || (parsed.name === '' && number === null);
  const isGuardian =
    [readCell('role'), readCell('position')].some(isGuardianText) ||
    identityCells.some((cell) => GUARDIAN_SUFFIX_PATTERN.test(cell));
  const exclusion = isStaff ? 'staff' : isSummary || isGuardian ? 'notPlayer' : null;
  // A row without a name is identified in the preview by its first cell.
  const name = parsed.name || (exclusion ? cleanName(cells.find(Boolean) ?? '') : '');
  return { name, number, positions, attributes, exclusion };
}

function getHeadingExclusion(heading: string): SourceRow['exclusion'] {
  if (isStaffText(heading)) return 'staff';
  return isGuardianText(heading) ? 'notPlayer' : null;
}

function excludeIfTitle(row: SourceRow): SourceRow {
  const isTitle = row.number === null && row.positions.length === 0;
  return isTitle ? { ...row, exclusion: row.exclusion ?? 'notPlayer' } : row;
}

/** A heading such as "Defense" or "Coaches" applies to the rows beneath it. */
export function readRosterRows(table: RosterTable): SourceRow[] {
  const isVerbatim = hasVerbatimNames(table);
  let rows: SourceRow[] = [];
  let heading = '';
  for (const cells of table.rows) {
    const nextHeading = readSectionHeading(cells);
    if (nextHeading) {
      // Bare text above an opening "Players" heading is the list's title.
      if (heading === '' && PLAYERS_HEADING_PATTERN.test(nextHeading))
        rows = rows.map(excludeIfTitle);
      heading = nextHeading;
      continue;
    }
    const row = readRow(table, isVerbatim, cells);
    rows.push({
      ...row,
      positions: row.positions.length > 0 ? row.positions : parsePositions(heading),
      exclusion: (row.number === null && getHeadingExclusion(heading)) || row.exclusion,
    });
  }
  return rows;
}
