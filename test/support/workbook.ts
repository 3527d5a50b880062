import { strToU8, zipSync } from 'fflate';

const SCHEMA = 'http://schemas.openxmlformats.org';

/** Builds a minimal .xlsx file with one sheet. */
export function buildWorkbook(rows) {
  const serializeCell = (value, reference) =>
    typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const sheetRows = rows.map(
    (row, index) =>
      `<row r="${index + 1}">${row.map((value, column) => serializeCell(value, `${'ABCDEF'[column]}${index + 1}`)).join('')}</row>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${SCHEMA}/officeDocument/2006/relationships"><sheets><sheet name="Roster" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${SCHEMA}/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${sheetRows.join('')}</sheetData></worksheet>`,
    ),
  });
}
