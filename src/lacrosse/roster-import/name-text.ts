import { partition } from 'es-toolkit/array';

import { normalizeText } from '@/lib/text';

import type { Role } from '../formats';
import { removePersonalDetails, replacePersonalDetails } from './personal-details';
import { isPositionText, parseNumberCell, parsePositions } from './vocabulary';

export interface ParsedName {
  name: string;
  number: number | null;
  positions: Role[];
}

const SEPARATOR_PATTERN = /[,;|:\t()（）[\]]|\s[-–—/]|[-–—/]\s/;
/** Fields joined without a space, as in "Sam Lee-7", "김민준/수비" and "김민준7". */
const TIGHT_SEPARATOR_PATTERN = /(\p{L}{2})[/-](?=\d)|([\d가-힣])[/-](?=\p{L})|([가-힣])(?=\d)/gu;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;
const CAPTAIN = '(co-|team |assistant )?captain';
const CAPTAIN_PATTERN = new RegExp(
  `\\((c|capt\\.?|${CAPTAIN}|부?주장)\\)|[,-] ${CAPTAIN}\\b|^${CAPTAIN}:|[©*]`,
  'gi',
);
const LEADING_NUMBER_PATTERN = /^(?:#|no\.?)?\s*(\d{1,3})(?:번|[.)-]|\s|(?=[가-힣]))\s*/i;
const TRAILING_NUMBER_PATTERN = /(?:\s*#\s*|\s+(?:no\. ?|number )?)(\d{1,3})번?(?=[\s,;(]|$)/i;
const GRADE_PATTERN =
  /\d+ ?(학번|학년|년생|기|세)(?![가-힣])|(^|[^가-힣])[초중고][1-6]\b|\b\d+(st|nd|rd|th)( grade)?\b|\bgrade \d+/gi;
/** One word, or one after particles, as in "Lee" and "De La Cruz". */
const FAMILY_NAME_PATTERN = /^((van|von|de[lnr]?|d[aiu]|dos|l[ae]|st\.?) )*\S+$/i;
const HANGUL_PATTERN = /^[가-힣]+$/;
/** Korean sheets pad names to one width, as in "허 준" and "김 도 윤". */
const PADDED_KOREAN_NAME_PATTERN = /^[가-힣]( ?[가-힣]){1,2}$/;

/** Korean names are written family name first, without a space. */
export function joinNameParts(firstName: string, lastName: string): string {
  // A sheet can repeat the family name of a full name in a column for sorting.
  if (firstName.endsWith(` ${lastName}`)) return firstName;
  const isKorean = HANGUL_PATTERN.test(firstName) && HANGUL_PATTERN.test(lastName);
  return isKorean ? lastName + firstName : normalizeText(`${firstName} ${lastName}`);
}

/** Removes captain marks, contact details and birth dates, and reorders "Last, First". */
export function cleanName(text: string): string {
  const parts = removePersonalDetails(text)
    .replace(CAPTAIN_PATTERN, '')
    .split(',')
    .map(normalizeText)
    .filter(Boolean);
  const [suffixes, names] = partition(parts, isNameSuffix);
  const name = names.length === 2 ? joinNameParts(names[1], names[0]) : (names[0] ?? '');
  if (PADDED_KOREAN_NAME_PATTERN.test(name)) return name.replaceAll(' ', '');
  return [name, ...suffixes].join(' ').trim();
}

/** Splits "Sam Lee attack". A single letter after a one-word name is an initial, as in "Sam D". */
function splitTrailingPosition(text: string): [name: string, position: string] {
  const words = text.split(' ');
  const index = words.findIndex((_, start) => {
    const tail = words.slice(start).join(' ');
    const isInitial =
      /^[a-z]\.$/i.test(tail) ||
      (tail.length === 1 && start === 1 && !HANGUL_PATTERN.test(words[0]));
    return start > 0 && !isInitial && isPositionText(tail);
  });
  return index === -1
    ? [text, '']
    : [words.slice(0, index).join(' '), words.slice(index).join(' ')];
}

/** Removes a bullet, grades and captain marks. Each personal detail leaves a separator. */
function removeNotes(line: string): string {
  return replacePersonalDetails(line, ';')
    .replace(GRADE_PATTERN, '')
    .replace(CAPTAIN_PATTERN, '')
    .replace(/^\s*[-•·]\s+/, '');
}

export function canBeFamilyName(text: string): boolean {
  return FAMILY_NAME_PATTERN.test(text);
}

export function isNameSuffix(text: string): boolean {
  return SUFFIX_PATTERN.test(text);
}

/** Reads a typed line such as "#7 Sam Lee, attack", "Lee, Sam (12)" or "7번 김민준 골리". */
export function parseTypedLine(line: string): ParsedName {
  const text = normalizeText(removeNotes(line)).replace(TIGHT_SEPARATOR_PATTERN, '$1$2$3 ; ');
  // If a line has a second number, a leading "1." is only its ordinal in a numbered list.
  const entry = text.replace(/^\d+[.)]\s*(?=.*\b\d{1,2}\b)/, '');
  const numberMatch = LEADING_NUMBER_PATTERN.exec(entry) ?? TRAILING_NUMBER_PATTERN.exec(entry);
  const remainder = numberMatch ? entry.replace(numberMatch[0], ';') : entry;
  const segments = remainder
    .split(SEPARATOR_PATTERN)
    .map((segment) => segment.replace(/^[\s\-–—/]+|[\s\-–—/]+$/g, ''))
    .filter(Boolean);

  const [first = '', ...others] = segments.filter(
    (segment) => !/\d/.test(segment) && !isPositionText(segment),
  );
  const isLastNameFirst =
    canBeFamilyName(first) && others.length > 0 && remainder.includes(`${first},`);
  const nameParts = [
    first,
    ...others.filter((part, index) => isNameSuffix(part) || (isLastNameFirst && index === 0)),
  ];
  const [name, trailingPosition] = splitTrailingPosition(nameParts.join(', '));
  const numbers = [numberMatch?.[1] ?? '', ...segments].flatMap(
    (segment) => parseNumberCell(segment) ?? [],
  );
  return {
    name: cleanName(name),
    number: numbers[0] ?? null,
    positions: parsePositions([trailingPosition, ...segments.filter(isPositionText)].join('/')),
  };
}
