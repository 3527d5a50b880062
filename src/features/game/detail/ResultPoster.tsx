import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster, type PosterCanvas } from '@/components/export';
import { GraphicText } from '@/components/field';
import { layout } from '@/components/layout-styles';
import { FIXED_COLORS } from '@/constants/colors';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { formatDate } from '@/i18n/date-labels';
import { getPeriodLabel, getStatLabel } from '@/i18n/labels';
import {
  buildBoxScore,
  countScoreByPeriod,
  formatScore,
  rankPlayers,
  tallyLog,
} from '@/lacrosse/game';
import { formatPlayer, type Player } from '@/lacrosse/roster';
import type { Team } from '@/lacrosse/team';
import { getContrastColor } from '@/lib/color';
import { parseStartAt } from '@/lib/dates';
import type { Size } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';

const LISTED_STATS = ['goals', 'assists', 'saves'] as const;

interface ResultPosterProps {
  size: Size;
  record: GameRecord;
  team: Team;
  players: Player[];
}

type PartProps = ResultPosterProps & { canvas: PosterCanvas };

function ScorePanels({
  record: { game, event },
  team,
  canvas: { width, height, unit },
}: PartProps): ReactElement {
  const t = useTranslator();
  const panelWidth = (width - 16 * unit) / 2;
  const sides = [
    {
      name: team.name,
      score: game.ourScore,
      background: team.uniform.primary,
      edge: team.uniform.secondary,
    },
    {
      name: event.opponent || t('schedule.opponent'),
      score: game.theirScore,
      background: FIXED_COLORS.brand,
      edge: FIXED_COLORS.turf,
    },
  ];
  return (
    <View style={styles.spread}>
      {sides.map(({ name, score, background, edge }, index) => (
        <View
          key={index}
          style={[
            styles.panel,
            {
              width: panelWidth,
              height: height * 0.36,
              borderRadius: 24 * unit,
              backgroundColor: background,
            },
          ]}
        >
          <GraphicText
            text={String(score)}
            size={Math.min(height * 0.19, 290 * unit)}
            color={getContrastColor(background)}
            isHeavy
          />
          <GraphicText
            text={name}
            size={38 * unit}
            color={getContrastColor(background)}
            maxWidth={panelWidth - 48 * unit}
            style={{ marginBottom: 32 * unit }}
          />
          <View style={[styles.panelEdge, { height: 16 * unit, backgroundColor: edge }]} />
        </View>
      ))}
    </View>
  );
}

function PeriodScores({ record: { game, log }, canvas: { width, unit } }: PartProps): ReactElement {
  const t = useTranslator();
  const scores = countScoreByPeriod(log, game.period);
  const maxWidth = (width / scores.length) * 0.9;
  return (
    <View style={styles.spread}>
      {scores.map((score, index) => (
        <View key={index} style={[layout.fill, layout.center]}>
          <GraphicText
            text={getPeriodLabel(t, game.timing, index + 1)}
            size={26 * unit}
            color={FIXED_COLORS.brandLight}
            maxWidth={maxWidth}
          />
          <GraphicText text={formatScore(score)} size={48 * unit} isHeavy maxWidth={maxWidth} />
        </View>
      ))}
    </View>
  );
}

function StatLists({
  record: { game, log },
  players,
  canvas: { width, height, unit },
}: PartProps): ReactElement {
  const t = useTranslator();
  const boxScore = buildBoxScore(tallyLog(log));
  const lists = LISTED_STATS.map((key) => ({
    key,
    ranking: rankPlayers(boxScore, players, key),
  })).filter(({ ranking }) => ranking.length > 0);
  const lineCount = Math.max(...lists.map(({ ranking }) => ranking.length)) + 1;
  const lineHeight = Math.min((height * 0.44) / lineCount, 64 * unit);
  const fontSize = Math.min(lineHeight * 0.7, 30 * unit);
  const columnWidth = (width - 40 * unit * (lists.length - 1)) / lists.length;
  return (
    <View style={styles.spread}>
      {lists.map(({ key, ranking }) => (
        <View key={key} style={{ width: columnWidth }}>
          <GraphicText
            text={getStatLabel(t, key, game.mode, 'long')}
            size={fontSize}
            color={FIXED_COLORS.highlight}
            isHeavy
          />
          {ranking.map(({ player, value }) => (
            <View
              key={player.id}
              style={[
                styles.spread,
                styles.line,
                { height: lineHeight, borderBottomWidth: 2 * unit },
              ]}
            >
              <GraphicText
                text={formatPlayer(player)}
                size={fontSize}
                maxWidth={columnWidth - 2 * fontSize}
              />
              <GraphicText text={String(value)} size={fontSize} isHeavy />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ResultPoster(props: ResultPosterProps): ReactElement {
  const t = useTranslator();
  const { size, team, record } = props;
  const subtitle = joinDetails(
    t('game.finalScore'),
    formatDate(t, parseStartAt(record.event.startAt), 'date'),
  );
  return (
    <Poster kind="poster" size={size} title={team.name} subtitle={subtitle} uniform={team.uniform}>
      {(canvas) => (
        <View style={styles.content}>
          <ScorePanels {...props} canvas={canvas} />
          <PeriodScores {...props} canvas={canvas} />
          <StatLists {...props} canvas={canvas} />
        </View>
      )}
    </Poster>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-evenly' },
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  panel: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  panelEdge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  line: { alignItems: 'center', borderColor: FIXED_COLORS.brand },
});
