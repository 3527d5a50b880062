import { readdirSync } from 'node:fs';

import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { startGame } from '@/db/games';
import { DeviceDateInput } from '@/device/DeviceDateInput';
import { ServicesContext } from '@/hooks/use-services';

import { addGame, openTestConnection, openTestDatabase, populateTeam } from '../support/database';

// The router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

/** For each route file: a URL, and a test id that appears once the screen has its data. */
const ROUTES = {
  '(tabs)/index': ['/', 'placed-1'],
  '(tabs)/board': ['/board', 'board-surface'],
  '(tabs)/schedule': ['/schedule', 'add-game'],
  '(tabs)/stats': ['/stats', 'goals-chart'],
  '(tabs)/team': ['/team', 'roster-1'],
  '+not-found': ['/missing', 'back'],
  archive: ['/archive', 'back'],
  'event-form': ['/event-form?eventId=team-game', 'event-date'],
  'event/[eventId]': ['/event/team-game', 'attendance-1'],
  'formation-builder': ['/formation-builder', 'builder-field'],
  'game/[gameId]/index': ['/game/team-game', 'box-1-goals'],
  'game/[gameId]/live': ['/game/live-game/live', 'goalie-change'],
  'game/[gameId]/log': ['/game/team-game/log', 'log-add'],
  'game/[gameId]/ratings': ['/game/team-game/ratings', 'rate-1'],
  'game/[gameId]/rotation': ['/game/live-game/rotation', 'cell-1-0'],
  'import-calendar': ['/import-calendar', 'import-file'],
  'import-roster': ['/import-roster', 'import-text'],
  'new-season': ['/new-season', 'returning-1'],
  'new-team': ['/new-team', 'format-sixes'],
  'player-form': ['/player-form?playerId=p1', 'player-shooting'],
  'player/[playerId]': ['/player/p1', 'player-minutes'],
  'playing-time': ['/playing-time', 'minutes-1'],
  'season-table': ['/season-table', 'box-1-goals'],
  settings: ['/settings', 'backup-save'],
  'team-details': ['/team-details', 'team-name'],
  uniform: ['/uniform', 'pattern-sash'],
};

function renderApp(openConnection, initialUrl = '/') {
  const services = { database: { open: openConnection }, DateInput: DeviceDateInput };
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

function waitForElement(testId) {
  return screen.findByTestId(testId, {}, { timeout: 30_000 });
}

async function openPopulatedConnection() {
  const { connection, run } = await openTestDatabase();
  await populateTeam(run, 'team');
  await addGame(run, 'live-game');
  await run(startGame, 'team', 'live-game');
  return connection;
}

test('ROUTES lists every route file', () => {
  const files = readdirSync('src/app', { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
  expect([...Object.keys(ROUTES), 'setup'].sort()).toEqual(
    files.map((file) => file.replaceAll('\\', '/').replace('.tsx', '')).sort(),
  );
});

test.each(Object.values(ROUTES))('%s renders', async (url, testId) => {
  const connection = await openPopulatedConnection();
  renderApp(async () => connection, url);
  expect(await waitForElement(testId)).toBeOnTheScreen();
});

test('the mode toggle does not grow, which in Yoga would leave the title no width', async () => {
  const connection = await openPopulatedConnection();
  renderApp(async () => connection);
  expect(await waitForElement('mode-men')).not.toHaveStyle({ flexGrow: 1 });
});

test('a fresh install opens setup', async () => {
  const connection = await openTestConnection();
  renderApp(async () => connection);
  expect(await waitForElement('setup-name')).toBeOnTheScreen();
});

test('a goal is recorded through the picker sheet', async () => {
  const connection = await openPopulatedConnection();
  renderApp(async () => connection, '/game/live-game/live');
  fireEvent.press(await waitForElement('record-goal'));
  fireEvent.press(await waitForElement('pick-7'));
  await waitFor(() =>
    expect(screen.getByTestId('score-us', { includeHiddenElements: true })).toHaveTextContent('1'),
  );
});

test('a database that fails to open offers a retry', async () => {
  const connection = await openPopulatedConnection();
  renderApp(
    jest.fn().mockRejectedValueOnce(new Error('Injected I/O error')).mockResolvedValue(connection),
  );
  fireEvent.press(await waitForElement('error-retry'));
  expect(await waitForElement('placed-1')).toBeOnTheScreen();
});
