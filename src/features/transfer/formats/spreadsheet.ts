import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { convertToViolation, RuleViolationError } from '@/lacrosse/rule-violation';
import { formatDayKey } from '@/lib/dates';

import { assertFileSize } from '../file-size';

/** Returns the XML parts of a workbook as an uncompressed archive, within the size limit. */
function unpackWorkbook(bytes: Uint8Array): ArrayBuffer {
  let unpackedBytes = 0;
  function acceptEntry({ name, originalSize }: UnzipFileInfo): boolean {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpackedBytes += originalSize;
    assertFileSize(unpackedBytes, MAX_IMPORT_BYTES);
    return true;
  }
  const parts = unzipSync(bytes, { filter: acceptEntry });
  if (!parts['xl/workbook.xml']) throw new RuleViolationError('notRoster');
  // The reader inflates large entries in a Worker, which Hermes does not have.
  return zipSync(parts, { level: 0 }).slice().buffer;
}

/** Returns the cells of each sheet of an .xlsx file, as text. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<string[][][]> {
  try {
    const sheets = await readWorkbook(unpackWorkbook(bytes));
    return sheets.map(({ data }) =>
      data.map((row) =>
        row.map((cell) => (cell instanceof Date ? formatDayKey(cell) : String(cell ?? ''))),
      ),
    );
  } catch (error) {
    throw convertToViolation(error, 'damagedSpreadsheet');
  }
}
