import { range } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { FIXED_COLORS, ROLE_COLORS } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useDeferredSlice } from '@/hooks/use-first-paint';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatMinutes, formatStamp, getPeriodLabel } from '@/i18n/labels';
import { mapRoles, type Timing } from '@/lacrosse/formats';
import { shortenName } from '@/lacrosse/names';
import type { PlayerDraft } from '@/lacrosse/roster';
import { getShiftStamp } from '@/lacrosse/rotation';
import { joinDetails } from '@/lib/text';

import type { PlanCell, PlanRow } from './plan-rows';

const HEADER_HEIGHT = 24;
const NAME_WIDTH_EM = 5;
const FIRST_PAINT_ROW_COUNT = 11;

interface RotationGridProps {
  rows: PlanRow[];
  timing: Timing;
  shiftsPerPeriod: number;
  onPressCell: (playerId: string, shift: number) => void;
}

interface GridCellProps extends PlanCell {
  player: PlayerDraft;
  shift: number;
  shiftLabel: string;
  stateLabel: string;
  startsPeriod: boolean;
  onPress: RotationGridProps['onPressCell'];
}

/** A single text node, because a grid has hundreds of cells. */
const GridCell = memo(function GridCell({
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

function PlayerLabel({ player, minutes }: { player: PlayerDraft; minutes: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.name}>
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >{`${player.number} ${shortenName(player.name, NAME_WIDTH_EM)}`}</AppText>
      <AppText
        variant="caption"
        color="inkMuted"
        maxFontSizeMultiplier={1.3}
        testID={`planned-${player.number}`}
      >
        {minutes}
      </AppText>
    </View>
  );
}

export function RotationGrid({
  rows,
  timing,
  shiftsPerPeriod,
  onPressCell,
}: RotationGridProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const shownRows = useDeferredSlice(rows, FIRST_PAINT_ROW_COUNT);
  const handlePress = useLatestCallback(onPressCell);
  const shiftLabels = range(timing.periodCount * shiftsPerPeriod).map((shift) =>
    formatStamp(t, timing, getShiftStamp(timing, shiftsPerPeriod, shift)),
  );
  const stateLabels = { ...mapRoles((role) => t(`roles.${role}`)), bench: t('lineup.bench') };
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        {shownRows.map(({ player, playedMs }) => (
          <PlayerLabel key={player.id} player={player} minutes={formatMinutes(t, playedMs)} />
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={[styles.row, styles.header]}>
            {range(1, timing.periodCount + 1).map((period) => (
              <AppText
                key={period}
                variant="label"
                color="inkMuted"
                isCentered
                maxFontSizeMultiplier={1.2}
                style={layout.fill}
              >
                {getPeriodLabel(t, timing, period)}
              </AppText>
            ))}
          </View>
          {shownRows.map(({ player, cells }) => (
            <View key={player.id} style={styles.row}>
              {cells.map((cell, shift) => (
                <GridCell
                  key={shift}
                  {...cell}
                  player={player}
                  shift={shift}
                  shiftLabel={shiftLabels[shift]}
                  stateLabel={joinDetails(
                    stateLabels[cell.role ?? 'bench'],
                    cell.isOutOfPosition && t('lineup.outOfPosition'),
                  )}
                  startsPeriod={shift % shiftsPerPeriod === 0}
                  onPress={handlePress}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    ...mapRoles((role) => ({ backgroundColor: ROLE_COLORS[role] })),
    row: { flexDirection: 'row' },
    grow: { flexGrow: 1 },
    header: { height: HEADER_HEIGHT },
    names: { width: 86, paddingTop: HEADER_HEIGHT },
    name: { height: TOUCH_TARGET, justifyContent: 'center' },
    cell: {
      flexGrow: 1,
      width: 26,
      height: TOUCH_TARGET - 2,
      margin: 1,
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
    periodStart: { marginLeft: 5 },
    pinned: { borderColor: colors.ink },
    away: { opacity: 0 },
  }),
);
