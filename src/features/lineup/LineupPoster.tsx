import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster, type PosterCanvas } from '@/components/export';
import { Field, getTokenFrame, GraphicText, Token, useProjection } from '@/components/field';
import { FIXED_COLORS } from '@/constants/colors';
import { useTranslator } from '@/hooks/use-language';
import { fitFrame } from '@/lacrosse/field';
import type { Lineup } from '@/lacrosse/lineup';
import type { Player } from '@/lacrosse/roster';
import type { Team } from '@/lacrosse/team';
import { findById } from '@/lib/collections';
import type { Size } from '@/lib/geometry';

/** Above this height-to-width ratio the player list goes beneath the field instead of beside it. */
const TALL_CANVAS_RATIO = 1.4;
const TALL_LIST_COLUMNS = 3;

interface LineupPosterProps {
  size: Size;
  team: Team;
  lineup: Lineup;
  roster: Player[];
  subtitle: string;
}

function PosterContent({
  team,
  lineup,
  roster,
  canvas,
}: LineupPosterProps & { canvas: PosterCanvas }): ReactElement {
  const t = useTranslator();
  const { width, height, unit } = canvas;
  const entries = lineup.formation.slots.map((slot) => ({
    slot,
    player: findById(roster, lineup.assignments[slot.key]),
  }));
  const placed = entries.flatMap(({ slot, player }) => (player ? { slot, player } : []));

  const isTall = height / width > TALL_CANVAS_RATIO;
  const gap = 24 * unit;
  const rowHeight = isTall ? 68 * unit : Math.min(height / placed.length, 110 * unit);
  const fieldSize = isTall
    ? { width, height: height - gap - rowHeight * Math.ceil(placed.length / TALL_LIST_COLUMNS) }
    : { width: placed.length > 0 ? fitFrame(canvas).width : width, height };
  const listWidth = isTall ? width : width - fieldSize.width - gap;
  const entryWidth = isTall ? Math.floor(width / TALL_LIST_COLUMNS) : listWidth;
  const projection = useProjection(lineup.formation, fieldSize);

  return (
    <View style={{ flexDirection: isTall ? 'column' : 'row', gap }}>
      <Field projection={projection} style={{ borderRadius: gap }}>
        {entries.map(({ slot, player }) => (
          <View key={slot.key} style={getTokenFrame(projection, slot)}>
            <Token
              fieldLength={projection.bounds.height}
              uniform={team.uniform}
              role={slot.role}
              player={player}
            />
          </View>
        ))}
      </Field>
      <View style={[styles.list, { width: listWidth }]}>
        {placed.map(({ slot, player }) => (
          <View key={slot.key} style={[styles.entry, { width: entryWidth, height: rowHeight }]}>
            <GraphicText
              text={String(player.number)}
              size={32 * unit}
              color={FIXED_COLORS.highlight}
              isHeavy
              style={{ width: 54 * unit }}
            />
            <View>
              <GraphicText text={player.name} size={26 * unit} maxWidth={entryWidth - 58 * unit} />
              <GraphicText
                text={t(`roles.${slot.role}`)}
                size={18 * unit}
                color={FIXED_COLORS.brandLight}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function LineupPoster(props: LineupPosterProps): ReactElement {
  const { size, team, subtitle } = props;
  return (
    <Poster kind="poster" size={size} title={team.name} subtitle={subtitle} uniform={team.uniform}>
      {(canvas) => <PosterContent {...props} canvas={canvas} />}
    </Poster>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center' },
});
