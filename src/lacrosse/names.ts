import { MAX_NAME_LENGTH } from '@/constants/limits';
import { countCodePoints, normalizeText, truncateToWidth } from '@/lib/text';

import { assertNoViolation, RuleViolationError, type RuleCode } from './rule-violation';

export function validateName(name: string): RuleCode | null {
  const length = countCodePoints(normalizeText(name));
  if (length === 0) return 'nameRequired';
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Returns the normalised `name`, or throws if it is invalid. */
export function parseName(name: string): string {
  assertNoViolation(validateName(name));
  return normalizeText(name);
}

/** Unlike `normalizeText`, keeps line breaks. */
export function normalizeFreeText(text: string): string {
  return text.normalize('NFC').trim();
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return countCodePoints(normalizeFreeText(text)) > maxLength;
}

/** Returns the normalised `text`, or throws if it exceeds `maxLength`. */
export function parseOptionalText(text: string, maxLength: number): string {
  if (exceedsLength(text, maxLength))
    throw new RuleViolationError('textTooLong', { limit: maxLength });
  return normalizeFreeText(text);
}

/** Returns the first word of `name`, or all of it if that word is only an initial or a syllable. */
export function shortenName(name: string, maxWidthEm: number): string {
  const [firstWord] = name.split(' ');
  return truncateToWidth(/^.\.?$/u.test(firstWord) ? name : firstWord, maxWidthEm);
}
