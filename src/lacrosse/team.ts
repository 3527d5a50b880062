import { getFormatRules, type Timing, type Variant } from './formats';
import type { Uniform } from './uniform';

export interface Team extends Variant {
  id: string;
  name: string;
  uniform: Uniform;
  /** Null if the team uses the default periods of its format. */
  timing: Timing | null;
}

export function getTeamTiming(team: Pick<Team, 'mode' | 'format' | 'timing'>): Timing {
  return team.timing ?? getFormatRules(team).timing;
}
