import { countBy, intersection, sortBy, uniq } from 'es-toolkit/array';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import { normalizeText, sliceCodePoints } from '@/lib/text';

import type { EventType } from '../schedule';

export interface Classification {
  /** Null if the title suggests neither a game nor a training. */
  type: EventType | null;
  opponent: string;
  /** The title without our team's name and decorations. */
  title: string;
  cancelled: boolean;
  scrimmage: boolean;
}

const CANCELLED_PATTERN =
  /[[(*]*(\b(cancell?ed|postponed|rained out)\b|(우천 ?)?취소됨?)[\])*!]*/gi;
const EMOJI_PATTERN = /[\u{1F000}-\u{1FAFF}\u2600-\u27BF]|\uFE0F|\u200D/gu;
const TRAINING_PATTERN =
  /practi[cs]e(?! (game|match))|trainings?\b|camp\b|\b(workouts?|conditioning|skills|drills|tryouts?|wall ?ball|walk-?through)\b|훈련|연습(?! ?(경기|게임|시합))|트레이닝|운동(?!장)/i;
const GAME_PATTERN =
  /\b(games?|match|scrimmage|friendly|playoffs?|tournament|(semi|quarter)-?finals?|championship|jamboree)\b|경기(?!장|도)|시합|대회|친선전|결승|예선|리그전/i;
const OTHER_PATTERN =
  /\b(party|meeting|banquet|pictures?|photos?|dinner|lunch|bbq|picnic|fundraiser|review|film|registration|pick-?up|holiday|break|birthday|no (practice|training|games?))\b|회의|회식|모임|총회|촬영|휴무|휴식|없음/i;
const SCRIMMAGE_PATTERN = /\b(scrimmage|friendly)\b|연습 ?(경기|게임|시합)|친선/i;
const VERSUS_PATTERN = /(?:^|[\s(:])(?:(?:vs\.?|v\.?|versus|against|대)\s|vs\.)\s*|vs(?=[가-힣])/i;
const AWAY_PATTERN = /(?:^|\s)(?:at\s|@)\s*/i;
/** A placeholder or a time of day, in place of an opponent. */
const UNNAMED_PATTERN = /^(tb[adc]|unknown|opponent|home|noon|미정|\d{1,2}(:\d\d)? ?([ap]m)?)$/i;
/** "Game: Foxes", "Scrimmage with Foxes", "친선전 - 가람" and "가람과 연습경기". */
const NAMED_OPPONENT_PATTERN =
  /^(?:game|match|scrimmage|friendly|\S*경기|친선전) ?(?::|-|w\/|with) +([^(]+)|^(.+)[와과]의? (?:연습|친선|경기|시합)/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s\-–—:·|,]+|[\s\-–—:·|,]+$/g;

function trimPunctuation(text: string): string {
  return normalizeText(text.replace(EDGE_PUNCTUATION_PATTERN, ''));
}

function cleanTitle(summary: string): string {
  return trimPunctuation(
    sliceCodePoints(summary, MAX_LINE_LENGTH)
      .replace(EMOJI_PATTERN, '')
      .replace(CANCELLED_PATTERN, ''),
  );
}

function splitSides(title: string, separator: RegExp): [left: string, right: string] | null {
  const match = separator.exec(title);
  if (!match) return null;
  const left = title.slice(0, match.index).replace(/^.*(:|\]|\s[-–—]\s)/, '');
  const [right] = title.slice(match.index + match[0].length).split(/\s[·|–—@-]\s|\sat\s|\s*[()[]/i);
  return [trimPunctuation(left), trimPunctuation(right)];
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The largest fraction of the words of `side` that one of `ourNames` contains. */
function measureSimilarity(side: string, ourNames: string[]): number {
  const words = splitWords(side);
  return Math.max(
    0,
    ...ourNames.map((name) => intersection(words, splitWords(name)).length / (words.length || 1)),
  );
}

function chooseOpponent([left, right]: [string, string], ourNames: string[]): string {
  const similarity = measureSimilarity(right, ourNames);
  const isRightOurs =
    left !== '' && similarity > 0.5 && similarity > measureSimilarity(left, ourNames);
  const opponent = isRightOurs ? left : right;
  return UNNAMED_PATTERN.test(opponent) ? '' : opponent;
}

function findNamedOpponent(title: string): string {
  const match = NAMED_OPPONENT_PATTERN.exec(title);
  return trimPunctuation(match?.[1] ?? match?.[2] ?? '').replace(UNNAMED_PATTERN, '');
}

/** Returns the team that is named in most of the fixtures, which the calendar belongs to. */
export function findRecurringSide(summaries: string[]): string {
  const fixtures = uniq(summaries)
    .map(cleanTitle)
    .map((title) => splitSides(title, VERSUS_PATTERN) ?? splitSides(title, AWAY_PATTERN))
    .filter((sides) => sides !== null);
  const [first, second] = sortBy(Object.entries(countBy(fixtures.flat(), (side) => side)), [
    ([, count]) => -count,
  ]);
  return first && first[1] > fixtures.length / 2 && first[1] > (second?.[1] ?? 0) ? first[0] : '';
}

interface ClassificationHints {
  ourNames: string[];
  category: string;
  isRepeating: boolean;
}

function guessType(
  title: string,
  { ourNames, category, isRepeating }: ClassificationHints,
): Pick<Classification, 'type' | 'opponent'> {
  const versusSides = splitSides(title, VERSUS_PATTERN);
  const awaySides = splitSides(title, AWAY_PATTERN);
  const sides = versusSides ?? awaySides;
  // Keywords count only before the separator: in "Owls at Camp Hill" the rest is a team's name.
  const subject = sides ? title.split(versusSides ? VERSUS_PATTERN : AWAY_PATTERN)[0] : title;
  const isOurSideLast = sides !== null && measureSimilarity(sides[1], ourNames) === 1;
  const game = {
    type: 'game',
    opponent: sides ? chooseOpponent(sides, ourNames) : findNamedOpponent(title),
  } as const;

  if (TRAINING_PATTERN.test(category)) return { type: 'training', opponent: '' };
  if (GAME_PATTERN.test(category) || (versusSides && isOurSideLast)) return game;
  if (OTHER_PATTERN.test(subject) && !versusSides) return { type: null, opponent: '' };
  if (TRAINING_PATTERN.test(subject)) return { type: 'training', opponent: '' };
  if (versusSides || GAME_PATTERN.test(title)) return game;
  if (awaySides?.some((side) => side === '' || measureSimilarity(side, ourNames) > 0.5))
    return game;
  return { type: isRepeating ? 'training' : null, opponent: '' };
}

/** Guesses what a calendar entry is from its English or Korean title. */
export function classifyTitle(summary: string, hints: ClassificationHints): Classification {
  const fullTitle = cleanTitle(summary);
  const ourName =
    hints.ourNames.find((name) => fullTitle.toLowerCase().startsWith(`${name.toLowerCase()} `)) ??
    '';
  const title = trimPunctuation(fullTitle.slice(ourName.length));
  return {
    ...guessType(title, hints),
    title,
    cancelled: summary.search(CANCELLED_PATTERN) !== -1,
    scrimmage: SCRIMMAGE_PATTERN.test(fullTitle),
  };
}
