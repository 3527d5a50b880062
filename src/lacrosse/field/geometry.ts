import { resolveVariant, type Variant } from '../formats';
import {
  buildCrease,
  buildWomensGoalArea,
  createLine,
  traceCircle,
  traceSegment,
  YARDS_PER_METRE,
  type Marking,
} from './markings';

/** All lengths are in yards. */
export interface FieldGeometry {
  width: number;
  length: number;
  /** Distance from an end line to its goal line. */
  goalOffset: number;
  /** Relative to the centre of the field. */
  centerMarkings: Marking[];
  /** Relative to the centre of a goal line, drawn at both ends. */
  endMarkings: Marking[];
}

const FACE_OFF_SPOT = createLine(
  'face-off',
  traceSegment(-1, -1, 1, 1),
  traceSegment(-1, 1, 1, -1),
);

function createCenterCircle(radius: number): Marking {
  return createLine('center-circle', traceCircle(0, 0, radius));
}

function createRestrainingLine(fieldWidth: number, y: number): Marking {
  return createLine('restraining', traceSegment(-fieldWidth / 2, y, fieldWidth / 2, y));
}

const MENS_FIELD: FieldGeometry = {
  width: 60,
  length: 110,
  goalOffset: 15,
  centerMarkings: [
    FACE_OFF_SPOT,
    createLine('wings', traceSegment(-20, -10, -20, 10), traceSegment(20, -10, 20, 10)),
  ],
  endMarkings: [
    createRestrainingLine(60, 20),
    createLine('box', traceSegment(-20, -15, -20, 20), traceSegment(20, -15, 20, 20)),
    ...buildCrease(3),
  ],
};

const WOMENS_FIELD: FieldGeometry = {
  width: 70,
  length: 110,
  goalOffset: 10,
  centerMarkings: [createCenterCircle(10)],
  endMarkings: [createRestrainingLine(70, 30), ...buildWomensGoalArea(2.6)],
};

const INTERNATIONAL_WOMENS_FIELD: FieldGeometry = {
  width: 60 * YARDS_PER_METRE,
  length: 110 * YARDS_PER_METRE,
  goalOffset: 12 * YARDS_PER_METRE,
  centerMarkings: [createCenterCircle(10)],
  endMarkings: [createRestrainingLine(60 * YARDS_PER_METRE, 30), ...buildWomensGoalArea(3)],
};

const SIXES_FIELD: FieldGeometry = {
  width: 36 * YARDS_PER_METRE,
  length: 70 * YARDS_PER_METRE,
  goalOffset: 10 * YARDS_PER_METRE,
  centerMarkings: [createCenterCircle(5 * YARDS_PER_METRE)],
  endMarkings: buildCrease(3 * YARDS_PER_METRE),
};

const SMALL_MENS_FIELD: FieldGeometry = {
  width: 42,
  length: 70,
  goalOffset: 10,
  centerMarkings: [FACE_OFF_SPOT],
  endMarkings: buildCrease(3),
};

const SMALL_WOMENS_FIELD: FieldGeometry = {
  ...SMALL_MENS_FIELD,
  centerMarkings: [createCenterCircle(5)],
  endMarkings: buildWomensGoalArea(2.6),
};

export function getFieldGeometry(variant: Variant): FieldGeometry {
  const { mode, format } = resolveVariant(variant);
  if (format === 'sixes') return SIXES_FIELD;
  if (format === '10v10') return INTERNATIONAL_WOMENS_FIELD;
  if (format === 'full') return mode === 'men' ? MENS_FIELD : WOMENS_FIELD;
  return mode === 'men' ? SMALL_MENS_FIELD : SMALL_WOMENS_FIELD;
}
