import { uniq } from 'es-toolkit/array';

import { ROLES, type Role } from '../formats';
import { parseJerseyNumber } from '../roster';

const POSITION_PATTERNS: Record<Role, RegExp> = {
  A: /^(a|at|att|atk|attack(er|ers|man|men)?|f|fw|fwd|forwards?|offen[sc]e|어택|어태커|공격수?)$/,
  M: /^(m|mf|mids?|middies?|middy|midfield(ers?)?|lsm|ssdm|sdm|dm|dmid|om|fo|fos|fogo|faceoff|draw|cent(er|re)|미드필[드더]|미드|미디)$/,
  D: /^(d|df|def|defen[sc]e(m[ae]n)?|defenders?|pole|longpole|디펜스|디펜더|수비수?)$/,
  G: /^(g|gk|goal(ies?|keepers?|tenders?)?|keeper|골리|골키퍼|키퍼)$/,
};

/** Multi-word positions, mapped to one word that POSITION_PATTERNS knows. */
const POSITION_PHRASES: [RegExp, string][] = [
  [/face[ -]?off( specialist)?|draw specialist/g, 'fo'],
  [
    /((long|short)[ -]?(stick|pole) |defensive |offensive |attacking |\bd[ -])+mid(field(er)?|die)?/g,
    'm',
  ],
  [/(close|low) d(efen[sc]e)?|long[ -]?(stick|pole)/g, 'd'],
  [/goal (keeper|tender)/g, 'g'],
];

const STAFF_PATTERN =
  /\b(coach(es)?|manager|trainer|staff|director|coordinator|volunteer|team (mom|dad|parent))\b|감독|코치|매니저|트레이너|스태프/i;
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
  return uniq(splitPositionWords(text).flatMap((word) => findRole(word) ?? []));
}

/** True if `text` consists only of position words. */
export function isPositionText(text: string): boolean {
  const words = splitPositionWords(text);
  return words.length > 0 && !/\d/.test(text) && words.every(findRole);
}

export function isStaffText(text: string): boolean {
  return STAFF_PATTERN.test(text);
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
