import { compact, countBy } from 'es-toolkit/array';

import { MAX_ROSTER_ROWS } from '@/constants/limits';
import { normalizeText } from '@/lib/text';

import { RuleViolationError } from '../rule-violation';
import { removeChatMarkup } from './chat-text';
import { MAX_CELL_LENGTH, normalizeCell } from './headers';
import { filterCompoundNames, findNamePair, reorderName } from './name-order';
import { canBeFamilyName, isNameSuffix, parseTypedLine, type ParsedName } from './name-text';
import { replacePersonalDetails } from './personal-details';
import {
  isAdultRole,
  isPositionText,
  isStaffText,
  isTitleText,
  parseNumberCell,
} from './vocabulary';

interface Entry extends ParsedName {
  text: string;
}

/** What the other lines of the list suggest about one line. */
interface LineContext {
  /** Another line has as many entries, which suggests one record per line. */
  isRepeatedLayout: boolean;
  /** "Sam, Kit" is two people, not "Last, First". */
  splitsPairs: boolean;
}

const LABELLED_CONTEXT: LineContext = { isRepeatedLayout: false, splitsPairs: true };
const MAX_LIST_LENGTH = MAX_ROSTER_ROWS * MAX_CELL_LENGTH;
const MAX_LIST_PARTS = MAX_ROSTER_ROWS * 5;
/** Tried before commas, which can then be part of a name, as in "Lee, Sam; Moss, Kit". */
const MAJOR_SEPARATOR_PATTERN = /[;|/·](?![^([]{0,80}[)\]])/;
const ANY_SEPARATOR_PATTERN = /(?:[,，、;|](?: and )?| and | & )(?![^([]{0,80}[)\]])/i;
const KOREAN_WORD_LIST_PATTERN = /^[가-힣]{2,4}( [가-힣]{2,4}){2,}$/;
const LABELLED_LINE_PATTERN = /^([^:]{1,30}):(.+)$/;
const LIST_LABEL_PATTERN = /^(players?|names?|선수|이름)$/i;
/** Words that describe the person before them. */
const DESCRIPTION_PATTERN =
  /^((co-)?captain|freshman|sophomore|junior|senior|fr|so|lefty|righty|injured|maybe|부?주장|(왼|오른)손(잡이)?|\S+학교)\.?$/i;
const FULL_NAME_PATTERN = /^\p{Lu}\S* .*\p{Lu}|^[가-힣]{2,}$/u;
const KOREAN_FULL_NAME_PATTERN = /^(?!(남궁|황보|제갈|선우|독고|사공|서문)$)[가-힣]{2,}$/;

function isPersonName(name: string): boolean {
  return (
    /\p{L}/u.test(name) &&
    !isNameSuffix(name) &&
    !isAdultRole(name) &&
    !DESCRIPTION_PATTERN.test(name)
  );
}

/** Splits `text` into one entry per name. Numbers, positions and descriptions stay with their name. */
function splitEntries(text: string, separator: RegExp): Entry[] {
  const parts = text.split(separator).map(normalizeCell).filter(Boolean);
  const isNumberFirst = parseNumberCell(parts[0] ?? '') !== null;
  const startIndexes = parts.flatMap((part, index) => {
    const startsEntry = isNumberFirst
      ? parseNumberCell(part) !== null
      : isPersonName(parseTypedLine(part).name);
    return startsEntry ? index : [];
  });
  return startIndexes.map((startIndex, index) => {
    const entryText = parts.slice(index === 0 ? 0 : startIndex, startIndexes[index + 1]).join('; ');
    return { ...parseTypedLine(entryText), text: entryText };
  });
}

/** Tells several people from one person's "Last, First", hometown or remark. */
function areSeveralPeople(
  entries: Entry[],
  { isRepeatedLayout, splitsPairs }: LineContext,
): boolean {
  const names = entries.map(({ name }) => name);
  if (names.length < 2 || !names.every(isPersonName)) return false;
  const numberCount = entries.filter(({ number }) => number !== null).length;
  if (numberCount > 1) return true;
  if (numberCount === 1 && isRepeatedLayout) return false;
  if (names.length === 2 && canBeFamilyName(names[0]) && !KOREAN_FULL_NAME_PATTERN.test(names[0]))
    return splitsPairs;
  const fullNameCount = names.filter((name) => FULL_NAME_PATTERN.test(name)).length;
  if (fullNameCount === names.length || names.every((name) => !name.includes(' '))) return true;
  const hasRemark = fullNameCount === 1 && names.some((name) => /^\p{Ll}/u.test(name));
  return numberCount === 0 && !hasRemark && (fullNameCount > 1 || !isRepeatedLayout);
}

/** Returns one line per person, or null if `separator` does not divide `text` into people. */
function splitPeopleAt(text: string, separator: RegExp, context: LineContext): string[] | null {
  const entries = splitEntries(text, separator);
  return areSeveralPeople(entries, context) ? entries.map((entry) => entry.text) : null;
}

function splitPeople(text: string, context: LineContext): string[] | null {
  const separator = KOREAN_WORD_LIST_PATTERN.test(text) ? / / : MAJOR_SEPARATOR_PATTERN;
  const groups = splitPeopleAt(text, separator, context);
  if (!groups) return splitPeopleAt(text, ANY_SEPARATOR_PATTERN, context);
  return groups.flatMap(
    (group) =>
      splitPeopleAt(group, ANY_SEPARATOR_PATTERN, { ...context, splitsPairs: false }) ?? group,
  );
}

/** After a label, every name is a person. */
function splitLabelledPeople(text: string): string[] {
  return (
    splitPeople(text, LABELLED_CONTEXT) ??
    splitEntries(text, ANY_SEPARATOR_PATTERN).map((entry) => entry.text)
  );
}

function splitTypedLine(line: string, context: LineContext): string[] {
  const [, label = '', text = ''] = (LABELLED_LINE_PATTERN.exec(line) ?? []).map(normalizeText);
  if (isPositionText(label) || isStaffText(label) || isAdultRole(label))
    return splitLabelledPeople(text).map((person) => `${person}; ${label}`);
  if (LIST_LABEL_PATTERN.test(label)) return splitLabelledPeople(text);
  if (isTitleText(label)) return splitPeople(text, context) ?? [line];
  return isTitleText(line) ? [line] : (splitPeople(line, context) ?? [line]);
}

/** Rewrites "Garcia Lopez, Ana" as "Ana Garcia Lopez". After a label, a comma separates people. */
function reorderCompoundNames(lines: string[], entriesByLine: Entry[][]): string[] {
  const pairs = lines.map((line, index) => {
    const names = entriesByLine[index].map(({ name }) => name);
    return LABELLED_LINE_PATTERN.test(line) ? null : findNamePair(line, names);
  });
  const compoundNames = new Set(filterCompoundNames(compact(pairs)));
  return pairs.map((pair, index) =>
    pair && compoundNames.has(pair) ? reorderName(lines[index], pair) : lines[index],
  );
}

/** Refuses a list that is far over the row limit before any time is spent on splitting it. */
function assertListSize(lines: string[]): void {
  const text = lines.join(',');
  if (text.length > MAX_LIST_LENGTH || text.split(ANY_SEPARATOR_PATTERN).length > MAX_LIST_PARTS)
    throw new RuleViolationError('tooManyRows', { limit: MAX_ROSTER_ROWS });
}

/** Splits each line that lists several people, such as "Attack: Sam, Kit", into one line for each. */
export function splitTypedLines(sourceLines: string[]): string[] {
  assertListSize(sourceLines);
  // Dates are removed first, because they contain commas and slashes.
  const lines = sourceLines.map((line) =>
    replacePersonalDetails(removeChatMarkup(normalizeText(line.trim().replace(/\t/g, '; '))), ';'),
  );
  const entriesByLine = lines.map((line) => splitEntries(line, ANY_SEPARATOR_PATTERN));
  const entryCounts = entriesByLine.map((entries) => entries.length);
  const lineCountByEntryCount = countBy(entryCounts, (count) => count);
  const splitsPairs =
    entryCounts.filter((count) => count > 2).length >= (lineCountByEntryCount[2] ?? 1);
  const orderedLines = splitsPairs ? lines : reorderCompoundNames(lines, entriesByLine);
  return orderedLines.flatMap((line, index) =>
    splitTypedLine(line, {
      isRepeatedLayout: lineCountByEntryCount[entryCounts[index]] > 1,
      splitsPairs,
    }),
  );
}
