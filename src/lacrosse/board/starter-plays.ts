import { sortBy } from 'es-toolkit/array';

import { INK_COLORS } from '@/constants/colors';
import type { Language } from '@/constants/preferences';
import type { Point } from '@/lib/geometry';

import { getFieldGeometry, type FieldView } from '../field';
import type { Mode, Variant } from '../formats';
import { resolveMotion } from './motion';
import { createPiece } from './pieces';
import definitions from './starter-plays.json';
import { SIDES, type BoardContent, type Side, type Stroke } from './types';

/** Yards from the centre of the goal line in view: `[sideways, towards midfield]`. */
type Yards = number[];

interface PlayDefinition {
  key: string;
  /** Null if the play suits both fields. */
  mode: Mode | null;
  view: FieldView;
  name: Record<Language, string>;
  tokens: Record<Side, { label: string; at: Yards }[]>;
  ball: Yards;
  cones: Yards[];
  steps: { caption: Record<Language, string>; runs: Yards[][]; passes: Yards[][] }[];
}

function buildPlay(definition: PlayDefinition, teamMode: Mode, language: Language): BoardContent {
  const { view, name, tokens, ball, cones, steps } = definition;
  const variant: Variant = { mode: definition.mode ?? teamMode, format: 'full' };
  const { width, length, goalOffset } = getFieldGeometry(variant);

  function convertToPoint([sideways, forward]: Yards): Point {
    const y = (goalOffset + forward) / length;
    return { x: 0.5 + sideways / width, y: view === 'defenseHalf' ? 1 - y : y };
  }

  const pieces = [
    ...cones.map((at, index) => createPiece(`cone-${index}`, convertToPoint(at), { kind: 'cone' })),
    ...SIDES.flatMap((side) =>
      tokens[side].map(({ label, at }, index) =>
        createPiece(`${side}-${index}`, convertToPoint(at), { kind: 'token', label, side }),
      ),
    ),
    createPiece('ball', convertToPoint(ball), { kind: 'ball' }),
  ];
  const strokes = steps.flatMap(({ runs, passes }, step) =>
    [...runs, ...passes].map((path, index): Stroke => {
      const isPass = index >= runs.length;
      return {
        id: `stroke-${step}-${index}`,
        kind: isPass ? 'dashed' : 'curve',
        color: isPass ? INK_COLORS.yellow : INK_COLORS.white,
        points: path.map(convertToPoint),
        step,
        actorId: null,
        receiverId: null,
      };
    }),
  );
  const captions = steps.map(({ caption }) => caption[language]);
  return {
    ...variant,
    view,
    name: name[language],
    ...resolveMotion({ items: [...pieces, ...strokes], captions }, variant).play,
  };
}

/** Returns all starter plays, those for the field of `teamMode` first. */
export function listStarterPlays(
  teamMode: Mode,
  language: Language,
): (BoardContent & { id: string })[] {
  const plays = (definitions as PlayDefinition[]).map((definition) => ({
    id: definition.key,
    ...buildPlay(definition, teamMode, language),
  }));
  return sortBy(plays, [(play) => play.mode !== teamMode]);
}
