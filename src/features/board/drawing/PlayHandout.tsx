import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster, type PosterCanvas } from '@/components/export';
import { Field, GraphicText, useProjection } from '@/components/field';
import { LIGHT_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { resolveMotion, type BoardContent } from '@/lacrosse/board';
import { fitFrame } from '@/lacrosse/field';
import type { Team } from '@/lacrosse/team';
import type { Size } from '@/lib/geometry';

import { PlayLayers } from './PlayLayers';

interface PlayHandoutProps {
  size: Size;
  board: BoardContent;
  team: Team;
}

function getColumnCount(stepCount: number): number {
  if (stepCount === 1) return 1;
  return stepCount <= 4 ? 2 : 3 + Number(stepCount > 9);
}

function StepPanels({
  board,
  team,
  canvas: { width, height, unit },
}: PlayHandoutProps & { canvas: PosterCanvas }): ReactElement {
  const { frames } = resolveMotion(board, board);
  const columnCount = getColumnCount(frames.length);
  const rowCount = Math.ceil(frames.length / columnCount);
  const gap = 16 * unit;
  const fontSize = (columnCount > 2 ? 20 : 25) * unit;
  const captionHeight = board.captions.some(Boolean) ? fontSize * 2.9 : 0;
  const panelWidth = Math.floor((width - gap * (columnCount - 1)) / columnCount - 0.5);
  const availableHeight = (height - gap * (rowCount - 1)) / rowCount - captionHeight;
  const projection = useProjection(
    board,
    { ...fitFrame({ width: panelWidth, height: availableHeight }, board.view), width: panelWidth },
    board.view,
  );

  return (
    <View style={[styles.panels, { gap }]}>
      {board.captions.map((caption, step) => (
        <View key={step} style={{ width: panelWidth }}>
          <Field projection={projection} style={{ borderRadius: gap }}>
            <PlayLayers
              play={board}
              frames={frames}
              step={step}
              projection={projection}
              uniform={team.uniform}
            />
            {frames.length > 1 && (
              <View
                style={[
                  styles.stepNumber,
                  { width: fontSize * 1.8, height: fontSize * 1.8, margin: gap / 2 },
                ]}
              >
                <GraphicText text={String(step + 1)} size={fontSize} isHeavy />
              </View>
            )}
          </Field>
          {captionHeight > 0 && (
            <GraphicText
              text={caption}
              size={fontSize}
              color={LIGHT_COLORS.ink}
              style={{ height: captionHeight, paddingTop: fontSize * 0.3 }}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function PlayHandout(props: PlayHandoutProps): ReactElement {
  const t = useTranslator();
  const { size, board, team } = props;
  return (
    <Poster
      kind="handout"
      size={size}
      title={board.name || t('board.untitled')}
      subtitle={team.name}
      uniform={team.uniform}
    >
      {(canvas) => <StepPanels {...props} canvas={canvas} />}
    </Poster>
  );
}

const styles = StyleSheet.create({
  panels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  stepNumber: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.ink,
  },
});
