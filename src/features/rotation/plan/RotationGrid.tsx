import { range } from 'es-toolkit/math';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppText } from '@/components/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useDeferredSlice } from '@/hooks/use-first-paint';
import { useTranslator } from '@/hooks/use-language';
import { formatMinutes, formatStamp, getPeriodLabel } from '@/i18n/labels';
import { mapRoles, type Timing } from '@/lacrosse/formats';
import { shortenName } from '@/lacrosse/names';
import type { PlayerDraft } from '@/lacrosse/roster';
import { getShiftStamp } from '@/lacrosse/rotation';
import { joinDetails } from '@/lib/text';

import { getMinPeriodWidth, GridCell } from './GridCell';
import type { PlanRow } from './plan-rows';

const NAMES_WIDTH = 86;
const NAME_WIDTH_EM = 5;
const FIRST_PAINT_ROW_COUNT = 11;

interface RotationGridProps {
  rows: PlanRow[];
  timing: Timing;
  shiftsPerPeriod: number;
  onPressCell: (playerId: string, shift: number) => void;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

function PlayerLabel({ player, minutes }: { player: PlayerDraft; minutes: string }): ReactElement {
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

/** The names stay in view while the cells scroll sideways, and the periods while they scroll down. */
export function RotationGrid({
  rows,
  timing,
  shiftsPerPeriod,
  onPressCell,
  children,
}: RotationGridProps): ReactElement {
  const t = useTranslator();
  const shownRows = useDeferredSlice(rows, FIRST_PAINT_ROW_COUNT);
  const headerRef = useRef<ScrollView>(null);
  const handlePress = useLatestCallback(onPressCell);
  const shiftLabels = range(timing.periodCount * shiftsPerPeriod).map((shift) =>
    formatStamp(t, timing, getShiftStamp(timing, shiftsPerPeriod, shift)),
  );
  const stateLabels = { ...mapRoles((role) => t(`roles.${role}`)), bench: t('lineup.bench') };
  return (
    <>
      <View style={styles.header}>
        <ScrollView
          ref={headerRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.grow}
        >
          {range(1, timing.periodCount + 1).map((period) => (
            <AppText
              key={period}
              variant="label"
              color="inkMuted"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.grow, { width: getMinPeriodWidth(shiftsPerPeriod) }]}
            >
              {getPeriodLabel(t, timing, period)}
            </AppText>
          ))}
        </ScrollView>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
        <View style={styles.row}>
          <View style={styles.names}>
            {shownRows.map(({ player, playedMs }) => (
              <PlayerLabel key={player.id} player={player} minutes={formatMinutes(t, playedMs)} />
            ))}
          </View>
          <ScrollView
            horizontal
            onScroll={({ nativeEvent }) =>
              headerRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
            bounces={false}
            scrollEventThrottle={16}
            contentContainerStyle={styles.grow}
          >
            <View style={styles.grow}>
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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  header: { marginLeft: SPACE.lg + NAMES_WIDTH, marginRight: SPACE.lg, paddingVertical: SPACE.xs },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  names: { width: NAMES_WIDTH },
  name: { height: TOUCH_TARGET, justifyContent: 'center' },
});
