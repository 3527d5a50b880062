import { intersection, isSubset } from 'es-toolkit/array';

/** Words that tell the squads of one club apart: age group, level, gender, colour and sport. */
const QUALIFIER_PATTERNS = [
  /^(u?\d+u?|u|\d+(st|nd|rd|th)|grade|youth|[초중고]등부|유소년)$/,
  /^(a+|b|c|jv|varsity|elite|select|[abc청백]팀)$/,
  /^(boys|girls|(wo)?mens?|s|[남여]자부?)$/,
  /^(black|blue|gold|gr[ae]y|green|navy|orange|purple|red|silver|white|yellow|블랙|블루|레드|화이트)$/,
  /^(lacrosse|lax|club|lc|라크로스)$/,
];

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Returns the words of `name` without its qualifiers: "herons" for "Herons 14U Blue". */
export function listClubWords(name: string): string[] {
  return splitWords(name).filter(
    (word) => !QUALIFIER_PATTERNS.some((pattern) => pattern.test(word)),
  );
}

/** The largest fraction of the words of `side` that one of `ourNames` contains. */
export function measureSimilarity(side: string, ourNames: string[]): number {
  const words = splitWords(side);
  return Math.max(
    0,
    ...ourNames.map((name) => intersection(words, splitWords(name)).length / (words.length || 1)),
  );
}

function containsClubName(text: string, name: string): boolean {
  const clubWords = listClubWords(name);
  return clubWords.length > 0 && isSubset(splitWords(text), clubWords);
}

/** True if `side` consists only of qualifiers and words from one of `ourNames`. */
export function isOurTeam(side: string, ourNames: string[]): boolean {
  return (
    measureSimilarity(side, ourNames) === 1 || ourNames.some((name) => containsClubName(name, side))
  );
}

/** Like `isOurTeam`, but allows other words too. Use it where `side` is known to be a team. */
export function resemblesOurTeam(side: string, ourNames: string[]): boolean {
  return (
    isOurTeam(side, ourNames) ||
    measureSimilarity(listClubWords(side).join(' '), ourNames) > 0.5 ||
    ourNames.some((name) => containsClubName(side, name))
  );
}
