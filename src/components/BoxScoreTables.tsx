import { sortBy, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { getStatLabel } from '@/i18n/labels';
import type { Mode } from '@/lacrosse/formats';
import {
  EMPTY_STAT_LINE,
  formatStat,
  getStatLine,
  hasGoalieStats,
  listGoalieColumns,
  listPlayerColumns,
  type BoxScore,
  type StatColumn,
  type StatLine,
} from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';
import { joinDetails } from '@/lib/text';

import { AppText } from './AppText';
import { StatTable } from './StatTable';

const MAX_COLUMNS_ON_PHONE = 5;

interface BoxScoreTablesProps {
  boxScore: BoxScore;
  /** The players who appeared. */
  players: Player[];
  mode: Mode;
  /** Adds a column of games played. */
  gameCountByPlayer?: Partial<Record<string, number>>;
  /** See `StatTable`. */
  isProgressive?: boolean;
}

/** The player and goalie tables of a game or a season, with a key to their abbreviations. */
export function BoxScoreTables({
  boxScore,
  players,
  mode,
  gameCountByPlayer,
  isProgressive,
}: BoxScoreTablesProps): ReactElement {
  const t = useTranslator();
  const isPhone = useWindowDimensions().width < MAX_CONTENT_WIDTH;
  const playerEntries = sortBy(
    players.map((player) => ({
      key: player.id,
      label: `${player.number}  ${player.name}`,
      testID: `box-${player.number}`,
      line: getStatLine(boxScore, player.id),
    })),
    [({ line }) => -line.points, ({ line }) => -line.goals],
  );
  const teamEntry = {
    key: 'team',
    label: t('game.teamRow'),
    testID: 'box-team',
    line: boxScore.unattributed,
  };
  const totalEntry = {
    key: 'total',
    label: t('game.total'),
    testID: 'box-total',
    line: boxScore.total,
    isEmphasized: true,
  };
  const gamesColumns = gameCountByPlayer
    ? [{ key: 'games', header: t('statNames.games.short'), label: t('statNames.games.long') }]
    : [];

  const tables = [
    { statColumns: listPlayerColumns(boxScore.total), entries: playerEntries },
    {
      statColumns: listGoalieColumns(boxScore.total),
      entries: playerEntries.filter(({ line }) => hasGoalieStats(line)),
    },
  ]
    .filter(({ statColumns }) => statColumns.length > 0)
    .map(({ statColumns, entries }) => {
      // Over a season, goals of score-only results would distort the team's save rate.
      const hidesCell = (line: StatLine, column: StatColumn): boolean =>
        column === 'saveRate' &&
        gameCountByPlayer !== undefined &&
        (line === boxScore.total || line === boxScore.unattributed);
      const formatLine = (line: StatLine): string[] =>
        statColumns.map((column) => (hidesCell(line, column) ? '—' : formatStat(line, column)));
      const hasTeamRow = formatLine(teamEntry.line).join() !== formatLine(EMPTY_STAT_LINE).join();
      return {
        columns: [
          ...gamesColumns,
          ...statColumns.map((key) => ({
            key,
            header: getStatLabel(t, key, mode, 'short'),
            label: getStatLabel(t, key, mode, 'long'),
          })),
        ],
        rows: [...entries, ...(hasTeamRow ? [teamEntry] : []), totalEntry].map((entry) => ({
          ...entry,
          values: [
            ...gamesColumns.map(() => String(gameCountByPlayer?.[entry.key] ?? '—')),
            ...formatLine(entry.line),
          ],
        })),
      };
    });
  const abbreviations = uniqBy(
    tables.flatMap(({ columns }) => columns),
    ({ key }) => key,
  ).filter(({ header, label }) => header !== label);

  return (
    <>
      {tables.some(({ columns }) => columns.length > MAX_COLUMNS_ON_PHONE) && isPhone && (
        <AppText variant="detail" color="inkMuted">
          {t('game.swipeTable')}
        </AppText>
      )}
      {tables.map((table, index) => (
        <StatTable key={index} {...table} isProgressive={isProgressive} />
      ))}
      <AppText variant="detail" color="inkMuted">
        {tables.length === 0
          ? t('game.noStats')
          : joinDetails(...abbreviations.map(({ header, label }) => `${header}:\u00a0${label}`))}
      </AppText>
    </>
  );
}
