import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster, type PosterCanvas } from '@/components/export';
import { GraphicText } from '@/components/field';
import { layout } from '@/components/layout-styles';
import { LIGHT_COLORS, ROLE_COLORS } from '@/constants/colors';
import { useTranslator } from '@/hooks/use-language';
import { formatDate } from '@/i18n/date-labels';
import { formatMinutes, getEventTitle, getPeriodLabel } from '@/i18n/labels';
import type { Timing } from '@/lacrosse/formats';
import { getRemainingMs } from '@/lacrosse/game';
import { formatPlayer } from '@/lacrosse/roster';
import { getShiftStamp, type RotationPlan } from '@/lacrosse/rotation';
import type { ScheduleEvent } from '@/lacrosse/schedule';
import type { Team } from '@/lacrosse/team';
import { formatDuration, parseStartAt } from '@/lib/dates';
import type { Size } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';

import type { PlanRow } from './plan-rows';

interface RotationCardProps {
  size: Size;
  team: Team;
  event: ScheduleEvent;
  timing: Timing;
  plan: RotationPlan;
  rows: PlanRow[];
}

function CardTable({
  timing,
  plan,
  rows,
  canvas: { width, height, unit },
}: RotationCardProps & { canvas: PosterCanvas }): ReactElement {
  const t = useTranslator();
  const headerHeight = 64 * unit;
  const nameWidth = 290 * unit;
  const minutesWidth = 100 * unit;
  const cellWidth = (width - nameWidth - minutesWidth) / plan.shifts.length;
  const rowHeight = Math.min((height - headerHeight) / rows.length, 84 * unit);
  const fontSize = Math.min(rowHeight * 0.56, 27 * unit);
  const { ink, inkMuted, fill } = LIGHT_COLORS;

  return (
    <>
      <View style={[styles.row, { height: headerHeight, paddingLeft: nameWidth }]}>
        {plan.shifts.map((_, shift) => {
          const stamp = getShiftStamp(timing, plan.shiftsPerPeriod, shift);
          return (
            <View key={shift} style={[layout.center, { width: cellWidth }]}>
              <GraphicText
                text={getPeriodLabel(t, timing, stamp.period)}
                size={22 * unit}
                color={ink}
                isHeavy
                maxWidth={cellWidth}
              />
              <GraphicText
                text={formatDuration(getRemainingMs(timing, stamp))}
                size={Math.min(18 * unit, cellWidth / 3.2)}
                color={inkMuted}
              />
            </View>
          );
        })}
      </View>
      {rows.map(({ player, cells, playedMs }) => (
        <View key={player.id} style={styles.row}>
          <GraphicText
            text={formatPlayer(player)}
            size={fontSize}
            color={ink}
            maxWidth={nameWidth}
            style={{ width: nameWidth }}
          />
          {cells.map(({ role, isPresent }, shift) => (
            <View
              key={shift}
              style={[
                layout.center,
                {
                  width: cellWidth - 4 * unit,
                  height: rowHeight - 4 * unit,
                  margin: 2 * unit,
                  borderRadius: 8 * unit,
                },
                isPresent && { backgroundColor: role ? ROLE_COLORS[role] : fill },
              ]}
            >
              {role && (
                <GraphicText text={role} size={Math.min(fontSize, cellWidth * 0.7)} isHeavy />
              )}
            </View>
          ))}
          <GraphicText
            text={formatMinutes(t, playedMs)}
            size={fontSize * 0.85}
            color={ink}
            style={[styles.minutes, { width: minutesWidth }]}
          />
        </View>
      ))}
    </>
  );
}

export function RotationCard(props: RotationCardProps): ReactElement {
  const t = useTranslator();
  const { size, team, event } = props;
  const subtitle = joinDetails(
    t('rotation.title'),
    getEventTitle(t, event),
    formatDate(t, parseStartAt(event.startAt), 'date'),
  );
  return (
    <Poster kind="handout" size={size} title={team.name} subtitle={subtitle} uniform={team.uniform}>
      {(canvas) => <CardTable {...props} canvas={canvas} />}
    </Poster>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  minutes: { textAlign: 'right' },
});
