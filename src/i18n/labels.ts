import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { resolveVariant, type Mode, type Timing, type Variant } from '@/lacrosse/formats';
import {
  getRemainingMs,
  type EventKind,
  type FieldChange,
  type Stamp,
  type StatColumn,
} from '@/lacrosse/game';
import { listPositions, type PlayerDraft } from '@/lacrosse/roster';
import type { RuleCode } from '@/lacrosse/rule-violation';
import type { EventDetails } from '@/lacrosse/schedule';
import { formatDuration, roundToMinutes } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export function describeViolation(
  t: TFunction,
  code: RuleCode,
  details: Record<string, string | number> = {},
): string {
  return t(`errors.${code}`, { limit: '', value: '', ...details });
}

export function describeVariant(t: TFunction, variant: Variant): string {
  return joinDetails(t(`modes.${variant.mode}`), t(`formats.${resolveVariant(variant).format}`));
}

export function describeTiming(t: TFunction, { periodCount, periodMs }: Timing): string {
  return t('timing.summary', { periodCount, minutes: roundToMinutes(periodMs) });
}

export function describePositions(
  t: TFunction,
  player: Pick<PlayerDraft, 'position' | 'secondPositions'>,
): string {
  return joinDetails(...listPositions(player).map((role) => t(`roles.${role}`)));
}

export function getGameTitle(t: TFunction, opponent: string): string {
  return opponent ? t('schedule.versus', { opponent }) : t('eventTypes.game');
}

export function getEventTitle(t: TFunction, event: EventDetails): string {
  if (event.type === 'game' && event.opponent) return getGameTitle(t, event.opponent);
  return event.title || t(`eventTypes.${event.type}`);
}

export function getPeriodLabel(t: TFunction, { periodCount }: Timing, period: number): string {
  if (period > periodCount) return t('periods.overtime', { number: period - periodCount });
  if (periodCount === 2) return t(period === 1 ? 'periods.firstHalf' : 'periods.secondHalf');
  return t(periodCount === 4 ? 'periods.quarter' : 'periods.period', { number: period });
}

export function formatStamp(t: TFunction, timing: Timing, stamp: Stamp): string {
  return `${getPeriodLabel(t, timing, stamp.period)} ${formatDuration(getRemainingMs(timing, stamp))}`;
}

export function formatMinutes(t: TFunction, durationMs: number): string {
  return t('common.minutes', { minutes: roundToMinutes(durationMs) });
}

/** The women's game restarts with a draw instead of a face-off. */
export function getKindLabel(t: TFunction, kind: EventKind, mode: Mode): string {
  const isDraw = mode === 'women' && (kind === 'faceoffwon' || kind === 'faceofflost');
  return isDraw ? t(`womensKinds.${kind}`) : t(`kinds.${kind}`);
}

export function getStatLabel(
  t: TFunction,
  column: StatColumn,
  mode: Mode,
  length: 'short' | 'long',
): string {
  const isDraw =
    mode === 'women' &&
    (column === 'faceoffsWon' || column === 'faceoffsLost' || column === 'faceoffRate');
  return isDraw ? t(`womensStats.${column}.${length}`) : t(`statNames.${column}.${length}`);
}

/** The lines "On #6 #7" and "Off #8 #10", or an empty string if the same players stay on. */
export function describeFieldChange(
  t: TFunction,
  change: FieldChange,
  players: PlayerDraft[],
): string {
  const describeSide = (key: 'subs.entering' | 'subs.leaving', ids: string[]): string => {
    const numbers = players.filter(({ id }) => ids.includes(id)).map(({ number }) => `#${number}`);
    return numbers.length > 0 ? t(key, { numbers: numbers.join(' ') }) : '';
  };
  return compact([
    describeSide('subs.entering', change.enteringIds),
    describeSide('subs.leaving', change.leavingIds),
  ]).join('\n');
}
