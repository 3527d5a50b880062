/** Also matches text that only looks escaped, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
