import { randomUUID } from 'node:crypto';

import { TextEncoder } from '@kayahr/text-encoding';
import fc from 'fast-check';

import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { LANGUAGES } from '@/constants/preferences';
import { i18n } from '@/i18n';
import { validateName } from '@/lacrosse/names';
import { listPositions, validateNumber } from '@/lacrosse/roster';
import { buildRosterPreview } from '@/lacrosse/roster-import';
import { parsePositions } from '@/lacrosse/roster-import/vocabulary';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { normalizeText } from '@/lib/text';
import { buildPlayer, matchViolation } from '@test/support/builders';
import { generateMutations } from '@test/support/mutations';
import { buildWorkbook } from '@test/support/workbook';

import { writeRosterCsv } from './csv-export';
import { readRosterFile } from './roster-file';

const CLEAN_CSV = 'Number,Name,Position\n7,Sam Lee,A\n12,Kit Moss,G\n';
const EXPECTED_PLAYERS = ['7 Sam Lee A', '12 Kit Moss G'];

async function previewRoster(content, players = []) {
  return buildRosterPreview(
    await readRosterFile(Uint8Array.from(Buffer.from(content))),
    players,
    randomUUID,
  );
}

async function listSelected(content, players) {
  const rows = await previewRoster(content, players);
  return rows
    .filter(({ isSelected }) => isSelected)
    .map(({ player }) => `${player.number} ${player.name} ${listPositions(player).join('')}`);
}

test.each([
  ['a clean file', CLEAN_CSV],
  ...[';', '\t', '|'].map((delimiter) => [
    `the delimiter ${JSON.stringify(delimiter)}`,
    CLEAN_CSV.replaceAll(',', delimiter),
  ]),
  ...['\r\n', '\r', '\n\n,,\n'].map((lineEnd) => [
    `the line end ${JSON.stringify(lineEnd)}`,
    CLEAN_CSV.replaceAll('\n', lineEnd),
  ]),
  ['title rows', `Herons, spring 2027\nPlayers\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['a title that starts with a header word', `Name,Herons\nAge group,14\n${CLEAN_CSV}`],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  [
    'separate name columns',
    'LAST NAME,first_name,Parent Name,Phone Number,Jersey #,Pos.\nLee,Sam,Pat Lee,55,#7,attack\nMoss,Kit,Jo Moss,56,12.0,GK',
  ],
  ['"Last, First" and a captain mark', '#,Player,Pos\n7,"Lee, Sam (C)",Att\n12,"Moss, Kit",Goalie'],
  [
    'a row index beside the jersey number',
    'No,Name,Jersey,Position\n1,Sam Lee,7,A\n2,Kit Moss,12,G',
  ],
  ['a row index and no header', '1\tSam Lee\t8\t7\tA\n2\tKit Moss\t8\t12\tG'],
  ['sizes under "Jersey"', 'Name,Jersey,Number,Pos\nSam Lee,YM,7,A\nKit Moss,Adult S,12,G'],
  [
    'a family name beside the full name',
    '#,Name,Last Name,Pos\n7,Sam Lee,Lee,A\n12,Kit Moss,Moss,G',
  ],
  ['coaches and totals', `${CLEAN_CSV},Pat Dunn,Head Coach\nTotal,2,\n`],
  [
    'a Markdown table',
    '```\n| # | Name | Pos |\n|---|---|---|\n| 7 | Sam Lee | A |\n| 1.2E+1 | Kit Moss | G |\n```',
  ],
  ['no header', '7,Sam,Lee,A\n12,Kit,Moss,G'],
  ['a typed list', 'Herons roster\n#7 Sam Lee, attack\n12. Kit Moss - goalie'],
  ['a typed list with trailing numbers', 'Lee, Sam (7) A\nKit Moss #12 GK'],
  [
    'a typed list with contact details',
    '7 Sam Lee A 202-555-0100\n12 Kit Moss, G, kit@example.com, 3/14/2014',
  ],
  ['a numbered list with grades', '1. Sam Lee / 7 / A / 9th grade\n2. Kit Moss 3학년 12번 골리'],
  ['a staff section', '7 Sam Lee A\nGoalies\n12 Kit Moss\nCoaches\nPat Dunn'],
  ['labelled lines', 'Attack: 7 Sam Lee\nGoalie: Kit Moss #12\nCoaches: Pat Dunn, Mo Hall'],
  ['one line', '7 Sam Lee A, 12 Kit Moss G'],
  ['home and away numbers', 'Name,Home #,Away #,Pos\nSam Lee,7,8,A\nKit Moss,12/13,,G'],
  ['position headings', 'Attack\n7 Sam Lee\nGoalies:\n12 Kit Moss'],
  [
    'a workbook',
    buildWorkbook([['Herons'], ['No.', 'Name', 'Pos'], [7, 'Sam Lee', 'A'], [12, 'Kit Moss', 'G']]),
  ],
])('reads the same players from %s', async (_description, content) => {
  expect(await listSelected(content)).toEqual(EXPECTED_PLAYERS);
});

test('reads a Korean roster in CP949', async () => {
  const names = ['김민준', '이서연', '박지우', '최하윤', '정도현', '강수아'];
  const text = ['등번호,이름,포지션', ...names.map((name, index) => `${index},${name},골리`)].join(
    '\n',
  );
  expect(await listSelected(new TextEncoder('euc-kr').encode(text))).toEqual(
    names.map((name, index) => `${index} ${name} G`),
  );
});

test('joins a Korean family name and given name without a space', async () => {
  expect(await listSelected('번호,성,이름,포지션\n7,김,민준,미드필더')).toEqual(['7 김민준 M']);
});

test('removes the padding from a Korean name', async () => {
  expect(await listSelected('번호,이름,포지션\n7,김 도 윤,미들\n8,허  준,골리')).toEqual([
    '7 김도윤 M',
    '8 허준 G',
  ]);
});

test.each([
  ['Middie', 'M'],
  ['LSM', 'M'],
  ['SSDM', 'M'],
  ['FOGO', 'M'],
  ['Face-off', 'M'],
  ['Defensive Midfield', 'M'],
  ['Defensive Middies', 'M'],
  ['Long Stick Middy', 'M'],
  ['Close D', 'D'],
  ['Close Defenseman', 'D'],
  ['Long Poles', 'D'],
  ['A/M', 'AM'],
  ['N/A', ''],
  ['a or m', 'AM'],
  ['A mostly', 'A'],
  ['Anything but goalie', ''],
  ['골리 빼고 다', ''],
  ["I'm not sure", ''],
  ["She'd like to try attack", 'A'],
  ['Played a little defense at camp', 'D'],
])('reads the position %s as "%s"', (text, expected) => {
  expect(parsePositions(text).join('')).toBe(expected);
});

test('proposes and marks a free number for a missing or duplicate one', async () => {
  const rows = await previewRoster('Name,Number,Pos\nAda Wu,0,A\nBo Ek,00,A\nCy Oh,,A\nDi Po,1,A');
  expect(rows.map(({ player, notes }) => [player.number, ...notes])).toEqual([
    [0, 'sharedNumber'],
    [2, 'duplicateNumber'],
    [3, 'missingNumber'],
    [1],
  ]);
});

test('a row without a position becomes a marked midfielder', async () => {
  expect(await previewRoster('#7 Sam Lee')).toMatchObject([
    { player: { position: 'M' }, notes: ['missingPosition'] },
  ]);
});

test('a header without a name column selects nobody', async () => {
  expect(await listSelected('Number,Year,Position\n7,Senior,A')).toEqual([]);
});

test('a garbled name starts unticked', async () => {
  expect(await previewRoster('Number,Name\n7,???')).toMatchObject([
    { isSelected: false, notes: ['garbled'] },
  ]);
});

test('importing twice adds nobody, even two players with one name', async () => {
  const content = 'Name,Number\nSam Lee,7\nSam Lee,9\nKit Moss,';
  const players = (await previewRoster(content))
    .filter(({ isSelected }) => isSelected)
    .map(({ player }) => player);
  expect(players).toHaveLength(3);
  expect(await listSelected(content, players)).toEqual([]);
});

test.each([
  ['blank text', ' \n\n', 'fileEmpty'],
  ['a header alone', 'Number,Name', 'noPlayersFound'],
  ['a calendar', 'BEGIN:VCALENDAR', 'notRoster'],
  ['a PDF', '%PDF-1.7', 'notRoster'],
  ['an .xls file', [0xd0, 0xcf, 0x11, 0xe0], 'legacySpreadsheet'],
  ['a truncated workbook', buildWorkbook([['Name'], ['Sam']]).slice(0, 200), 'damagedSpreadsheet'],
  [
    'a workbook that unpacks past the limit',
    buildWorkbook([['x'.repeat(MAX_IMPORT_BYTES)]]),
    'fileTooLarge',
  ],
  ['an unclosed quote', 'Number,Name\n7,"Sam\n8,Kit', 'unclosedQuote'],
  ['1,001 rows', `Name\n${'Sam Lee\n'.repeat(1001)}`, 'tooManyRows'],
])('refuses %s with its cause', async (_description, content, expectedCode) => {
  await expect(previewRoster(content)).rejects.toEqual(matchViolation(expectedCode));
});

test('random and mutated input gives a named error, or rows that can all be saved', () => {
  const input = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: 'grapheme' }),
    generateMutations(Buffer.from(CLEAN_CSV)),
    generateMutations(buildWorkbook([['Name'], ['Sam Lee']])),
  );
  return fc.assert(
    fc.asyncProperty(input, async (content) => {
      const result = await previewRoster(content).catch((error) => error);
      if (result instanceof RuleViolationError) return;
      expect(result).toEqual(expect.any(Array));
      const players = result.filter(({ isSelected }) => isSelected).map(({ player }) => player);
      expect(
        players.filter(
          ({ id, name, number }) => validateName(name) ?? validateNumber(number, id, players),
        ),
      ).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

describe('our roster export', () => {
  test('keeps a formula as text, after a byte order mark', () => {
    expect(writeRosterCsv(i18n.t, [buildPlayer(7, 'A', 50, { name: '=1+1' })], false)).toBe(
      "\uFEFFNumber,Name in app,Position\r\n7,'=1+1,A",
    );
  });

  test.each(LANGUAGES)('imports back unchanged in %s', (language) => {
    const names = fc.oneof(
      fc.stringMatching(/^[ ->@-~]{1,20}$/),
      fc.constantFrom('=1+1', "'=x", 'Lee, Sam', 'Coach K', 'Total', '#9 Sam', '김민준', 'Sam (C)'),
    );
    return fc.assert(
      fc.asyncProperty(
        names.map(normalizeText).filter(Boolean),
        fc.nat(99),
        fc.integer({ min: 1, max: 99 }),
        async (name, number, rating) => {
          const player = buildPlayer(number, 'D', rating, { name, secondPositions: ['G'] });
          const rows = await previewRoster(
            writeRosterCsv(i18n.getFixedT(language), [player], true),
          );
          expect(rows).toMatchObject([
            { isSelected: true, player: { ...player, id: expect.any(String) } },
          ]);
        },
      ),
    );
  });
});
