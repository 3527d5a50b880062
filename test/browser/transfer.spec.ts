import { buildWorkbook } from '../support/workbook';
import {
  downloadFile,
  expectTexts,
  fillFields,
  findAll,
  findFirst,
  tapEach,
  uploadFile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { enterResult, importRoster, scheduleGame, setUpTeam } from './support/flows';

test.beforeEach(({ page }) => setUpTeam(page));

test('an .xlsx roster imports in three taps', async ({ page }) => {
  await tapEach(page, 'import-roster');
  await uploadFile(
    page,
    'import-file',
    buildWorkbook([['Roster'], ['등번호', '이름', '포지션'], [7, '김민준', '골리']]),
  );
  await tapEach(page, 'import-commit');
  await expectTexts(page, { 'roster-7': /김민준Goalie/ });
});

test('the preview lets the coach pick a column, untick a row and correct another', async ({
  page,
}) => {
  await tapEach(page, 'import-roster');
  await fillFields(page, { 'import-text': 'Name,Bib\nSam Lee,7\nKit Moss,12' });
  await tapEach(
    page,
    'import-text-preview',
    'import-columns',
    'field-number',
    'column-1',
    'sheet-close',
  );
  await findAll(page, 'import-row').last().click();
  await tapEach(page, 'import-edit', 'player-position-D', 'import-row-save', 'import-commit');
  await expect(findAll(page, /^roster-/)).toHaveText([/7Sam LeeDefense/]);
});

test('a file over the limit is refused with the cause', async ({ page }) => {
  await tapEach(page, 'import-roster');
  await uploadFile(page, 'import-file', Buffer.alloc(6 * 1024 * 1024, 'a'));
  await expectTexts(page, { 'import-error': /5 MB limit/ });
});

test('importing our own calendar export adds nothing twice', async ({ page }) => {
  await scheduleGame(page);
  await tapEach(page, 'back', 'tab-team', 'open-settings', 'open-exports');
  const calendar = await downloadFile(page, 'export-calendar');
  await tapEach(page, 'sheet-close', 'back', 'tab-schedule', 'import-calendar');
  await uploadFile(page, 'import-file', calendar);
  await expectTexts(page, { 'import-row': /Updates a saved event/ });
  await tapEach(page, 'import-commit');
  await expect(findAll(page, 'event-row')).toHaveText([/vs Foxes/]);
});

test('the results spreadsheet keeps a formula as text and a difference as a number', async ({
  page,
}) => {
  await enterResult(page, '=1+1', 1, 3);
  await tapEach(page, 'tab-team', 'open-settings', 'open-exports');
  expect(String(await downloadFile(page, 'export-results'))).toMatch(
    /^\uFEFFDate,.*\r\n[\d-]+,'=1\+1,Loss,1,3,-2$/,
  );
});

test('a backup brings everything back after deleting all data', async ({ page }) => {
  await importRoster(page, 'GAM');
  await enterResult(page, 'Foxes', 3, 1);
  await tapEach(page, 'tab-team', 'open-settings');
  const backup = await downloadFile(page, 'backup-save');
  await expectTexts(page, { 'backup-save': /Last backup/ });

  await tapEach(page, 'delete-all');
  await expect(findFirst(page, 'confirm')).toBeDisabled();
  await fillFields(page, { 'delete-all-input': 'DELETE' });
  await tapEach(page, 'confirm');
  await uploadFile(page, 'setup-restore', backup);
  await expectTexts(page, { 'count-players': '3', 'count-results': '1' });
  await tapEach(page, 'confirm', 'tab-stats');
  await expectTexts(page, { 'stat-for': '3' });
});

test('a restore can be undone', async ({ page }) => {
  await tapEach(page, 'open-settings');
  const backup = await downloadFile(page, 'backup-save');
  await tapEach(page, 'back');
  await importRoster(page, 'GAM');
  await tapEach(page, 'open-settings');
  await uploadFile(page, 'backup-restore', backup);
  await tapEach(page, 'confirm', 'backup-undo', 'confirm', 'back');
  await expect(findFirst(page, 'roster-3')).toBeVisible();
});
