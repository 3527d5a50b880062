import { maxBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';

import { normalizeText } from '@/lib/text';

import type { Attribute } from '../roster';
import { readSectionHeading } from './vocabulary';

export const HEADER_SEARCH_ROWS = 30;
export const HEADER_SEARCH_COLUMNS = 500;
/** Longer cells hold nothing that a roster needs, and are truncated before pattern matching. */
export const MAX_CELL_LENGTH = 200;

export const NAME_FIELDS = ['name', 'firstName', 'lastName'] as const;
/** The fields whose column the coach can change in the preview. */
export const SELECTABLE_FIELDS = [...NAME_FIELDS, 'number', 'position'] as const;
export type RosterField =
  (typeof SELECTABLE_FIELDS)[number] | 'secondPosition' | 'role' | 'nonPlayer' | Attribute;
export type ColumnMapping = Partial<Record<RosterField, number>>;

export interface HeaderRow {
  index: number;
  mapping: ColumnMapping;
  fieldCount: number;
}

/** The name header of our own export, whose cells are taken verbatim. */
const VERBATIM_NAME_PATTERN = /^(name in app|앱표시이름)$/;
/** "Son" counts only before another word, since it is also a family name. */
const PLAYER_WORD =
  '((player|athlete|participant|child|student|camper|son(?=s? )|daughter|kid)( ?s)?|선수|학생|자녀|참가자|아이|아동)';
/** Marks a name column as the player's own, at the start or the end of its header. */
const PLAYER_WORD_PATTERN = new RegExp(
  `^${PLAYER_WORD}( ?#?1(?= ))?(?= |name$|[가-힣]|$)|( of( the)? )?${PLAYER_WORD}$`,
);
const QUESTION_NUMBER_PATTERN = /^q?\d{1,2}[.)]/;
/** What a form puts around a label, as in "What is your child's name?" and "이름을 적어 주세요". */
const QUESTION_WORDING_PATTERN =
  /^(what i?s |(please )?enter )?(your|the) |[을를]?(적어|써|알려|(입력|작성|선택)해)주세요$/g;
const ANNOTATION_PATTERN = /[([（][^)\]）]*[)\]）]/g;
/** Annotations that change what a column holds, as in "Name (Parent)" or "Jersey (size)". */
const SIGNIFICANT_ANNOTATION_PATTERN =
  /^.(first|last|2|2nd|second(ary)?|alt(ernate)?).$|parent|guardian|mother|father|emergency|contact|coach|team|club|school|phone|mobile|cell|size|y(es)?\/no?|부모|보호자|학교|팀|전화|휴대|연락|사이즈/i;

/** Per field, the patterns for a normalised header, most specific first. */
const HEADER_PATTERNS: Record<RosterField, RegExp[]> = {
  firstName: [
    /^player ((first|given|fore) ?(name)?|name first)$/,
    /^(member( s)? )?((first|given|fore) ?(name)?|name first)$/,
    /^fname$/,
  ],
  lastName: [
    /^player ((last|family|sur) ?(name)?|name last|성)$/,
    /^(member( s)? )?((last|family|sur) ?(name)?|name last)$/,
    /^(lname|성)$/,
  ],
  name: [
    VERBATIM_NAME_PATTERN,
    /^player ((full |first (and )?last )?names?|명|이름|성명)$/,
    /^player (full )?name\b(?! (pronunciation|first$|last$))/,
    /^(이름|성명)(한글|국문)$/,
    /^member( ?s)? ?(full )?name\b/,
    /^(full ?|display )?names?( (first|last)( and)? (first|last))?$|^first (and )?last name$|^(이름|성명|성함)$/,
    /^player$/,
  ],
  number: [
    /^(player )?(jersey|uniform|shirt|uni|squad|back) ?(number|num|no|nr|#)?$|등번호|배번|백넘버/,
    /(jersey|uniform|shirt) ?(number|no|#)|유니폼번호/,
    /^(player )?(#|number|num)$/,
    /^(preferred|requested|what|which) number|^희망번호/,
    /^(home|away|light|dark) ?(#|no)$/,
    /^(no|nr|번호)$/,
  ],
  secondPosition: [
    /^(second(ary)?|2nd|alt(ernate)?) pos(itions?)?$|^(부|보조|서브)포지션$/,
    /^pos(ition)? ?(2|2nd|second(ary)?|alt(ernate)?)$/,
  ],
  position: [
    /^((primary|main|preferred|player|field) )?pos(itions?|n)?\b|^(주|희망)?포지션/,
    /^(what|which) position/,
  ],
  role: [
    /^((member|participant|user|team) )?role$|^(역할|직책)$/,
    /^((member|participant|user|team) )?type$|^(회원)?구분$/,
  ],
  nonPlayer: [/^non ?player/],
  shooting: [/^(shooting|슈팅)$/],
  passing: [/^(passing|패스)$/],
  defense: [/^(defense|수비)$/],
  speed: [/^(speed|스피드)$/],
  strength: [/^(strength|파워)$/],
  agility: [/^(agility|민첩성)$/],
};

export function normalizeCell(cell: string): string {
  return normalizeText(cell.slice(0, MAX_CELL_LENGTH));
}

/** Lowercases, and drops punctuation, a form's question wording and Korean padding as in "이 름". */
export function normalizeHeader(cell: string): string {
  return normalizeCell(cell)
    .toLowerCase()
    .replace(QUESTION_NUMBER_PATTERN, '')
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .replace(/([가-힣]) (?=[가-힣])/g, '$1')
    .trim()
    .replace(QUESTION_WORDING_PATTERN, '');
}

/** Rewrites "child name", "name athlete" and "name of player" to "player name". */
function normalizePlayerWord(header: string): string {
  return PLAYER_WORD_PATTERN.test(header)
    ? normalizeText(`player ${header.replace(PLAYER_WORD_PATTERN, '')}`)
    : header;
}

function removeAnnotations(cell: string): string {
  return normalizeCell(cell).replace(ANNOTATION_PATTERN, (annotation) =>
    SIGNIFICANT_ANNOTATION_PATTERN.test(annotation) ? annotation : ' ',
  );
}

/** Returns the columns that match `patterns`, best first. `spellings` holds versions of one row. */
function listMatchingColumns(spellings: string[][], patterns: RegExp[]): number[] {
  return patterns.flatMap((pattern) =>
    spellings.flatMap((headers) =>
      headers.flatMap((header, column) => (pattern.test(header) ? column : [])),
    ),
  );
}

/**
 * Beside "Child Name" or "Player First Name", the unqualified name and role columns of a
 * registration export describe the parent.
 */
function omitParentColumns(mapping: ColumnMapping, nameHeaders: string[]): ColumnMapping {
  const isPlayerColumn = (column: number | undefined): boolean =>
    column !== undefined && nameHeaders[column].startsWith('player ');
  const hasPlayerName = [mapping.name, mapping.firstName].some(isPlayerColumn);
  const hasParentName = !listMatchingColumns(
    [nameHeaders],
    [...HEADER_PATTERNS.name, ...HEADER_PATTERNS.firstName],
  ).every(isPlayerColumn);
  if (!hasPlayerName || !hasParentName) return mapping;
  const parentFields = NAME_FIELDS.filter((field) => !isPlayerColumn(mapping[field]));
  return omit(mapping, [...parentFields, 'role']);
}

export function mapHeader(headerRow: string[]): ColumnMapping {
  const cells = headerRow.slice(0, HEADER_SEARCH_COLUMNS);
  const versions = uniqBy([cells, cells.map(removeAnnotations)], (row) => row.join());
  const spellings = versions.map((row) => row.map(normalizeHeader));
  const nameSpellings = spellings.map((row) => row.map(normalizePlayerWord));
  const matches: ColumnMapping = {};
  for (const [field, patterns] of Object.entries(HEADER_PATTERNS) as [RosterField, RegExp[]][]) {
    const isNameField = NAME_FIELDS.some((nameField) => nameField === field);
    const column = listMatchingColumns(isNameField ? nameSpellings : spellings, patterns).find(
      (candidate) => !Object.values(matches).includes(candidate),
    );
    if (column !== undefined) matches[field] = column;
  }
  const mapping = omitParentColumns(matches, nameSpellings[0]);
  const { name, ...others } = mapping;
  // Beside a family name column, "Name" and "이름" mean the given name.
  return name !== undefined && mapping.lastName !== undefined
    ? { firstName: name, ...others }
    : mapping;
}

export function hasNameColumn({ name, firstName, lastName }: ColumnMapping): boolean {
  return (name ?? firstName ?? lastName) !== undefined;
}

/** True if `cell` marks its column as the player's own, as "Child" and "Athlete Name" do. */
export function isPlayerHeader(cell: string): boolean {
  return PLAYER_WORD_PATTERN.test(normalizeHeader(cell));
}

/** True for "Child", "Player" or the like on its own, which can also head a flag or an ID. */
export function isBarePlayerHeader(cell: string): boolean {
  return normalizePlayerWord(normalizeHeader(removeAnnotations(cell))) === 'player';
}

export function isVerbatimNameHeader(cell: string): boolean {
  return VERBATIM_NAME_PATTERN.test(normalizeHeader(cell));
}

/** Returns the early row that names the most fields: at least a name, or a number and a position. */
export function findHeader(rows: string[][]): HeaderRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row, index) => {
    const cells = row.slice(0, HEADER_SEARCH_COLUMNS).map(normalizeCell);
    const mapping = readSectionHeading(cells) ? {} : mapHeader(cells);
    return { index, mapping, fieldCount: Object.keys(mapping).length };
  });
  return maxBy(
    candidates.filter(
      ({ mapping }) => hasNameColumn(mapping) || ('number' in mapping && 'position' in mapping),
    ),
    ({ fieldCount }) => fieldCount,
  );
}
