import { round } from 'es-toolkit/math';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import type { SeasonStats } from '@/hooks/use-stats';
import { getStatLabel } from '@/i18n/labels';
import type { Mode } from '@/lacrosse/formats';
import {
  formatStat,
  getResult,
  getStatLine,
  STAT_KEYS,
  type StatColumn,
  type StatLine,
} from '@/lacrosse/game';
import { ATTRIBUTES, listPositions, type Player } from '@/lacrosse/roster';
import type { FinalScore } from '@/lacrosse/season';
import { formatDayKey, MINUTE_MS, parseStartAt } from '@/lib/dates';
import { escapeFormula } from '@/lib/formula-escape';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function serializeRows(rows: (string | number)[][]): string {
  return (
    BYTE_ORDER_MARK +
    unparse(
      rows.map((row) => row.map((cell) => (typeof cell === 'string' ? escapeFormula(cell) : cell))),
    )
  );
}

export function writeRosterCsv(
  t: TFunction,
  players: Player[],
  includesAttributes: boolean,
): string {
  const attributes = includesAttributes ? ATTRIBUTES : [];
  return serializeRows([
    [
      t('player.number'),
      t('spreadsheets.verbatimName'),
      t('player.position'),
      ...attributes.map((attribute) => t(`attributes.${attribute}`)),
    ],
    ...players.map((player) => [
      player.number,
      player.name,
      listPositions(player).join('/'),
      ...attributes.map((attribute) => player[attribute]),
    ]),
  ]);
}

export function writeResultsCsv(t: TFunction, results: FinalScore[]): string {
  return serializeRows([
    [
      t('schedule.date'),
      t('schedule.opponent'),
      t('spreadsheets.result'),
      t('stats.goalsFor'),
      t('stats.goalsAgainst'),
      t('stats.difference'),
    ],
    ...results.map((game) => [
      formatDayKey(parseStartAt(game.startAt)),
      game.opponent,
      t(`results.${getResult(game)}.long`),
      game.ourScore,
      game.theirScore,
      game.ourScore - game.theirScore,
    ]),
  ]);
}

/** A spreadsheet would read m:ss as hours and minutes, so penalty time is written in minutes. */
function getStatCell(line: StatLine, column: StatColumn): string | number {
  return column === 'penaltyMs'
    ? round(line.penaltyMs / MINUTE_MS, 2)
    : formatStat(line, column).replace('—', '');
}

export function writePlayerStatsCsv(
  t: TFunction,
  { boxScore, gameCountByPlayer }: SeasonStats,
  players: Player[],
  mode: Mode,
): string {
  const columns: StatColumn[] = [...STAT_KEYS, 'saveRate', 'faceoffRate'];
  return serializeRows([
    [
      t('player.number'),
      t('common.name'),
      t('statNames.games.long'),
      ...columns.map((column) => getStatLabel(t, column, mode, 'long')),
    ],
    ...players
      .filter(({ id, archived }) => !archived || gameCountByPlayer[id])
      .map(({ id, number, name }) => [
        number,
        name,
        gameCountByPlayer[id] ?? 0,
        ...columns.map((column) => getStatCell(getStatLine(boxScore, id), column)),
      ]),
  ]);
}
