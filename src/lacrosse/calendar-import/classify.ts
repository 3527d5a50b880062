import { countBy, sortBy, uniq } from 'es-toolkit/array';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import { normalizeText, removeEmoji, sliceCodePoints } from '@/lib/text';

import type { EventType } from '../schedule';
import { isCancelledTitle, removeCancellation, removeCancellationRemarks } from './cancellation';
import { isOurTeam, listClubWords, measureSimilarity, resemblesOurTeam } from './team-names';

export interface Classification {
  /** Null if the title suggests neither a game nor a training. */
  type: EventType | null;
  opponent: string;
  /** The title without our team's name and decorations. */
  title: string;
  cancelled: boolean;
  scrimmage: boolean;
}

type Sides = [left: string, right: string];

const TRAINING_PATTERN =
  /practi[cs]e(?! (game|match))|trainings?\b|camp\b|\b(workouts?|conditioning|skills|drills|tryouts?|wall ?ball|walk-?through)\b|훈련|연습(?! ?(경기|게임|시합))|트레이닝|운동(?!장)/i;
const GAME_PATTERN =
  /\b(games?|match|scrimmage|friendly|playoffs?|tournament|(semi|quarter)-?finals?|championship|jamboree)\b|경기(?!장|도)|시합|대회|친선전|결승|예선|리그전/i;
const OTHER_PATTERN =
  /\b(party|meeting|banquet|pictures?|photos?|dinner|lunch|bbq|picnic|fundraiser|review|film|registration|pick-?up|holiday|break|birthday|deadline|due(?! to)|no (practice|training|games?))\b|회의|회식|모임|총회|촬영|휴무|휴식|없음|마감|분석/i;
const SCRIMMAGE_PATTERN = /\b(scrimmage|friendly)\b|연습 ?(경기|게임|시합)|친선/i;
const VERSUS_PATTERN = /(?:^|[\s(:])(?:(?:vs\.?|v\.?|versus|against|대)\s|vs\.)\s*|vs(?=[가-힣])/i;
/** "3 v 3" and "3 대 3" are formats, not fixtures. */
const SIDE_SIZE_PATTERN = /\b\d{1,2} (vs?\.?|대) \d{1,2}\b/gi;
const AWAY_PATTERN = /(?:^|\s)(?:at\s|@)\s*/i;
const DASH_PATTERN = /\s[-–—]\s/;
/** Activities and venues, which a dash joins to our name just as it does an opponent. */
const NON_TEAM_PATTERN =
  /\b(team|parents?|day|night|event|session|clinic|social|trip|ceremony|orientation|yoga|fitness|equipment|gear|uniforms?|fees?|bye|off|away|field|gym|turf|stadium)\b|행사|일정|안내|캠프|워크숍|설명회|시상식/i;
/** "Car wash", unlike a team's name, ends in a lowercase word. */
const SENTENCE_CASE_PATTERN = /^\p{Lu}.* \p{Ll}+$/u;
/** A placeholder or a time of day, in place of an opponent. */
const UNNAMED_PATTERN = /^(tb[adc]|unknown|opponent|home|noon|미정|\d{1,2}(:\d\d)? ?([ap]m)?)$/i;
/** "Game: Foxes", "Scrimmage with Foxes", "친선전 - 가람" and "가람과 연습경기". */
const NAMED_OPPONENT_PATTERN =
  /^(?:game|match|scrimmage|friendly|\S*경기|친선전) ?(?::|-|w\/|with) +([^(]+)|^(.+)[와과]의? (?:연습|친선|경기|시합)/i;
/** What follows a team's name in "Foxes (Home)", "Foxes 5:30pm" and "가람 연습경기". */
const SIDE_NOTE_PATTERN = / (\(.*\)|\d{1,2}(:\d\d| ?[ap]m\b).*|(연습|친선)? ?경기|친선전)$/i;
const VENUE_PATTERN = /\b(field|gym|turf|stadium|complex)( #?\w{1,2})?$|구장|운동장|체육관/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s\-–—:·|,]+|[\s\-–—:·|,]+$/g;

function trimPunctuation(text: string): string {
  return normalizeText(text.replace(EDGE_PUNCTUATION_PATTERN, ''));
}

function normalizeSummary(summary: string): string {
  return normalizeText(removeEmoji(sliceCodePoints(summary, MAX_LINE_LENGTH)));
}

function cleanTitle(summary: string): string {
  return trimPunctuation(removeCancellation(normalizeSummary(summary)));
}

function cleanSide(side: string): string {
  return trimPunctuation(side.trim().replace(SIDE_NOTE_PATTERN, ''));
}

function splitSides(title: string, separator: RegExp): Sides | null {
  const match = separator.exec(title);
  if (!match) return null;
  const left = title.slice(0, match.index).replace(/^.*(:|\]|\s[-–—]\s)/, '');
  const [right] = title.slice(match.index + match[0].length).split(/\s[·|–—@-]\s|\sat\s|\s*[()[]/i);
  return [cleanSide(left), cleanSide(right)];
}

function isOurSideLast([left, right]: Sides, ourNames: string[]): boolean {
  if (!resemblesOurTeam(right, ourNames)) return false;
  return resemblesOurTeam(left, ourNames)
    ? measureSimilarity(right, ourNames) > measureSimilarity(left, ourNames)
    : left.replace(GAME_PATTERN, '').trim().replace(UNNAMED_PATTERN, '') !== '';
}

function chooseOpponent(sides: Sides, ourNames: string[]): string {
  const [left, right] = sides;
  const opponent = isOurSideLast(sides, ourNames) ? left : right;
  return UNNAMED_PATTERN.test(opponent) ? '' : opponent;
}

function canBeTeamName(text: string): boolean {
  const exclusions = [
    TRAINING_PATTERN,
    GAME_PATTERN,
    OTHER_PATTERN,
    NON_TEAM_PATTERN,
    VENUE_PATTERN,
    UNNAMED_PATTERN,
    AWAY_PATTERN,
    SENTENCE_CASE_PATTERN,
  ];
  return listClubWords(text).length > 0 && !exclusions.some((pattern) => pattern.test(text));
}

/** Reads "Herons - Foxes". Returns '' unless one side is our team and the other can be a team. */
function findDashOpponent(title: string, ourNames: string[]): string {
  const sides = splitSides(title, DASH_PATTERN);
  if (!sides?.some((side) => isOurTeam(side, ourNames))) return '';
  const opponent = chooseOpponent(sides, ourNames);
  return canBeTeamName(opponent) && measureSimilarity(opponent, ourNames) < 1 ? opponent : '';
}

/**
 * True if the calendar writes games as "Home - Away", which puts our team on both sides of the dash.
 * A name that is always on one side is only a label, as in "Herons - Bowling".
 */
export function hasDashFixtures(summaries: string[], ourNames: string[]): boolean {
  const ourSideIsLast = uniq(summaries)
    .map(cleanTitle)
    .filter((title) => !VERSUS_PATTERN.test(title) && findDashOpponent(title, ourNames) !== '')
    .map((title) => splitSides(title, DASH_PATTERN))
    .map((sides) => sides !== null && isOurSideLast(sides, ourNames));
  return ourSideIsLast.includes(true) && ourSideIsLast.includes(false);
}

function findNamedOpponent(title: string): string {
  const match = NAMED_OPPONENT_PATTERN.exec(title);
  return trimPunctuation(match?.[1] ?? match?.[2] ?? '').replace(UNNAMED_PATTERN, '');
}

/** Returns the calendar's own team: the one in most fixtures, unless it plays only `teamName`. */
export function findRecurringSide(summaries: string[], teamName: string): string {
  const fixtures = uniq(summaries)
    .map(cleanTitle)
    .filter((title) => VERSUS_PATTERN.test(title) || !TRAINING_PATTERN.test(title))
    .map((title) => splitSides(title, VERSUS_PATTERN) ?? splitSides(title, AWAY_PATTERN))
    .filter((sides) => sides !== null);
  const [first, second] = sortBy(Object.entries(countBy(fixtures.flat(), (side) => side)), [
    ([, count]) => -count,
  ]);
  if (!first) return '';
  const [name, count] = first;
  const otherTeams = fixtures
    .filter((sides) => sides.includes(name))
    .flat()
    .filter((side) => side !== name && canBeTeamName(side));
  const isOpponent =
    otherTeams.length > 0 && otherTeams.every((side) => isOurTeam(side, [teamName]));
  return !isOpponent && count > fixtures.length / 2 && count > (second?.[1] ?? 0) ? name : '';
}

interface ClassificationHints {
  ourNames: string[];
  category: string;
  isRepeating: boolean;
  /** The calendar writes games as "Home - Away". */
  usesDashFixtures: boolean;
}

/** Splits off the one of `ourNames` that `fullTitle` starts with. The prefix is '' if none does. */
function splitTeamPrefix(fullTitle: string, ourNames: string[]): [prefix: string, title: string] {
  const ourName =
    ourNames.find((name) => fullTitle.toLowerCase().startsWith(`${name.toLowerCase()} `)) ?? '';
  return [ourName, trimPunctuation(fullTitle.slice(ourName.length))];
}

function guessType(
  fullTitle: string,
  { ourNames, category, isRepeating, usesDashFixtures }: ClassificationHints,
): Pick<Classification, 'type' | 'opponent'> {
  // Our own name may contain a keyword or a separator, so it is not searched for them.
  const [prefix, title] = splitTeamPrefix(fullTitle, ourNames);
  const isVersus = VERSUS_PATTERN.test(title);
  const separator = isVersus ? VERSUS_PATTERN : AWAY_PATTERN;
  const parts = splitSides(title, separator);
  const sides: Sides | null = parts && [normalizeText(`${prefix} ${parts[0]}`), parts[1]];
  // Keywords count only before the separator: in "Owls at Camp Hill" the rest is a team's name.
  const [subject] = title.split(separator);
  const dashOpponent = isVersus || isRepeating ? '' : findDashOpponent(fullTitle, ourNames);
  const opponent =
    dashOpponent || (sides ? chooseOpponent(sides, ourNames) : findNamedOpponent(title));
  const isVenue = !isVersus && VENUE_PATTERN.test(opponent);
  const game = { type: 'game', opponent: isVenue ? '' : opponent } as const;
  const hasOurSide = sides?.some((side) => side === '' || isOurTeam(side, ourNames));

  if (/^bye( week)?$/i.test(opponent)) return { type: null, opponent: '' };
  if (TRAINING_PATTERN.test(category)) return { type: 'training', opponent: '' };
  if (GAME_PATTERN.test(category) || (isVersus && sides && isOurTeam(sides[1], ourNames)))
    return game;
  if (OTHER_PATTERN.test(subject) && !(isVersus && hasOurSide)) return { type: null, opponent: '' };
  if (TRAINING_PATTERN.test(subject)) return { type: 'training', opponent: '' };
  if (isVersus || (usesDashFixtures && dashOpponent) || GAME_PATTERN.test(title)) return game;
  if (hasOurSide) return game;
  return { type: isRepeating ? 'training' : null, opponent: '' };
}

/** Guesses what a calendar entry is from its English or Korean title. */
export function classifyTitle(summary: string, hints: ClassificationHints): Classification {
  const fullTitle = cleanTitle(summary);
  const [, title] = splitTeamPrefix(fullTitle, hints.ourNames);
  return {
    ...guessType(
      trimPunctuation(removeCancellationRemarks(fullTitle).replace(SIDE_SIZE_PATTERN, '')),
      hints,
    ),
    title,
    cancelled: isCancelledTitle(normalizeSummary(summary)),
    scrimmage: SCRIMMAGE_PATTERN.test(fullTitle),
  };
}
