export const STAT_KEYS = [
  'goals',
  'assists',
  'points',
  'shots',
  'shotsOnGoal',
  'groundBalls',
  'turnovers',
  'causedTurnovers',
  'faceoffsWon',
  'faceoffsLost',
  'penalties',
  'penaltyMs',
  'saves',
  'goalsAllowed',
] as const;
export type StatKey = (typeof STAT_KEYS)[number];

interface EventKindRules {
  /** The statistics that one event increments for its player, or for the team if it has none. */
  stats: StatKey[];
  /** A large button, an optional chip, or a control of its own on the live screen. */
  control: 'button' | 'chip' | 'custom';
  listsGoaliesFirst?: boolean;
}

const RULES = {
  goal: { stats: ['goals', 'points', 'shots', 'shotsOnGoal'], control: 'button' },
  assist: { stats: ['assists', 'points'], control: 'button' },
  save: { stats: ['saves'], control: 'button', listsGoaliesFirst: true },
  groundball: { stats: ['groundBalls'], control: 'button' },
  penalty: { stats: ['penalties'], control: 'button' },
  oppgoal: { stats: ['goalsAllowed'], control: 'button', listsGoaliesFirst: true },
  shotsaved: { stats: ['shots', 'shotsOnGoal'], control: 'chip' },
  turnover: { stats: ['turnovers'], control: 'chip' },
  faceoffwon: { stats: ['faceoffsWon'], control: 'chip' },
  shotmissed: { stats: ['shots'], control: 'chip' },
  causedturnover: { stats: ['causedTurnovers'], control: 'chip' },
  faceofflost: { stats: ['faceoffsLost'], control: 'chip' },
  opppenalty: { stats: [], control: 'custom' },
  goalie: { stats: [], control: 'custom', listsGoaliesFirst: true },
  substitution: { stats: [], control: 'custom' },
} satisfies Record<string, EventKindRules>;

export type EventKind = keyof typeof RULES;
export const EVENT_KIND_RULES: Record<EventKind, EventKindRules> = RULES;
export const EVENT_KINDS = Object.keys(RULES) as [EventKind, ...EventKind[]];

export function isPenaltyKind(kind: EventKind): boolean {
  return kind === 'penalty' || kind === 'opppenalty';
}

export function isCreditedToGoalie(kind: EventKind): boolean {
  return kind === 'save' || kind === 'oppgoal';
}
