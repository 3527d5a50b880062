import { downloadFile, fillFields, findAll, findFirst, tapEach, uploadFile } from './actions';
import { openSample } from './flows';

const ROSTER_TEXT = '#7 Sam Lee, attack\n#7 Kit Moss\nRobin Vale, goalie\nCoach Pat Dunn';
const CALENDAR_TEXT = [
  'BEGIN:VCALENDAR',
  ...['Practice', 'Herons vs Foxes', 'Team party'].map(
    (title, index) =>
      `BEGIN:VEVENT\nUID:${index}\nDTSTART:2030030${index + 1}T220000Z\nSUMMARY:${title}\nEND:VEVENT`,
  ),
  'END:VCALENDAR',
].join('\n');

const fillWith = (values) => (page) => fillFields(page, values);
const restoreOwnBackup = async (page) =>
  uploadFile(page, 'backup-restore', await downloadFile(page, 'backup-save'));

/** Each stop is its name, then the test ids to tap, or functions to run, from the previous stop. */
export const TOURS = {
  empty: [
    ['setup'],
    ['team-empty', fillWith({ 'setup-name': 'Herons' }), 'setup-done', 'tab-team'],
    ['lineup-empty', 'tab-lineup'],
    ['lineups-empty', 'lineup-saved'],
    ['board-empty', 'sheet-close', 'tab-board'],
    ['stats-empty', 'tab-stats'],
    ['schedule-empty', 'tab-schedule'],
    ['live-empty', 'play-now'],
    ['resume-strip', 'back'],
  ],
  team: [
    ['team', 'tab-team'],
    ['player', /^roster-\d/],
    ['player-archive', 'player-delete'],
    ['archive', 'confirm', 'open-archive'],
    ['player-form', 'back', 'add-player', 'player-save'],
    ['uniform', 'back', 'open-uniform'],
    ['discard', 'pattern-hoops', 'back'],
    ['teams', 'confirm', 'open-teams'],
    ['new-team', 'add-team'],
    ['team-details', 'back', 'team-card'],
    ['team-delete', 'team-delete'],
    ['new-season', 'cancel', 'new-season'],
    ['roster-import', 'back', 'back', 'import-roster'],
    ['roster-preview', fillWith({ 'import-text': ROSTER_TEXT }), 'import-text-preview'],
    ['roster-row', 'import-edit'],
    ['roster-columns', 'sheet-close', 'import-columns'],
    ['settings', 'sheet-close', 'back', 'open-settings'],
    ['exports', 'open-exports'],
    ['restore', 'sheet-close', restoreOwnBackup],
    ['delete-all', 'cancel', 'delete-all'],
  ],
  field: [
    ['lineup'],
    ['formations', 'open-formations'],
    ['lineup-save', 'sheet-close', 'lineup-save'],
    ['lineups', 'sheet-close', 'lineup-saved'],
    ['lineup-options', 'saved-options'],
    ['lineup-export', 'sheet-close', 'lineup-export'],
    ['builder', 'sheet-close', 'lineup-custom'],
    ['builder-save', 'builder-save'],
    ['board-menu', 'sheet-close', 'back', 'tab-board', 'board-menu'],
    ['boards', 'board-saved'],
    ['board-lineups', 'sheet-back', 'board-lineup'],
    ['starter-plays', 'sheet-back', 'board-starters'],
    ['board', 'starter-give-and-go', 'step-2'],
    ['board-tokens', 'tool-token'],
    ['board-step', 'sheet-close', 'step-edit'],
    ['free-limit', 'sheet-close', 'board-save', 'name-save', 'board-save', 'name-save-new'],
  ],
  schedule: [
    ['stats', 'tab-stats'],
    ['season-table', 'open-season-table'],
    ['seasons', 'open-seasons'],
    ['playing-time', 'sheet-close', 'back', 'open-playing-time'],
    ['schedule', 'back', 'tab-schedule'],
    ['event-form', 'add-training', 'event-repeat'],
    ['calendar-import', 'back', 'confirm', 'import-calendar'],
    ['calendar-preview', (page) => uploadFile(page, 'import-file', CALENDAR_TEXT)],
    ['calendar-row', 'import-edit'],
  ],
  game: [
    [
      'game-scheduled',
      'tab-schedule',
      (page) => findAll(page, 'event-row').filter({ hasText: 'vs' }).click(),
    ],
    ['final-score', 'enter-score'],
    ['starters', 'sheet-close', 'game-starters'],
    ['timing', 'sheet-close', 'game-timing'],
    ['attendance', 'sheet-close', 'game-attendance', /^attendance-[34]$/],
    ['attendance-times', /^attendance-times-[56]$/, 'arrival-2'],
    ['rotation', 'attendance-done', 'back', 'plan-rotation'],
    ['rotation-cell', /^cell-/],
    ['rotation-options', 'pin-M', 'plan-options'],
    ['rotation-card', 'sheet-close', 'plan-share'],
    ['picker', 'sheet-close', 'plan-save', 'start-live', 'clock-toggle', 'record-goal'],
    [
      'live',
      /^pick-(9|10)$/,
      /^pick-1[12]$/,
      'quick-save',
      'quick-oppgoal',
      'record-penalty',
      /^pick-[78]$/,
      'record-penalty',
      /^pick-1[12]$/,
      'record-opppenalty',
    ],
    ['event-editor', 'log-row'],
    ['clock', 'sheet-close', 'clock-edit'],
    ['live-menu', 'sheet-close', 'live-menu'],
    ['substitutions', 'sheet-close', 'open-subs'],
    ['next-shift', 'sheet-close', 'shift-preview'],
    ['ratings', 'shift-confirm', 'end-game', 'confirm', 'rating-value-8'],
    ['game-final', 'ratings-save'],
    ['result-export', 'share-result'],
    ['log', 'sheet-close', 'open-log'],
    [
      'mode-lock',
      'back',
      'back',
      'tab-lineup',
      'mode-men',
      'tab-schedule',
      (page) => findAll(page, 'event-row').filter({ hasText: 'vs' }).click(),
    ],
  ],
};

/** Resolves once no node has been added or removed for 200 ms. */
export function waitForStableDom(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        let timeout;
        const observer = new MutationObserver(restartTimeout);
        function restartTimeout() {
          clearTimeout(timeout);
          timeout = setTimeout(() => resolve(observer.disconnect()), 200);
        }
        observer.observe(document.body, { childList: true, subtree: true });
        restartTimeout();
      }),
  );
}

/** Visits every stop of a tour and calls `inspectStop` with its name. */
export async function runTour(page, tourName, inspectStop) {
  if (tourName === 'empty')
    await page.goto('/').then(() => findFirst(page, 'setup-name').waitFor());
  else await openSample(page);
  for (const [name, ...steps] of TOURS[tourName]) {
    for (const step of steps) await (typeof step === 'function' ? step(page) : tapEach(page, step));
    await waitForStableDom(page);
    await inspectStop(name);
  }
}
