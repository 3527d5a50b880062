import { uniq } from 'es-toolkit/array';

import { ROLES, type Role } from '../formats';
import { parseJerseyNumber } from '../roster';

const POSITION_PATTERNS: Record<Role, RegExp> = {
  A: /^(a|at|att|atk|attack(ers?|(wo)?m[ae]n)?|f|fw|fwd|forwards?|offen[sc]e|어택|어태커|공격[수진]?)$/,
  M: /^(m|mf|mids?|middies?|middys?|midfield(ers?|m[ae]n)?|lsms?|ssdms?|sdm|dm|dmids?|om|fo|fos|fogos?|faceoff|draw|cent(er|re)s?|미드필[드더]|미[드들디])$/,
  D: /^(d|df|def|defen[sc]e((wo)?m[ae]n)?|defenders?|poles?|디펜스|디펜더|수비[수진]?)$/,
  G: /^(g|gk|goal(ies?|keepers?|tenders?)?|keepers?|골리|골키퍼|키퍼)$/,
};

/** Rewrites each multi-word position to one word that POSITION_PATTERNS knows, in this order. */
const POSITION_PHRASES: [RegExp, string][] = [
  [/(face[ -]?off|draw)[ -](specialists?|m[ae]n)\b|face[ -]?offs?/g, 'fo'],
  [/\b(attack|defen[sc]e|d)[ -]m[ae]n\b/g, '$1'],
  [/\b(mid|goal)[ -](?=field|keeper|tender)/g, '$1'],
  [
    /\b(((long|short)[ -]?(stick|pole)|defensive|offensive|attacking|two[ -]way|[do])[ -])+(?=mid)/g,
    '',
  ],
  [/\b(close|low|long[ -]?(stick|pole))[ -](?=d\b|def)/g, ''],
  [/\blong[ -]?(stick|pole)s?\b/g, 'd'],
];

/** A refused position in a form's free-text answer, as in "anything but goalie". */
const NEGATION_PATTERN = /\b(any\w* but|except|not|no) (an? )?\w+|[가-힣]+ ?(빼고|제외|말고)/gi;
/** Parts of a sentence that look like abbreviations, as in "I'm", "she'd", "a little" and "at camp". */
const FALSE_ABBREVIATION_PATTERN = /\b['’][dm]\b|\bat? (?!or\b|and\b)(?=[a-z]{2})/g;

const STAFF_PATTERN =
  /\b(coach(es)?|manager|trainer|staff|director|coordinator|volunteer|team (mom|dad|parent))\b|감독|코치|매니저|트레이너|스태프/i;
const GUARDIAN_PATTERN =
  /\b(parents?|guardians?|mother|father|mom|dad)\b|학?부모|보호자|어머니|아버지/i;
const TITLE_PATTERN =
  /\b(roster|team|lacrosse|lax|season|varsity|squad|players|exported|updated|(spring|summer|fall|autumn|winter) 20\d\d)\b|명단|로스터|라크로스|:$/i;
const SECTION_PATTERN =
  /^(players|coaches|(coaching )?staff|managers|parents|(parents ?(\/|&|and) ?)?guardians|선수|코치진?|(코칭 ?)?스태프|학부모|보호자):?$/i;
const SUMMARY_PATTERN =
  /^((grand |sub|team )?totals?|glossary|averages?|legend)(\s*:.*|\s+players\b.*|\s+\d.*)?$|^(합계|총계|소계|총원|평균)(\s|:|$)|^총\s*\d+\s*명|^\d+ players$/i;

function splitPositionWords(text: string): string[] {
  const simplified = POSITION_PHRASES.reduce(
    (current, [pattern, word]) => current.replace(pattern, word),
    text.toLowerCase(),
  );
  return simplified.split(/[^\p{L}]+/u).filter((word) => word && word !== 'or' && word !== 'and');
}

function findRole(word: string): Role | undefined {
  return ROLES.find((role) => POSITION_PATTERNS[role].test(word));
}

/** Returns the roles named in `text`, in order. Unknown words are ignored. */
export function parsePositions(text: string): Role[] {
  if (/^n\/?a$/i.test(text)) return [];
  const answer = text.replace(NEGATION_PATTERN, '').replace(FALSE_ABBREVIATION_PATTERN, '');
  return uniq(splitPositionWords(answer).flatMap((word) => findRole(word) ?? []));
}

/** True if `text` consists only of position words. */
export function isPositionText(text: string): boolean {
  const words = splitPositionWords(text);
  return words.length > 0 && !/\d/.test(text) && words.every(findRole);
}

export function isStaffText(text: string): boolean {
  return STAFF_PATTERN.test(text);
}

/** For a role or a heading only, since Parent is also a family name. */
export function isGuardianText(text: string): boolean {
  return GUARDIAN_PATTERN.test(text);
}

export function isTitleText(text: string): boolean {
  return TITLE_PATTERN.test(text);
}

/** Returns the text of a row that holds only a heading such as "Defense" or "Coaches", or null. */
export function readSectionHeading(cells: string[]): string | null {
  const [text = '', ...others] = cells.filter(Boolean);
  const isHeading =
    others.length === 0 && text.length > 1 && (isPositionText(text) || SECTION_PATTERN.test(text));
  return isHeading ? text : null;
}

export function isSummaryText(text: string): boolean {
  return SUMMARY_PATTERN.test(text);
}

/** Reads "7", "#7", "No. 7", "7번", "7.0", "00" and the first of "7/17". Returns null for anything else. */
export function parseNumberCell(text: string): number | null {
  const match = /^(?:#|no\.?|'|=")?\s*(\d[\d.,e+]*)(?:[번"]|\/\d{1,2})?$/i.exec(
    text.normalize('NFKC').trim(),
  );
  return match ? parseJerseyNumber(String(Number(match[1].replace(',', '.')))) : null;
}

/** True for a role on its own, such as "Head coach" or "어머니", as opposed to "Coach Pat". */
export function isAdultRole(text: string): boolean {
  const role = text.replace(/^(head|assistant|asst|team)\.? |\.$/gi, '');
  return [STAFF_PATTERN, GUARDIAN_PATTERN].some((pattern) => pattern.exec(role)?.[0] === role);
}
