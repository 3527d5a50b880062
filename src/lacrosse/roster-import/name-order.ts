import { canBeFamilyName } from './name-text';

/** The two names of a line, which only a comma separates. */
export interface NamePair {
  familyName: string;
  givenName: string;
}

const CAPITALIZED_NAME_PATTERN = /(^| )\p{Lu}\S*\p{Ll}$/u;
const TRAILING_INITIAL_PATTERN = / \p{Lu}$/u;

/** Returns null unless `names`, read from `line`, are two and can be "Last, First". */
export function findNamePair(line: string, names: string[]): NamePair | null {
  if (names.length !== 2) return null;
  const familyName = names[0];
  const givenName = names[1].replace(TRAILING_INITIAL_PATTERN, '');
  const isPair =
    [familyName, givenName].every((name) => CAPITALIZED_NAME_PATTERN.test(name)) &&
    line.includes(`${familyName}, ${givenName}`);
  return isPair ? { familyName, givenName } : null;
}

/**
 * Returns the pairs that are one person with a family name of several words. "Garcia Lopez, Ana"
 * has the form of "Sam Lee, Boston", and "Garcia Lopez, Ana Maria" that of "Sam Lee, Kit Moss", so
 * the other `pairs` of the list decide.
 */
export function filterCompoundNames(pairs: NamePair[]): NamePair[] {
  const candidates = pairs.filter(({ familyName }) => !canBeFamilyName(familyName));
  const unambiguousCount = pairs.length - candidates.length;
  if (unambiguousCount >= candidates.length) return candidates;
  const isExtraColumn = unambiguousCount === 0 && candidates.length > 1;
  return isExtraColumn ? [] : candidates.filter(({ givenName }) => !givenName.includes(' '));
}

export function reorderName(line: string, { familyName, givenName }: NamePair): string {
  return line.replace(`${familyName}, ${givenName}`, () => `${givenName} ${familyName}`);
}
