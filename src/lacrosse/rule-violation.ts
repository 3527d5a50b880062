/** Each code has a user-facing message under `errors` in the translations. */
export type RuleCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'textTooLong'
  | 'numberOutOfRange'
  | 'numberTaken'
  | 'rosterFull'
  | 'attributeOutOfRange'
  | 'mensSplit'
  | 'oneGoalie'
  | 'noGoalie'
  | 'freeLimit'
  | 'boardFull'
  | 'repeatEmpty'
  | 'repeatTooLong'
  | 'modeLocked'
  | 'liveGameExists'
  | 'assistByScorer'
  | 'assistWithoutGoal'
  | 'assistWithoutPlayer'
  | 'recordNotFound'
  | 'fileUnreadable'
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'notRoster'
  | 'legacySpreadsheet'
  | 'damagedSpreadsheet'
  | 'unclosedQuote'
  | 'tooManyRows'
  | 'noPlayersFound'
  | 'notCalendar'
  | 'truncatedCalendar'
  | 'damagedCalendar'
  | 'unknownTimeZone'
  | 'unsupportedRepeat'
  | 'tooManyOccurrences'
  | 'noEventsFound'
  | 'notBackup'
  | 'truncatedBackup'
  | 'damagedBackup'
  | 'newerBackup';

/** Input that a rule rejects. Unlike an I/O failure, it cannot succeed on a retry. */
export class RuleViolationError extends Error {
  readonly code: RuleCode;
  /** Values interpolated into the translated message. */
  readonly details: Record<string, string | number>;

  constructor(code: RuleCode, details: Record<string, string | number> = {}) {
    super(`Rule violation: code=${code} details=${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

export function assertNoViolation(code: RuleCode | null): void {
  if (code) throw new RuleViolationError(code);
}

/** Returns `error` if it is a rule violation, and a violation with `defaultCode` otherwise. */
export function convertToViolation(error: unknown, defaultCode: RuleCode): RuleViolationError {
  return error instanceof RuleViolationError ? error : new RuleViolationError(defaultCode);
}
