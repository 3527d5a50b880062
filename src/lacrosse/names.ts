import { MAX_NAME_LENGTH } from '@/constants/limits';
import { countCodePoints, estimateTextWidth, normalizeText, truncateToWidth } from '@/lib/text';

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

/** Returns optional free text trimmed and in NFC, or throws if it exceeds `maxLength`. */
export function parseOptionalText(text: string, maxLength: number): string {
  const normalized = text.normalize('NFC').trim();
  if (countCodePoints(normalized) > maxLength)
    throw new RuleViolationError('textTooLong', { limit: maxLength });
  return normalized;
}

/** Returns the full name if it fits `maxWidth` em, and its first word otherwise. */
export function shortenName(name: string, maxWidth: number): string {
  return estimateTextWidth(name) <= maxWidth ? name : truncateToWidth(name.split(' ')[0], maxWidth);
}
