import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FIXED_COLORS, ROLE_COLORS } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';
import { mapRoles } from '@/lacrosse/formats';
import type { PlayerDraft } from '@/lacrosse/roster';
import { joinDetails } from '@/lib/text';

import type { PlanCell } from './plan-rows';

const CELL_WIDTH = 26;
const CELL_MARGIN = 1;
const PERIOD_GAP = 4;

export function getMinPeriodWidth(shiftsPerPeriod: number): number {
  return shiftsPerPeriod * (CELL_WIDTH + 2 * CELL_MARGIN) + PERIOD_GAP;
}

interface GridCellProps extends PlanCell {
  player: PlayerDraft;
  shift: number;
  shiftLabel: string;
  stateLabel: string;
  startsPeriod: boolean;
  onPress: (playerId: string, shift: number) => void;
}

/** A single text node, because a grid has hundreds of cells. */
export const GridCell = memo(function GridCell({
  role,
  isPresent,
  isPinned,
  isOutOfPosition,
  player,
  shift,
  shiftLabel,
  stateLabel,
  startsPeriod,
  onPress,
}: GridCellProps): ReactElement {
  const styles = useStyles();
  if (!isPresent)
    return <View style={[styles.cell, styles.away, startsPeriod && styles.periodStart]} />;
  const symbol = `${role ?? ' '}${isOutOfPosition ? '!' : ''}`;
  return (
    <Text
      role="button"
      aria-label={joinDetails(player.name, shiftLabel, isOutOfPosition && symbol, stateLabel)}
      onPress={() => onPress(player.id, shift)}
      allowFontScaling={false}
      testID={`cell-${player.number}-${shift}`}
      style={[
        styles.cell,
        role && styles[role],
        isPinned && styles.pinned,
        startsPeriod && styles.periodStart,
      ]}
    >
      {symbol}
    </Text>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    ...mapRoles((role) => ({ backgroundColor: ROLE_COLORS[role] })),
    cell: {
      flexGrow: 1,
      width: CELL_WIDTH,
      height: TOUCH_TARGET - 2 * CELL_MARGIN,
      margin: CELL_MARGIN,
      overflow: 'hidden',
      borderRadius: 6,
      borderWidth: 3,
      borderColor: 'transparent',
      backgroundColor: colors.fill,
      color: FIXED_COLORS.white,
      fontFamily: FONT_FAMILIES.heavy,
      fontSize: 13,
      lineHeight: TOUCH_TARGET - 8,
      textAlign: 'center',
    },
    periodStart: { marginLeft: CELL_MARGIN + PERIOD_GAP },
    pinned: { borderColor: colors.ink },
    away: { opacity: 0 },
  }),
);
