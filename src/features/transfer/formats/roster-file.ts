import { maxBy, sortBy, uniq } from 'es-toolkit/array';
import { parse } from 'papaparse';

import { MAX_IMPORT_BYTES } from '@/constants/limits';
import {
  createRosterTable,
  findHeader,
  HEADER_SEARCH_ROWS,
  splitTypedLines,
  type RosterTable,
} from '@/lacrosse/roster-import';
import { RuleViolationError } from '@/lacrosse/rule-violation';

import { assertFileSize } from '../file-size';
import { decodeText } from './decode-text';
import { readSpreadsheet } from './spreadsheet';

const DELIMITERS = ['\t', ';', '|', ','];
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Legacy .xls files and password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Binary content, or the start of a PDF, HTML, JSON, RTF, iCalendar or vCard document. */
const OTHER_FORMAT_PATTERN = /[\0-\x08]|^\s*(%PDF|<[!?a-z]|\{|\[\s*[{"[]|BEGIN:V)/i;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function splitRows(text: string, delimiter: string): string[][] {
  const { data, errors } = parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  // Every row after an unclosed quote would otherwise disappear into one cell.
  const unclosedQuote = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosedQuote)
    throw new RuleViolationError('unclosedQuote', {
      value: text.slice(0, unclosedQuote.index).split('\n').length,
    });
  return data;
}

/** A one-column CSV file quotes the cells that contain a comma or a quote. */
function unquoteLine(line: string): string {
  const match = /^"(.*)"$/.exec(line.trim());
  return match ? match[1].replaceAll('""', '"') : line;
}

/** True if every cell is a person, and the layout looks typed: one line, uneven or spaced. */
function isListOfPeople(rows: string[][], delimiter: string): boolean {
  const delimitedRows = rows.filter((row) => row.length > 1);
  const lines = delimitedRows.map((row) => row.join(delimiter));
  const isUneven = uniq(delimitedRows.map((row) => row.length)).length > 1;
  const looksTyped = lines.length === 1 || isUneven || lines.some((line) => /[;:] /.test(line));
  const cellCount = delimitedRows.flat().filter((cell) => cell.trim() !== '').length;
  return looksTyped && splitTypedLines(lines).length >= cellCount;
}

/** Prefers the delimiter that yields the best header, since title rows mislead a statistical guess. */
function chooseDelimiter(lines: string[]): string | null {
  const sample = lines.slice(0, HEADER_SEARCH_ROWS).join('\n');
  const presentDelimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (presentDelimiters.length === 0) return null;
  const candidates = presentDelimiters.map((delimiter) => {
    const rows = parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    const header = findHeader(rows);
    return {
      delimiter,
      rows,
      score: header?.fieldCount ?? 0,
      headerWidth: header ? rows[header.index].length : 0,
      splitCount: rows.filter((row) => row.length > 1).length,
    };
  });
  const [best] = sortBy(candidates, [({ score }) => -score, ({ splitCount }) => -splitCount]);
  if (best.score > 0) return best.headerWidth > 1 ? best.delimiter : null;
  // Without a header, a comma followed by a space is punctuation in a typed list.
  const isTable =
    best.splitCount > best.rows.length / 2 &&
    !(best.delimiter === ',' && /, /.test(sample) && !sample.includes('"'));
  return isTable && !isListOfPeople(best.rows, best.delimiter) ? best.delimiter : null;
}

export function readRosterText(rawText: string): RosterTable {
  assertFileSize(rawText.length, MAX_IMPORT_BYTES);
  const text = rawText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new RuleViolationError('fileEmpty');
  if (OTHER_FORMAT_PATTERN.test(text)) throw new RuleViolationError('notRoster');
  const lines = text.split('\n').filter((line) => /[^\s,;|"]/.test(line));
  const delimiter = chooseDelimiter(lines);
  return createRosterTable(
    delimiter === null ? lines.map((line) => [unquoteLine(line)]) : splitRows(text, delimiter),
  );
}

export async function readRosterFile(bytes: Uint8Array): Promise<RosterTable> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE))
    throw new RuleViolationError('legacySpreadsheet');
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return readRosterText(decodeText(bytes));
  const sheets = (await readSpreadsheet(bytes)).filter((rows) => rows.length > 0);
  return createRosterTable(maxBy(sheets, (rows) => findHeader(rows)?.fieldCount ?? 0) ?? []);
}
